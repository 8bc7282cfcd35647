import Puzzle from 'lucide-react-native/icons/puzzle';
import { pbqTasks } from '../../catalog/pbqTasks';
import { countWhere } from '../../domain/collections/arrays';
import { useAppNavigation } from '../../routes';
import { useFocusedHistory } from '../../state/hooks';
import { selectBestPbqScores } from '../../state/pbqSelectors';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

export function PbqRow() {
  const navigation = useAppNavigation();
  const bestScores = selectBestPbqScores(useFocusedHistory());
  const attemptedCount = countWhere(pbqTasks, ({ id }) => bestScores.has(id));
  return (
    <ListRow
      title="PBQ activities"
      subtitle={`Match, order, configure · ${attemptedCount} of ${pbqTasks.length} done`}
      leading={<IconTile icon={Puzzle} tone="violet" size="large" />}
      onPress={() => navigation.navigate('PbqList')}
    />
  );
}
