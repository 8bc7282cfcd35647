import BookA from 'lucide-react-native/icons/book-a';
import { domains } from '../../catalog/blueprint';
import { glossaryEntries } from '../../catalog/glossary';
import { formatCount } from '../../domain/text/format';
import { useAppNavigation } from '../../routes';
import { Columns } from '../../ui/Columns';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { DomainNotes } from './DomainNotes';
import { ReferenceHeader } from './ReferenceHeader';
import { SheetGrid } from './SheetGrid';

export function ReferenceIndexScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen isWide header={<ReferenceHeader />}>
      <Columns
        first={
          <>
            <SectionHeader title="Topic notes" />
            <ListCard>
              {domains.map((domain) => (
                <DomainNotes
                  key={domain.id}
                  domain={domain}
                  onOpenNote={(topic) => navigation.push('TopicNote', { topic })}
                />
              ))}
            </ListCard>
          </>
        }
        second={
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
        }
      />
    </Screen>
  );
}
