import Puzzle from 'lucide-react-native/icons/puzzle';
import { filterPbqTasks } from '../../../catalog/pbqTasks';
import { PBQ_KINDS } from '../../../components/pbq/pbqKinds';
import { countWhere } from '../../../domain/collections/arrays';
import type { PbqKind } from '../../../domain/pbq/task';
import { useAppNavigation } from '../../../routes';
import { useFocusedHistory } from '../../../state/hooks';
import { selectBestPbqScores } from '../../../state/pbqSelectors';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { IconTile } from '../../../ui/IconTile';
import { Chevron, ListRow } from '../../../ui/ListRow';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** An undefined `kindFilter` counts every task. */
function useProgressLabel(kindFilter?: PbqKind): string {
  const bestScores = selectBestPbqScores(useFocusedHistory());
  const tasks = filterPbqTasks(kindFilter);
  return `${countWhere(tasks, ({ id }) => bestScores.has(id))} of ${tasks.length} done`;
}

export function PbqRow() {
  const navigation = useAppNavigation();
  const progressLabel = useProgressLabel();
  return (
    <ListRow
      title="PBQ activities"
      subtitle={`Match, order, configure · ${progressLabel}`}
      leading={<IconTile icon={Puzzle} tone="violet" size="large" />}
      onPress={() => navigation.navigate('PbqList')}
    />
  );
}

function PbqKindRow({ kind }: { kind: PbqKind }) {
  const navigation = useAppNavigation();
  const progressLabel = useProgressLabel(kind);
  return (
    <ListRow
      title={PBQ_KINDS[kind].label}
      trailing={
        <>
          <Text variant="caption" color="textSecondary" isTabular>
            {progressLabel}
          </Text>
          <Chevron />
        </>
      }
      onPress={() => navigation.navigate('PbqList', { kindFilter: kind })}
    />
  );
}

/** The entry on a tablet. Unlike a `ListCard`, it stretches to the height of its column. */
export function PbqCard() {
  return (
    <Row align="stretch" box={{ flexGrow: 1 }}>
      <Card isFlexible paddingVertical={2}>
        <Stack gap={0} justify="space-evenly" box={{ flexGrow: 1 }}>
          <PbqRow />
          <Divider />
          <PbqKindRow kind="match" />
          <Divider />
          <PbqKindRow kind="order" />
          <Divider />
          <PbqKindRow kind="config" />
        </Stack>
      </Card>
    </Row>
  );
}
