import { Appearance, Platform } from 'react-native';
import type { Settings } from '../domain/settings/settings';

/**
 * iOS only. There Unistyles reads the screen's color scheme, which the override leaves unchanged.
 * On Android it gets no event when the override ends, so `system` could keep the previous theme.
 */
export function setSystemAppearance(appearance: Settings['appearance']): void {
  if (Platform.OS !== 'ios') return;
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
