import type { FontVariant } from 'react-native';
import type { FontWeight, TextVariant, Theme } from './themes';

export type Typography = {
  variant: TextVariant;
  weight?: FontWeight;
  isMonospace?: boolean;
  /** Digits of equal width, for timers and scores. */
  isTabular?: boolean;
};

/** The app's text size times the system's stops here. Headings and controls stop sooner. */
const MAX_TOTAL_SCALES: Record<TextVariant, number> = {
  display: 1.15,
  title: 1.3,
  figure: 1.3,
  heading: 1.5,
  subheading: 1.7,
  body: 2,
  button: 1.4,
  label: 2,
  control: 1.5,
  caption: 1.7,
  badge: 1.5,
  micro: 1.3,
};

/** The one function that scales text. */
export function getFontStyle(theme: Theme, typography: Typography, textScale: number) {
  const { variant, isMonospace, isTabular } = typography;
  const { fontSize, lineHeight, weight, letterSpacing } = theme.typeScale[variant];
  const scale = Math.min(textScale, MAX_TOTAL_SCALES[variant]);
  const families = theme.fontFamilies[isMonospace ? 'monospace' : 'proportional'];
  // Contextual alternates would join "->" and "::" into ligatures.
  const fontVariant: FontVariant[] = isTabular ? ['tabular-nums'] : ['no-contextual'];
  return {
    fontFamily: families[typography.weight ?? weight],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: isMonospace ? 0 : letterSpacing,
    fontVariant,
  };
}

/** The `maxFontSizeMultiplier` that keeps the system's font scale within the total limit. */
export function getMaxSystemScale(variant: TextVariant, textScale: number): number {
  return Math.max(1, MAX_TOTAL_SCALES[variant] / textScale);
}
