import type { Random } from '../domain/random/random';
import type { Settings } from '../domain/settings/settings';
import type { DatePicker } from './datePicker';

/** The part of AsyncStorage's interface that the app uses. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

export type HapticKind = 'selection' | 'success' | 'error';

/** `readText` decodes UTF-8 and may be called once. Nothing is read until it is called. */
export type PickedFile = { sizeBytes: number; readText: () => Promise<string> };

/** Everything that the app needs from the device. */
export type Services = {
  storage: KeyValueStorage;
  datePicker: DatePicker;
  getNowMs: () => number;
  random: Random;
  createUuid: () => string;
  playHaptic: (kind: HapticKind) => void;
  setKeepAwake: (isEnabled: boolean) => void;
  /** Sets the color scheme of system views, such as the keyboard and scroll indicators. */
  setSystemAppearance: (appearance: Settings['appearance']) => void;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves when the share sheet closes. Neither platform reports whether the file was saved. */
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Deletes the app's own copy of what it shared. */
  deleteSharedFiles: () => void;
};
