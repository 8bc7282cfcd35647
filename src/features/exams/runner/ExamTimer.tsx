import { useSelector } from '@xstate/react';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ExamActor } from '../../../domain/exam/examMachine';
import { formatDuration } from '../../../domain/time/format';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';

const WARNING_MS = 5 * 60_000;

type Props = { actor: ExamActor };

/** Only the components in this file follow the clock, so a tick renders nothing else. */
function useRemainingTime(actor: ExamActor) {
  return {
    label: useSelector(actor, ({ context }) => formatDuration(context.remainingMs)),
    isLow: useSelector(actor, ({ context }) => context.remainingMs <= WARNING_MS),
  };
}

export function useLowTimeAnnouncement(actor: ExamActor): void {
  const isLow = useSelector(
    actor,
    ({ value, context }) => value === 'active' && context.remainingMs <= WARNING_MS,
  );
  useAnnouncement(isLow ? 'Less than five minutes left' : null);
}

export function ExamTimer({ actor }: Props) {
  const { label, isLow } = useRemainingTime(actor);
  return (
    <Row gap={4}>
      <Text role="timer" variant="subheading" color={isLow ? 'danger' : 'text'} isTabular>
        {label}
      </Text>
      {isLow && <Icon icon={AlarmClock} color="danger" size={16} />}
    </Row>
  );
}

export function ExamTimerBadge({ actor }: Props) {
  const { label, isLow } = useRemainingTime(actor);
  return <Badge icon={Timer} tone={isLow ? 'danger' : 'neutral'} label={`${label} left`} />;
}
