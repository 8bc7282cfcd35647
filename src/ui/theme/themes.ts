import { darkColors, lightColors } from './colors';

export type Spacing = 0 | 2 | 4 | 6 | 8 | 12 | 16 | 20 | 24;

export const SIZES = {
  touchTarget: 44,
  button: 52,
  screenMargin: 16,
  cardGap: 12,
  cardBorder: 1,
  readingWidth: 680,
  wideWidth: 1040,
} as const;

export const DURATIONS_MS = { press: 100, feedback: 200, chart: 300 } as const;

const tokens = {
  radii: { hero: 24, card: 20, button: 16, field: 12, pill: 999 },
  typeScale: {
    display: { fontSize: 48, lineHeight: 56, letterSpacing: -1 },
    title: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
    figure: { fontSize: 25, lineHeight: 30, letterSpacing: -0.6 },
    heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
    subheading: { fontSize: 17, lineHeight: 24, letterSpacing: -0.1 },
    body: { fontSize: 16, lineHeight: 24, letterSpacing: 0 },
    button: { fontSize: 16, lineHeight: 21, letterSpacing: 0 },
    label: { fontSize: 15, lineHeight: 21, letterSpacing: 0 },
    control: { fontSize: 14, lineHeight: 19, letterSpacing: 0 },
    caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
    badge: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
    micro: { fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  },
  /** Each weight is its own family: a numeric `fontWeight` can crash a TextInput on Android. */
  fontFamilies: {
    proportional: {
      regular: 'Inter_400Regular',
      medium: 'Inter_500Medium',
      semibold: 'Inter_600SemiBold',
      bold: 'Inter_700Bold',
    },
    monospace: {
      regular: 'JetBrainsMono_400Regular',
      medium: 'JetBrainsMono_500Medium',
      semibold: 'JetBrainsMono_500Medium',
      bold: 'JetBrainsMono_700Bold',
    },
  },
  shadows: { control: '0 1px 3px #12162B24', floating: '0 8px 20px #12162B29' },
} as const;

export const themes = {
  light: { ...tokens, colors: lightColors },
  dark: { ...tokens, colors: darkColors },
};

export type Theme = typeof themes.light;
export type TextVariant = keyof Theme['typeScale'];
export type FontWeight = keyof Theme['fontFamilies']['proportional'];
