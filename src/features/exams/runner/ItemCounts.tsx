import Flag from 'lucide-react-native/icons/flag';
import { countWhere } from '../../../domain/collections/arrays';
import type { ExamItem } from '../../../domain/history/session';
import { Badge } from '../../../ui/Badge';
import { Row } from '../../../ui/Stack';
import { getAnswerState, type AnswerState } from './answerState';

export function ItemCounts({ items }: { items: readonly ExamItem[] }) {
  const states = items.map(getAnswerState);
  const countItems = (state: AnswerState) => countWhere(states, (other) => other === state);
  const flaggedCount = countWhere(items, ({ isFlagged }) => isFlagged);
  return (
    <Row gap={8} isWrapping>
      <Badge tone="primary" label={`${countItems('answered')} answered`} />
      {states.includes('incomplete') && (
        <Badge tone="warning" label={`${countItems('incomplete')} incomplete`} />
      )}
      <Badge label={`${countItems('unanswered')} unanswered`} />
      <Badge
        tone={flaggedCount > 0 ? 'warning' : 'neutral'}
        icon={Flag}
        label={`${flaggedCount} flagged`}
      />
    </Row>
  );
}
