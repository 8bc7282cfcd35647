import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from './theme/colors';
import { getFontStyle, getMaxSystemScale, type Typography } from './theme/typography';
import { useTextScale } from './UiProvider';

type Appearance = {
  color: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free space of its row. */
  isFlexible?: boolean;
  isStruck?: boolean;
};

export type TextProps = Omit<NativeTextProps, 'style'> & Partial<Typography & Appearance>;

export function Text({
  variant = 'body',
  weight,
  isMonospace,
  isTabular,
  color = 'text',
  align,
  isFlexible,
  isStruck,
  ...nativeProps
}: TextProps) {
  const textScale = useTextScale();
  const typography = { variant, weight, isMonospace, isTabular };
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxSystemScale(variant, textScale)}
      style={styles.text(typography, { color, align, isFlexible, isStruck }, textScale)}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (typography: Typography, appearance: Appearance, textScale: number) => ({
    ...getFontStyle(theme, typography, textScale),
    color: theme.colors[appearance.color],
    textAlign: appearance.align,
    textDecorationLine: appearance.isStruck ? 'line-through' : 'none',
    ...(appearance.isFlexible ? { flex: 1 } : { flexShrink: 1 }),
  }),
}));
