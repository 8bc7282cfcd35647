import type { FontVariant } from 'react-native';
import type { FontWeight, TextVariant, Theme } from './themes';

export type Typography = {
  variant: TextVariant;
  weight?: FontWeight;
  isMonospace?: boolean;
  /** Digits of equal width, for timers and scores. */
  isTabular?: boolean;
};

export const MAX_TEXT_SCALE = 2;

/** `maxScale` limits the product of the app's text size and the system's. */
const VARIANT_RULES: Record<TextVariant, { weight: FontWeight; maxScale: number }> = {
  display: { weight: 'bold', maxScale: 1.15 },
  title: { weight: 'bold', maxScale: 1.3 },
  figure: { weight: 'bold', maxScale: 1.3 },
  heading: { weight: 'bold', maxScale: 1.5 },
  subheading: { weight: 'semibold', maxScale: 1.7 },
  body: { weight: 'regular', maxScale: MAX_TEXT_SCALE },
  button: { weight: 'semibold', maxScale: 1.4 },
  label: { weight: 'regular', maxScale: MAX_TEXT_SCALE },
  control: { weight: 'semibold', maxScale: 1.5 },
  caption: { weight: 'regular', maxScale: 1.7 },
  badge: { weight: 'semibold', maxScale: 1.5 },
  micro: { weight: 'semibold', maxScale: 1.3 },
};

/** The one function that scales text. */
export function getFontStyle(theme: Theme, typography: Typography, textScale: number) {
  const { variant, isMonospace, isTabular } = typography;
  const { fontSize, lineHeight, letterSpacing } = theme.typeScale[variant];
  const { weight, maxScale } = VARIANT_RULES[variant];
  const scale = Math.min(textScale, maxScale);
  const families = theme.fontFamilies[isMonospace ? 'monospace' : 'proportional'];
  const fontVariant: FontVariant[] | undefined = isTabular ? ['tabular-nums'] : undefined;
  return {
    fontFamily: families[typography.weight ?? weight],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: isMonospace ? 0 : letterSpacing,
    fontVariant,
  };
}
