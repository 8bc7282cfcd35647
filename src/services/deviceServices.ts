import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Platform } from 'react-native';
import { deleteSharedFiles, pickFile, shareJsonFile } from './deviceFiles';
import { deviceDatePicker } from './deviceDatePicker';
import type { HapticKind, Services } from './services';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/**
 * iOS only. There Unistyles reads the screen's color scheme, which the override leaves unchanged.
 * On Android it gets no event when the override ends, so `system` could keep the previous theme.
 */
const setSystemAppearance: Services['setSystemAppearance'] = (appearance) => {
  if (Platform.OS !== 'ios') return;
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
};

export const deviceServices: Services = {
  storage: AsyncStorage,
  datePicker: deviceDatePicker,
  getNowMs: Date.now,
  random: Math.random,
  createUuid: randomUUID,
  pickFile,
  shareJsonFile,
  deleteSharedFiles,
  setSystemAppearance,
  playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
  setKeepAwake: (isEnabled) => void (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
