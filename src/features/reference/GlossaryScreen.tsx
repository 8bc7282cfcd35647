import { useState } from 'react';
import { glossaryEntries } from '../../catalog/glossary';
import { GlossarySenses } from '../../components/GlossaryDefinition';
import { groupBy } from '../../domain/collections/arrays';
import { FilterChips } from '../../ui/FilterChips';
import { List } from '../../ui/List';
import { ListCardSegment } from '../../ui/ListCard';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ReferenceHeader } from './ReferenceHeader';

const ALL_INITIALS = 'All';
const ENTRIES_BY_INITIAL = groupBy(glossaryEntries, ({ term }) => term.charAt(0).toUpperCase());
const FILTERS = [ALL_INITIALS, ...ENTRIES_BY_INITIAL.keys()].map((value) => ({
  value,
  label: value,
}));

export function GlossaryScreen() {
  const [initial, setInitial] = useState(ALL_INITIALS);
  const entries = ENTRIES_BY_INITIAL.get(initial) ?? glossaryEntries;
  return (
    <Screen
      layout="list"
      header={
        <>
          <ReferenceHeader title="Glossary" />
          <FilterChips
            label="First letter"
            filters={FILTERS}
            value={initial}
            onChange={setInitial}
          />
        </>
      }
    >
      <List
        key={initial}
        rows={entries}
        getKey={({ term }) => term}
        estimatedRowHeight={116}
        renderRow={({ term, senses }, index) => (
          <ListCardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <Stack accessible gap={2} box={{ paddingVertical: 12 }}>
              <Text variant="subheading" weight="bold" color="primary">
                {term}
              </Text>
              <GlossarySenses senses={senses} />
            </Stack>
          </ListCardSegment>
        )}
      />
    </Screen>
  );
}
