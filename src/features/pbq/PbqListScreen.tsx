import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { findDomainOfObjective, getObjectiveLabel } from '../../catalog/blueprint';
import { PBQ_KINDS } from '../../components/pbq/pbqKinds';
import { formatPercent } from '../../components/stats/formatPercent';
import { getScoreAppearance } from '../../components/stats/scoreAppearance';
import { groupBy } from '../../domain/collections/arrays';
import type { PbqKind, PbqTask } from '../../domain/pbq/task';
import { useAppNavigation } from '../../routes';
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
import { Text } from '../../ui/Text';
import { SIZES } from '../../ui/theme/themes';
import { useLayout } from '../../ui/useLayout';
import { filterTasks } from './filterTasks';

const SECTION_HEADER_STYLE = { paddingBottom: SIZES.cardGap };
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
    filterTasks(kindFilter),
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

type RowProps = { task: PbqTask; bestPercent: number | undefined; onPress: () => void };

function TaskRow({ task, bestPercent, onPress }: RowProps) {
  const { isNarrow } = useLayout();
  const { label, icon, tone } = PBQ_KINDS[task.kind];
  const isAttempted = bestPercent !== undefined;
  const objectiveLabel = getObjectiveLabel(task.objectiveId);
  const status = isAttempted ? `best ${formatPercent(bestPercent)}` : 'not tried';
  return (
    <ListRow
      aria-label={[task.title, label, objectiveLabel, status].join(', ')}
      title={task.title}
      subtitle={`${label} · ${objectiveLabel}`}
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

export function PbqListScreen() {
  const navigation = useAppNavigation();
  const bestScores = selectBestPbqScores(useFocusedHistory());
  const [kindFilter, setKindFilter] = useState<PbqKind>();
  const entries = useMemo(() => listEntries(kindFilter), [kindFilter]);
  const renderEntry = useCallback(
    ({ task, domainName, isFirst, isLast }: Entry) => (
      <>
        {isFirst && (
          <View style={SECTION_HEADER_STYLE}>
            <SectionHeader title={domainName} />
          </View>
        )}
        <ListCardSegment isFirst={isFirst} isLast={isLast}>
          <TaskRow
            task={task}
            bestPercent={bestScores.get(task.id)}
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
          <Text variant="caption" color="textSecondary" align="center">
            Performance-based questions (PBQs)
          </Text>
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
      />
    </Screen>
  );
}
