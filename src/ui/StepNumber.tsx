import { getSquareBox, Surface } from './Surface';
import { Text } from './Text';
import { useLayout } from './useLayout';

const DIAMETER = 24;

const VARIANT_COLORS = {
  neutral: { text: 'textSecondary', background: 'surfaceMuted' },
  tinted: { text: 'primary', background: 'primarySubtle' },
  selected: { text: 'onPrimary', background: 'primary' },
} as const;

type Props = { number: number; variant?: keyof typeof VARIANT_COLORS };

/** A numbered circle that scales with the text. */
export function StepNumber({ number, variant = 'neutral' }: Props) {
  const { totalTextScale } = useLayout();
  const { text, background } = VARIANT_COLORS[variant];
  return (
    <Surface background={background} radius="pill" box={getSquareBox(DIAMETER * totalTextScale)}>
      <Text variant="badge" color={text} isTabular>
        {number}
      </Text>
    </Surface>
  );
}
