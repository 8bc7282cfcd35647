import type { KeyValueStorage } from '../services/services';
import { DELETION_PENDING_KEY, hasPrefix, SETTINGS_KEY } from './keys';

export type StoredEntry = { key: string; text: string };

type ReadResult = { entries: StoredEntry[]; hasReadError: boolean; isDeletionPending: boolean };

/** One unreadable value rejects a whole batch, so a rejected batch is read again key by key. */
async function readValues(storage: KeyValueStorage, keys: readonly string[]) {
  try {
    return await storage.multiGet(keys);
  } catch {
    const results = await Promise.allSettled(keys.map((key) => storage.multiGet([key])));
    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  }
}

/** Reads every live value and writes nothing. */
export async function readEntries(storage: KeyValueStorage): Promise<ReadResult> {
  const allKeys = await storage.getAllKeys().catch(() => null);
  if (!allKeys) return { entries: [], hasReadError: true, isDeletionPending: false };

  const isDeletionPending = allKeys.includes(DELETION_PENDING_KEY);
  const keys = allKeys.filter((key) =>
    isDeletionPending ? key === SETTINGS_KEY : !hasPrefix(key, 'quarantine'),
  );
  const pairs = keys.length > 0 ? await readValues(storage, keys) : [];
  const entries = pairs.flatMap(([key, text]) => (text === null ? [] : { key, text }));
  // On iOS, a value that could not be read looks missing although its key was listed.
  return { entries, hasReadError: entries.length < keys.length, isDeletionPending };
}
