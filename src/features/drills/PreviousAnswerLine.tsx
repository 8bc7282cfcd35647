import CircleCheck from 'lucide-react-native/icons/circle-check';
import { formatAnswerTime } from '../../domain/drills/drillStats';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { PreviousAnswer } from './useDrill';

export function PreviousAnswerLine({ fact, durationMs }: PreviousAnswer) {
  return (
    <Row gap={8} justify="center">
      <Icon icon={CircleCheck} color="success" size={18} />
      <Text variant="caption" color="textSecondary">
        {`Correct: ${fact} · ${formatAnswerTime(durationMs)}`}
      </Text>
    </Row>
  );
}
