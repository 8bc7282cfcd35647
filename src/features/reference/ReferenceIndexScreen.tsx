import BookA from 'lucide-react-native/icons/book-a';
import { useState } from 'react';
import { domains } from '../../catalog/blueprint';
import { glossaryEntries } from '../../catalog/glossary';
import { getElement } from '../../domain/collections/arrays';
import { formatCount } from '../../domain/text/format';
import { useAppNavigation } from '../../routes';
import { Columns } from '../../ui/Columns';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { Chevron, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { useLayout } from '../../ui/useLayout';
import { DomainNotes, DomainRow, ExpandableDomainRow } from './DomainNotes';
import { ReferenceHeader } from './ReferenceHeader';
import { SheetGrid } from './SheetGrid';

function GlossaryAndSheets() {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title="Glossary and sheets" />
      <ListCard>
        <ListRow
          title="Glossary"
          subtitle={formatCount(glossaryEntries.length, 'acronym')}
          leading={<IconTile icon={BookA} tone="primary" />}
          onPress={() => navigation.navigate('Glossary')}
        />
      </ListCard>
      <SheetGrid onOpenSheet={(sheetId) => navigation.push('Sheet', { sheetId })} />
    </>
  );
}

function PhoneIndex() {
  return (
    <Columns
      first={
        <>
          <SectionHeader title="Topic notes" />
          <ListCard>
            {domains.map((domain) => (
              <ExpandableDomainRow key={domain.id} domain={domain} />
            ))}
          </ListCard>
        </>
      }
      second={<GlossaryAndSheets />}
    />
  );
}

/** The selected domain's notes are in the second column. */
function TabletIndex() {
  const [selectedDomain, setSelectedDomain] = useState(getElement(domains, 0));
  return (
    <Columns
      first={
        <>
          <SectionHeader title="Topic notes" />
          <ListCard>
            {domains.map((domain) => (
              <DomainRow
                key={domain.id}
                domain={domain}
                aria-expanded={domain === selectedDomain}
                titleColor={domain === selectedDomain ? 'primary' : 'text'}
                trailing={domain === selectedDomain && <Chevron />}
                onPress={() => setSelectedDomain(domain)}
              />
            ))}
          </ListCard>
          <GlossaryAndSheets />
        </>
      }
      second={
        <>
          <SectionHeader title={selectedDomain.name} />
          <ListCard>
            <DomainNotes domain={selectedDomain} />
          </ListCard>
        </>
      }
    />
  );
}

export function ReferenceIndexScreen() {
  const { isTablet } = useLayout();
  return (
    <Screen isWide header={<ReferenceHeader />}>
      {isTablet ? <TabletIndex /> : <PhoneIndex />}
    </Screen>
  );
}
