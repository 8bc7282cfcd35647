import { Appearance } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

/** Synchronizes the theme with `appearance` until the returned function is called. */
export function applyAppearance(appearance: 'system' | 'light' | 'dark'): () => void {
  function selectTheme() {
    UnistylesRuntime.setAdaptiveThemes(appearance === 'system');
    if (appearance !== 'system') UnistylesRuntime.setTheme(appearance);
  }

  selectTheme();
  // Android ends a `setColorScheme` override asynchronously and without the broadcast that
  // Unistyles listens for. `setAdaptiveThemes(true)` reads the color scheme again.
  const subscription = Appearance.addChangeListener(selectTheme);
  return () => subscription.remove();
}
