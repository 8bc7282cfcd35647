import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { QueueAppearance } from '../../components/reviewQueueAppearance';
import { formatCount } from '../../domain/text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export const EMPTY_QUEUE_MESSAGE = 'Nothing to review.';

type Props = {
  appearance: QueueAppearance;
  queuedCount: number;
  sessionQuestionCount: number;
  isPrimary: boolean;
  onStart: () => void;
};

export function QueueCard({
  appearance,
  queuedCount,
  sessionQuestionCount,
  isPrimary,
  onStart,
}: Props) {
  const isEmpty = queuedCount === 0;
  return (
    <Card role="group" aria-label={appearance.title}>
      <Row>
        <IconTile icon={appearance.icon} tone={appearance.tone} size="large" />
        <Stack gap={0} isFlexible>
          <Text role="heading" variant="label" weight="semibold">
            {appearance.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {appearance.description}
          </Text>
        </Stack>
        <Text variant="figure" isTabular>
          {queuedCount}
        </Text>
      </Row>
      {sessionQuestionCount > 0 ? (
        <Button
          label={`Review ${formatCount(sessionQuestionCount, 'question')}`}
          variant={isPrimary ? 'primary' : 'secondary'}
          isSmall
          onPress={onStart}
        />
      ) : (
        <Row gap={8} justify="center">
          <Icon
            icon={isEmpty ? CircleCheck : Lock}
            color={isEmpty ? 'success' : 'textSecondary'}
            size={16}
          />
          <Text variant="caption" color="textSecondary">
            {isEmpty ? EMPTY_QUEUE_MESSAGE : 'In your paused exam. Finish it first.'}
          </Text>
        </Row>
      )}
    </Card>
  );
}
