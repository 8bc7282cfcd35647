import { UnistylesRuntime } from 'react-native-unistyles';

export function applyAppearance(appearance: 'system' | 'light' | 'dark'): void {
  UnistylesRuntime.setAdaptiveThemes(appearance === 'system');
  if (appearance !== 'system') UnistylesRuntime.setTheme(appearance);
}
