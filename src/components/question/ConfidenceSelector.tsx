import { CONFIDENCE_LEVELS, type Confidence } from '../../domain/history/items';
import { Chip } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

type Props = { value: Confidence | null; onChange: (confidence: Confidence) => void };

export function ConfidenceSelector({ value, onChange }: Props) {
  const { isLandscapePhone, isNarrow, isNarrowWithLargeText } = useLayout();
  const isInline = !isLandscapePhone && !isNarrowWithLargeText;
  return (
    <Stack gap={isInline ? 8 : 4} isHorizontal={isInline} align={isInline ? 'center' : 'stretch'}>
      <Text variant="badge" color="textSecondary">
        Confidence
      </Text>
      <Row role="radiogroup" aria-label="Confidence" gap={isNarrow ? 4 : 8} isFlexible={isInline}>
        {CONFIDENCE_LEVELS.map((level) => (
          <Chip
            key={level}
            label={CONFIDENCE_LABELS[level]}
            isSelected={level === value}
            isFlexible
            onPress={() => onChange(level)}
          />
        ))}
      </Row>
    </Stack>
  );
}
