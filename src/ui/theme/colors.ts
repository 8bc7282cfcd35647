/** Hero cards and terminals are dark in both themes. */
const fixedColors = {
  transparent: 'transparent',
  heroEnd: '#3039B4',
  heroText: '#FFFFFF',
  heroTextSecondary: '#C6CBF5',
  heroAccent: '#6FE7D2',
  heroAccentSubtle: '#6FE7D224',
  heroWarning: '#F5BE5B',
  heroDanger: '#FF8F98',
  heroTrack: '#FFFFFF29',
  terminalText: '#D9DEF5',
};

export const lightColors = {
  ...fixedColors,
  background: '#F5F6FA',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#EAECF4',
  border: '#E0E3EE',
  controlBorder: '#858CA6',
  scrim: '#12162B8C',
  text: '#12162B',
  textSecondary: '#565D78',
  neutral: '#565D78',
  neutralSubtle: '#EAECF4',
  primary: '#3B4BDB',
  onPrimary: '#FFFFFF',
  primarySubtle: '#E9EBFD',
  success: '#0A7548',
  successSubtle: '#E1F5EA',
  danger: '#BE2A37',
  dangerSubtle: '#FDEBEC',
  warning: '#935600',
  warningSubtle: '#FFF1D6',
  chartLow: '#E0505B',
  chartMedium: '#E39A1F',
  chartHigh: '#1BA36A',
  blue: '#2563EB',
  blueSubtle: '#EBF1FD',
  teal: '#0A7889',
  tealSubtle: '#E7F3F4',
  violet: '#7C3AED',
  violetSubtle: '#F1EAFD',
  pink: '#C32675',
  pinkSubtle: '#FAEAF2',
  orange: '#B44F09',
  orangeSubtle: '#FAEEE6',
  heroStart: '#151A45',
  terminal: '#0E1228',
};

export const darkColors: typeof lightColors = {
  ...fixedColors,
  background: '#0B0E1C',
  surface: '#161B30',
  surfaceRaised: '#323A60',
  surfaceMuted: '#222844',
  border: '#2A3150',
  controlBorder: '#6F7799',
  scrim: '#000000A8',
  text: '#EEF0FA',
  textSecondary: '#A3AAC7',
  neutral: '#A3AAC7',
  neutralSubtle: '#222844',
  primary: '#96A1FF',
  onPrimary: '#0B0E1C',
  primarySubtle: '#232A5C',
  success: '#54D69A',
  successSubtle: '#10342A',
  danger: '#FF8A92',
  dangerSubtle: '#3D1B25',
  warning: '#F5BE5B',
  warningSubtle: '#3A2C12',
  chartLow: '#FF7A84',
  chartMedium: '#F5BE5B',
  chartHigh: '#45CF90',
  blue: '#6EA3FF',
  blueSubtle: '#222E4D',
  teal: '#45CADB',
  tealSubtle: '#1D3448',
  violet: '#B392FF',
  violetSubtle: '#2C2C4D',
  pink: '#FF86BD',
  pinkSubtle: '#372A44',
  orange: '#FFA45E',
  orangeSubtle: '#372E36',
  heroStart: '#1A2058',
  terminal: '#05070F',
};

export type ColorName = keyof typeof lightColors;

/** Tones that mark a category, never a status. */
const CATEGORY_TONES = ['blue', 'teal', 'violet', 'pink', 'orange'] as const;

/** A foreground color that has a `<tone>Subtle` background with a contrast of at least 4.5. */
export type Tone =
  | 'neutral'
  | 'primary'
  | 'success'
  | 'danger'
  | 'warning'
  | 'heroAccent'
  | (typeof CATEGORY_TONES)[number];

export function getCategoryTone(index: number): Tone {
  return CATEGORY_TONES[index % CATEGORY_TONES.length] ?? 'neutral';
}
