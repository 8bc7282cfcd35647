import Flag from 'lucide-react-native/icons/flag';
import { countWhere } from '../../../domain/collections/arrays';
import { isItemAnswered } from '../../../domain/exam/examSession';
import type { ExamItem } from '../../../domain/history/session';
import { Badge } from '../../../ui/Badge';
import { Row } from '../../../ui/Stack';

export function ItemCounts({ items }: { items: readonly ExamItem[] }) {
  const answeredCount = countWhere(items, isItemAnswered);
  const flaggedCount = countWhere(items, ({ isFlagged }) => isFlagged);
  return (
    <Row gap={8} isWrapping>
      <Badge tone="primary" label={`${answeredCount} answered`} />
      <Badge label={`${items.length - answeredCount} unanswered`} />
      <Badge
        tone={flaggedCount > 0 ? 'warning' : 'neutral'}
        icon={Flag}
        label={`${flaggedCount} flagged`}
      />
    </Row>
  );
}
