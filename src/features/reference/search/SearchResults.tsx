import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { GlossaryDefinition } from '../../../components/GlossaryDefinition';
import { groupBy } from '../../../domain/collections/arrays';
import type { GlossaryEntry } from '../../../domain/content/glossary';
import type { SearchEntry } from '../../../domain/reference/searchEntry';
import {
  searchEntries,
  type SearchIndex,
  type SearchResult,
} from '../../../domain/reference/searchIndex';
import { useAppNavigation } from '../../../routes';
import { useFocusedHistory } from '../../../state/hooks';
import { selectWithheldQuestionIds } from '../../../state/selectors';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { FilterChips } from '../../../ui/FilterChips';
import { ListCard } from '../../../ui/ListCard';
import { useKeyedState } from '../../../ui/useKeyedState';
import { ENTRY_KINDS } from './entryKinds';
import { SearchResultRow } from './SearchResultRow';

/**
 * Results are paginated, not virtualized: React can interrupt a deferred render of plain rows for a
 * keystroke, whereas LegendList renders its rows synchronously.
 */
const PAGE_SIZE = 10;

type Props = { searchIndex: SearchIndex; query: string; onChangeQuery: (query: string) => void };

/** The caller renders `definition`, because a glossary entry opens as a sheet, not a route. */
function useOpenEntry() {
  const navigation = useAppNavigation();
  const [glossaryEntry, setGlossaryEntry] = useState<GlossaryEntry | null>(null);
  const openEntry = useCallback(
    ({ entry, matchedTerms }: SearchResult) => {
      Keyboard.dismiss();
      switch (entry.kind) {
        case 'note':
          return navigation.push('TopicNote', { topic: entry.note.topic });
        case 'sheet':
          return navigation.push('Sheet', { sheetId: entry.sheet.id, matchedTerms });
        case 'port':
          return navigation.push('Sheet', { sheetId: 'ports', pinnedPortId: entry.portFact.id });
        case 'question':
          return navigation.push('QuestionPreview', { questionId: entry.question.id });
        case 'glossary':
          return setGlossaryEntry(entry.glossaryEntry);
      }
    },
    [navigation],
  );
  const definition = glossaryEntry && (
    <GlossaryDefinition entry={glossaryEntry} onClose={() => setGlossaryEntry(null)} />
  );
  return { openEntry, definition };
}

export const SearchResults = memo(function SearchResults({
  searchIndex,
  query,
  onChangeQuery,
}: Props) {
  const { sessions } = useFocusedHistory();
  const { openEntry, definition } = useOpenEntry();
  const [selectedKind, setSelectedKind] = useState<SearchEntry['kind'] | null>(null);
  const results = useMemo(
    () => searchEntries(searchIndex, query, selectWithheldQuestionIds(sessions)),
    [searchIndex, query, sessions],
  );
  const [rowCount, setRowCount] = useKeyedState(query, PAGE_SIZE);

  const resultsByKind = groupBy(results, ({ entry }) => entry.kind);
  const filteredResults = selectedKind && resultsByKind.get(selectedKind);
  const rows = filteredResults ?? results;
  const kindFilters = Array.from(resultsByKind, ([kind, { length }]) => ({
    value: kind,
    label: `${ENTRY_KINDS[kind].filterLabel} ${length}`,
  }));

  if (results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No results"
        message="Try fewer words, an acronym or a port number."
        action={{ label: 'Start over', variant: 'secondary', onPress: () => onChangeQuery('') }}
      />
    );
  }
  return (
    <>
      {kindFilters.length > 1 && (
        <FilterChips
          label="Result type"
          filters={[{ value: null, label: `All ${results.length}` }, ...kindFilters]}
          value={filteredResults ? selectedKind : null}
          onChange={setSelectedKind}
        />
      )}
      <ListCard>
        {rows.slice(0, rowCount).map((result, index) => (
          <SearchResultRow key={index} result={result} onOpen={openEntry} />
        ))}
      </ListCard>
      {rows.length > rowCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {definition}
    </>
  );
});
