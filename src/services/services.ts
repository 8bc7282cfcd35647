import type { Random } from '../domain/random/random';

/** The part of AsyncStorage's interface that the app uses. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

export type HapticKind = 'selection' | 'success' | 'error';

/** Everything that the app needs from the device. */
export type Services = {
  storage: KeyValueStorage;
  getNowMs: () => number;
  random: Random;
  createUuid: () => string;
  playHaptic: (kind: HapticKind) => void;
  setKeepAwake: (isEnabled: boolean) => void;
};
