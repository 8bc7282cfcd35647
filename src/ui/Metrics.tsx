import { Row, Stack } from './Stack';
import { Text } from './Text';

type Props = { metrics: readonly { value: string; label: string }[]; isOnHero?: boolean };

/** A row of figures, each above its label. */
export function Metrics({ metrics, isOnHero = false }: Props) {
  return (
    <Row gap={4} align="flex-start">
      {metrics.map(({ value, label }) => (
        <Stack
          key={label}
          gap={0}
          isFlexible
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <Text variant="heading" color={isOnHero ? 'heroText' : 'text'} align="center" isTabular>
            {value}
          </Text>
          <Text
            variant="caption"
            color={isOnHero ? 'heroTextSecondary' : 'textSecondary'}
            align="center"
          >
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
