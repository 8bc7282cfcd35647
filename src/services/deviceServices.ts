import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setSystemAppearance } from './deviceAppearance';
import { deleteSharedFiles, pickFile, shareJsonFile } from './deviceFiles';
import { deviceDatePicker } from './deviceDatePicker';
import type { HapticKind, Services } from './services';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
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
