import type { LegendListRef } from '@legendapp/list/react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState, type ReactNode } from 'react';
import { QuestionResultRow } from '../../../components/question/QuestionResultRow';
import { countWhere } from '../../../domain/collections/arrays';
import { hasLostPoints, type ScoredExam } from '../../../domain/exam/scoring';
import type { ExamItem } from '../../../domain/history/session';
import { formatDuration } from '../../../domain/time/format';
import { useAppNavigation } from '../../../routes';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { ListCardSegment } from '../../../ui/ListCard';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Stack } from '../../../ui/Stack';

const FILTER_NAMES = ['All', 'Incorrect', 'Flagged'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, (item: ExamItem) => boolean> = {
  All: () => true,
  Incorrect: hasLostPoints,
  Flagged: (item) => item.isFlagged,
};

/** The exam's items, under `summary`. */
export function ResultsList({ exam, summary }: { exam: ScoredExam; summary: ReactNode }) {
  const navigation = useAppNavigation();
  const listRef = useRef<LegendListRef>(null);
  const summaryHeightRef = useRef(0);
  const [filterName, setFilterName] = useState<FilterName>('All');
  const rows = exam.items
    .map((item, itemIndex) => ({ item, itemIndex }))
    .filter(({ item }) => FILTERS[filterName](item));
  const itemIndexes = rows.map(({ itemIndex }) => itemIndex);
  const segments = FILTER_NAMES.map((name) => ({
    value: name,
    label: `${name} ${countWhere(exam.items, FILTERS[name])}`,
  }));

  function changeFilter(name: FilterName) {
    // The old offset can lie past the end of a shorter list, which would show no rows.
    void listRef.current?.scrollToOffset({ offset: summaryHeightRef.current, animated: false });
    setFilterName(name);
  }

  return (
    <List
      listRef={listRef}
      rows={rows}
      getKey={({ itemIndex }) => String(itemIndex)}
      estimatedRowHeight={64}
      header={
        <>
          <Stack
            onLayout={({ nativeEvent }) => (summaryHeightRef.current = nativeEvent.layout.height)}
          >
            {summary}
          </Stack>
          <SegmentedControl
            label="Show"
            segments={segments}
            value={filterName}
            onChange={changeFilter}
          />
        </>
      }
      renderRow={({ item, itemIndex }, rowIndex) => (
        <ListCardSegment isFirst={rowIndex === 0} isLast={rowIndex === rows.length - 1}>
          <QuestionResultRow
            item={item}
            itemIndex={itemIndex}
            detail={item.wasShown ? formatDuration(item.durationMs) : ''}
            onPress={() =>
              navigation.navigate('ItemReview', { sessionId: exam.id, itemIndexes, itemIndex })
            }
          />
        </ListCardSegment>
      )}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          title={`Nothing ${filterName.toLowerCase()}`}
          message="No question in this exam matches the filter."
          action={{ label: 'Show all', variant: 'secondary', onPress: () => changeFilter('All') }}
        />
      }
    />
  );
}
