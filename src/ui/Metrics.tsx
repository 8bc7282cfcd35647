import { Stack } from './Stack';
import { Text } from './Text';
import { useLayout } from './useLayout';

type Props = { metrics: readonly { value: string; label: string }[]; isOnHero?: boolean };

/** A row of figures, each above its label. Where a figure would wrap, each has its own line. */
export function Metrics({ metrics, isOnHero = false }: Props) {
  const isList = useLayout().isNarrowWithLargeText;
  return (
    <Stack gap={4} isHorizontal={!isList}>
      {metrics.map(({ value, label }) => {
        const labelText = (
          <Text
            variant="caption"
            color={isOnHero ? 'heroTextSecondary' : 'textSecondary'}
            align={isList ? undefined : 'center'}
            isFlexible={isList}
          >
            {label}
          </Text>
        );
        return (
          <Stack
            key={label}
            gap={isList ? 8 : 0}
            align={isList ? 'center' : 'stretch'}
            isHorizontal={isList}
            isFlexible={!isList}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
          >
            {isList && labelText}
            <Text variant="heading" color={isOnHero ? 'heroText' : 'text'} align="center" isTabular>
              {value}
            </Text>
            {!isList && labelText}
          </Stack>
        );
      })}
    </Stack>
  );
}
