import { Appearance } from 'react-native';
import type { Settings } from '../domain/settings/settings';

/** Applies to native views and dialogs. Android's keyboard is another app, with its own theme. */
export function setSystemAppearance(appearance: Settings['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
