import { useCallback, useMemo, useState } from 'react';
import { findDomainOfObjective, getObjectiveLabel } from '../../catalog/blueprint';
import { filterPbqTasks } from '../../catalog/pbqTasks';
import { PBQ_KINDS } from '../../components/pbq/pbqKinds';
import { formatPercent } from '../../components/stats/formatPercent';
import { getScoreAppearance } from '../../components/stats/scoreAppearance';
import { groupBy } from '../../domain/collections/arrays';
import type { PbqKind, PbqTask } from '../../domain/pbq/task';
import type { RootScreenProps } from '../../routes';
import { useFocusedHistory } from '../../state/hooks';
import { selectBestPbqScores } from '../../state/pbqSelectors';
import { Badge } from '../../ui/Badge';
import { FilterChips } from '../../ui/FilterChips';
import { BackHeader } from '../../ui/headers';
import { IconTile } from '../../ui/IconTile';
import { List } from '../../ui/List';
import { ListCardSegment } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SIZES } from '../../ui/theme/themes';
import { useLayout } from '../../ui/useLayout';

const KIND_FILTERS = [
  { value: undefined, label: 'All' },
  ...(['match', 'order', 'config'] as const).map((kind) => ({
    value: kind,
    label: PBQ_KINDS[kind].label,
  })),
];

type Entry = { task: PbqTask; domainName: string; isFirst: boolean; isLast: boolean };

function listEntries(kindFilter: PbqKind | undefined): Entry[] {
  const groups = groupBy(
    filterPbqTasks(kindFilter),
    ({ objectiveId }) => findDomainOfObjective(objectiveId)?.name ?? '',
  );
  return [...groups].flatMap(([domainName, tasks]) =>
    tasks.map((task, index) => ({
      task,
      domainName,
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    })),
  );
}

type RowProps = {
  task: PbqTask;
  bestPercent: number | undefined;
  hasKindLabel: boolean;
  onPress: () => void;
};

function TaskRow({ task, bestPercent, hasKindLabel, onPress }: RowProps) {
  const { isNarrow } = useLayout();
  const { label, icon, tone } = PBQ_KINDS[task.kind];
  const isAttempted = bestPercent !== undefined;
  const objectiveLabel = getObjectiveLabel(task.objectiveId);
  const status = isAttempted ? `best ${formatPercent(bestPercent)}` : 'not tried';
  return (
    <ListRow
      aria-label={[task.title, label, objectiveLabel, status].join(', ')}
      title={task.title}
      subtitle={hasKindLabel ? `${label} · ${objectiveLabel}` : objectiveLabel}
      leading={!isNarrow && <IconTile icon={icon} tone={tone} />}
      trailing={
        isAttempted ? (
          <Badge label={formatPercent(bestPercent)} tone={getScoreAppearance(bestPercent).tone} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}

export function PbqListScreen({ route, navigation }: RootScreenProps<'PbqList'>) {
  const bestScores = selectBestPbqScores(useFocusedHistory());
  const [kindFilter, setKindFilter] = useState(route.params?.kindFilter);
  const entries = useMemo(() => listEntries(kindFilter), [kindFilter]);
  const renderEntry = useCallback(
    ({ task, domainName, isFirst, isLast }: Entry) => (
      <>
        {isFirst && (
          <Stack box={{ paddingBottom: SIZES.cardGap }}>
            <SectionHeader title={domainName} />
          </Stack>
        )}
        <ListCardSegment isFirst={isFirst} isLast={isLast}>
          <TaskRow
            task={task}
            bestPercent={bestScores.get(task.id)}
            hasKindLabel={kindFilter === undefined}
            onPress={() => navigation.navigate('PbqActivity', { taskId: task.id, kindFilter })}
          />
        </ListCardSegment>
      </>
    ),
    [bestScores, kindFilter, navigation],
  );
  return (
    <Screen
      layout="list"
      header={
        <>
          <BackHeader title="PBQ activities" onBack={navigation.goBack} />
          <FilterChips
            label="Kind of PBQ"
            filters={KIND_FILTERS}
            value={kindFilter}
            onChange={setKindFilter}
          />
        </>
      }
    >
      <List
        key={kindFilter}
        rows={entries}
        getKey={({ task }) => task.id}
        renderRow={renderEntry}
        estimatedRowHeight={72}
        header={
          <Stack box={{ paddingHorizontal: 4 }}>
            <Text variant="caption" color="textSecondary">
              Practice for performance-based questions (PBQs).
            </Text>
          </Stack>
        }
      />
    </Screen>
  );
}
