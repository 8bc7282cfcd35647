import { Text, type TextProps } from './Text';
import type { TextVariant } from './theme/themes';

const MARKUP_PATTERN = /(`[^`]+`|\*\*[^*]+\*\*)/;

/** JetBrains Mono looks larger than Inter at the same size. */
const MONOSPACE_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  subheading: 'body',
  body: 'label',
  label: 'control',
};

type Props = Omit<TextProps, 'children'> & { text: string };

/** Renders bundled text, in which backticks mark monospace and `**` marks bold. */
export function RichText({ text, ...textProps }: Props) {
  const { variant = 'body', color, isStruck, weight = 'regular' } = textProps;
  const spans = text.split(MARKUP_PATTERN).map((span, index) => {
    const isMarked = index % 2 === 1;
    if (!isMarked) return span;
    return span.startsWith('`') ? (
      <Text
        key={index}
        variant={MONOSPACE_VARIANTS[variant] ?? variant}
        weight={weight}
        color={color}
        isStruck={isStruck}
        isMonospace
      >
        {span.slice(1, -1)}
      </Text>
    ) : (
      <Text key={index} variant={variant} color={color} weight="semibold">
        {span.slice(2, -2)}
      </Text>
    );
  });
  return <Text {...textProps}>{spans}</Text>;
}
