import type { LegendListRef } from '@legendapp/list/react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ItemResultRow } from '../../../components/ItemResultRow';
import { countWhere, getElement } from '../../../domain/collections/arrays';
import { hasLostPoints, type ScoredExam } from '../../../domain/exam/scoring';
import type { ExamItem } from '../../../domain/history/session';
import { formatDuration } from '../../../domain/time/format';
import { useAppNavigation } from '../../../routes';
import { useHasPainted } from '../../../ui/Deferred';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { ListCardSegment } from '../../../ui/ListCard';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SIZES } from '../../../ui/theme/themes';

const FILTER_NAMES = ['All', 'Incorrect', 'Flagged'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, (item: ExamItem) => boolean> = {
  All: () => true,
  Incorrect: hasLostPoints,
  Flagged: (item) => item.isFlagged,
};

/** The exam's items, under `summary` and a sticky filter. */
export function ResultsList({ exam, summary }: { exam: ScoredExam; summary: ReactElement }) {
  const navigation = useAppNavigation();
  const listRef = useRef<LegendListRef>(null);
  const [chosenFilterName, setChosenFilterName] = useState<FilterName | null>(null);
  const filterName = chosenFilterName ?? 'All';
  const itemIndexes = exam.items.flatMap((item, index) => (FILTERS[filterName](item) ? index : []));

  // The rows start below `summary`, so they mount after the first paint.
  const hasRows = useHasPainted();

  useEffect(() => {
    // The old offset can lie past the end of a shorter list, which would show no rows.
    if (chosenFilterName) void listRef.current?.scrollToIndex({ index: 0, animated: false });
  }, [chosenFilterName]);

  function renderFilter() {
    const segments = FILTER_NAMES.map((name) => ({
      value: name,
      label: `${name} ${countWhere(exam.items, FILTERS[name])}`,
    }));
    return (
      <View style={styles.filter}>
        <SegmentedControl
          label="Show"
          segments={segments}
          value={filterName}
          onChange={setChosenFilterName}
        />
      </View>
    );
  }

  function renderItem(itemIndex: number) {
    const item = getElement(exam.items, itemIndex);
    return (
      <ListCardSegment
        isFirst={itemIndex === itemIndexes[0]}
        isLast={itemIndex === itemIndexes.at(-1)}
      >
        <ItemResultRow
          item={item}
          itemIndex={itemIndex}
          detail={item.wasShown ? formatDuration(item.durationMs) : ''}
          onPress={() =>
            navigation.navigate('ItemReview', { sessionId: exam.id, itemIndexes, itemIndex })
          }
        />
      </ListCardSegment>
    );
  }

  // The list measures its footer after `scrollToIndex`, which leaves the footer out of view.
  const emptyState = (
    <View onLayout={() => void listRef.current?.scrollToEnd({ animated: false })}>
      <EmptyState
        icon={CircleCheck}
        title={`Nothing ${filterName.toLowerCase()}`}
        message="No question in this exam matches the filter."
        action={{
          label: 'Show all',
          variant: 'secondary',
          onPress: () => setChosenFilterName('All'),
        }}
      />
    </View>
  );
  return (
    <List<number | 'filter'>
      listRef={listRef}
      rows={hasRows ? ['filter', ...itemIndexes] : []}
      getKey={String}
      estimatedRowHeight={100}
      isFirstRowSticky
      header={summary}
      estimatedHeaderHeight={800}
      renderRow={(row) => (row === 'filter' ? renderFilter() : renderItem(row))}
      footer={itemIndexes.length === 0 ? emptyState : undefined}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  filter: { paddingBottom: SIZES.cardGap, backgroundColor: theme.colors.background },
}));
