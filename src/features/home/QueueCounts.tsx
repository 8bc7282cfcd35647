import { REVIEW_QUEUE_APPEARANCES } from '../../components/reviewQueueAppearance';
import type { Session } from '../../domain/history/session';
import { REVIEW_QUEUE_NAMES, type ReviewQueueName } from '../../domain/review/reviewQueues';
import { selectQueueCounts } from '../../state/selectors';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

type Props = { sessions: readonly Session[]; onPress: (queueName: ReviewQueueName) => void };

export function QueueCounts({ sessions, onPress }: Props) {
  const { isNarrow } = useLayout();
  const queues = REVIEW_QUEUE_NAMES.map((name) => {
    const { title, icon, tone } = REVIEW_QUEUE_APPEARANCES[name];
    const questionCount = selectQueueCounts(sessions)[name];
    return {
      name,
      title,
      label: `${title}: ${questionCount}`,
      icon: <Icon icon={icon} color={tone} size={18} />,
      count: (
        <Text variant="heading" isTabular>
          {questionCount}
        </Text>
      ),
    };
  });

  if (isNarrow) {
    return (
      <ListCard>
        {queues.map(({ name, title, label, icon, count }) => (
          <ListRow
            key={title}
            aria-label={label}
            leading={icon}
            title={title}
            trailing={count}
            onPress={() => onPress(name)}
          />
        ))}
      </ListCard>
    );
  }
  return (
    <Row gap={8} align="stretch">
      {queues.map(({ name, title, label, icon, count }) => (
        <Card
          key={title}
          aria-label={label}
          gap={2}
          paddingHorizontal={12}
          paddingVertical={12}
          isFlexible
          onPress={() => onPress(name)}
        >
          <Row gap={4} justify="space-between">
            {count}
            {icon}
          </Row>
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
