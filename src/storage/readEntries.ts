import type { KeyValueStorage } from '../services/services';
import { DELETION_PENDING_KEY, hasPrefix, MANIFEST_SYNC_KEY, SETTINGS_KEY } from './keys';

export type StoredEntry = { key: string; text: string };

type ReadResult = {
  entries: StoredEntry[];
  hasReadError: boolean;
  /** `unknown` if the keys could not be listed. */
  deletionStatus: 'none' | 'pending' | 'unknown';
};

/**
 * One unreadable value rejects a whole batch, so a rejected batch is read again key by key. Those
 * reads are sequential, because AsyncStorage merges concurrent `multiGet` calls into one batch.
 */
async function readValues(storage: KeyValueStorage, keys: readonly string[]) {
  try {
    return await storage.multiGet(keys);
  } catch {
    const pairs = [];
    for (const key of keys) pairs.push(...(await storage.multiGet([key]).catch(() => [])));
    return pairs;
  }
}

function isRecordKey(key: string): boolean {
  return key !== MANIFEST_SYNC_KEY && !hasPrefix(key, 'quarantine');
}

/** Reads every live value, with one retry, and writes nothing. */
export async function readEntries(storage: KeyValueStorage): Promise<ReadResult> {
  const allKeys = await storage
    .getAllKeys()
    .catch(() => storage.getAllKeys())
    .catch(() => null);
  if (!allKeys) return { entries: [], hasReadError: true, deletionStatus: 'unknown' };

  const isDeletionPending = allKeys.includes(DELETION_PENDING_KEY);
  const keys = allKeys.filter(isDeletionPending ? (key) => key === SETTINGS_KEY : isRecordKey);
  const pairs = keys.length > 0 ? await readValues(storage, keys) : [];
  const entries = pairs.flatMap(([key, text]) => (text === null ? [] : { key, text }));
  return {
    entries,
    // On iOS, a value that could not be read looks missing although its key was listed.
    hasReadError: entries.length < keys.length,
    deletionStatus: isDeletionPending ? 'pending' : 'none',
  };
}
