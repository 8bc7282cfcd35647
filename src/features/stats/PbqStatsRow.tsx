import Puzzle from 'lucide-react-native/icons/puzzle';
import { pbqTasks } from '../../catalog/pbqTasks';
import { sumBy } from '../../domain/collections/arrays';
import type { History } from '../../domain/history/history';
import { useAppNavigation } from '../../routes';
import { selectBestPbqScores } from '../../state/pbqSelectors';
import { IconTile } from '../../ui/IconTile';
import { PercentRow } from './PercentRow';

export function PbqStatsRow({ history }: { history: History }) {
  const navigation = useAppNavigation();
  const bestScores = selectBestPbqScores(history);
  const scores = pbqTasks.flatMap(({ id }) => bestScores.get(id) ?? []);
  const hasScores = scores.length > 0;
  return (
    <PercentRow
      title="PBQ activities"
      subtitle={
        hasScores ? `${scores.length} of ${pbqTasks.length} done · best tries` : 'Not tried yet'
      }
      leading={<IconTile icon={Puzzle} tone="violet" />}
      percent={hasScores ? sumBy(scores, (score) => score) / scores.length : null}
      onPress={() => navigation.navigate('PbqList')}
    />
  );
}
