import type { TextProps as NativeTextProps } from 'react-native';
import { PlainText } from './plainElements';
import type { ColorName } from './theme/colors';
import { getFontStyle, type Typography } from './theme/typography';
import { useTextScale, useTheme } from './UiProvider';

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
  const theme = useTheme();
  const textScale = useTextScale();
  return (
    <PlainText
      allowFontScaling={false}
      style={{
        ...getFontStyle(theme, { variant, weight, isMonospace, isTabular }, textScale),
        color: theme.colors[color],
        textAlign: align,
        textDecorationLine: isStruck ? 'line-through' : 'none',
        ...(isFlexible ? { flex: 1 } : { flexShrink: 1 }),
      }}
      {...nativeProps}
    />
  );
}
