import type { KeyValueStorage } from '../services/services';
import { encodeValue } from './envelope';
import { DELETION_PENDING_KEY, SETTINGS_KEY } from './keys';

type Storage = Omit<KeyValueStorage, 'multiGet'>;

/** `multiRemove` is not atomic on iOS, so a marker is stored for as long as it runs. */
export async function deleteHistoryKeys(storage: Storage): Promise<void> {
  await storage.setItem(DELETION_PENDING_KEY, encodeValue(true));
  const keys = await storage.getAllKeys();
  const historyKeys = keys.filter((key) => key !== SETTINGS_KEY && key !== DELETION_PENDING_KEY);
  if (historyKeys.length > 0) await storage.multiRemove(historyKeys);
  await storage.multiRemove([DELETION_PENDING_KEY]);
}

/** Must precede every other write: the next launch deletes whatever is stored beside the marker. */
export async function finishPendingDeletion(storage: Storage): Promise<void> {
  const keys = await storage.getAllKeys();
  if (keys.includes(DELETION_PENDING_KEY)) await deleteHistoryKeys(storage);
}
