import type { KeyValueStorage } from '../services/services';
import { encodeValue } from './envelope';
import { hasPrefix, MANIFEST_SYNC_KEY } from './keys';

/** Android stores a value above 2 MB but cannot read it. A UTF-16 unit takes at most 3 bytes. */
export const MAX_VALUE_LENGTH = 600_000;

/**
 * iOS stores a shorter value in its manifest of all keys. Each write of such a value rewrites the
 * manifest, and a value that shrinks below this length is deleted before it is stored again.
 */
const MIN_FILE_VALUE_LENGTH = 1025;

function padValue(key: string, text: string): string {
  const holdsAnswers = hasPrefix(key, 'session') || hasPrefix(key, 'drillChunk');
  return holdsAnswers ? text.padEnd(MIN_FILE_VALUE_LENGTH) : text;
}

/** Wraps `storage` so that a resolved `setItem` implies that the next launch can read the value. */
export function guardWrites(storage: KeyValueStorage): Omit<KeyValueStorage, 'multiGet'> {
  let hasLastWriteFailed = false;
  return {
    getAllKeys: () => storage.getAllKeys(),
    multiRemove: (keys) => storage.multiRemove(keys),

    async setItem(key, text) {
      if (text.length > MAX_VALUE_LENGTH) {
        throw new RangeError(`value of ${key} has length ${text.length} > ${MAX_VALUE_LENGTH}`);
      }
      // After a failed manifest write, iOS lists a new key in memory only, and a retry succeeds
      // without writing the manifest. Storing a short value forces that write.
      if (hasLastWriteFailed) await storage.setItem(MANIFEST_SYNC_KEY, encodeValue(true));
      try {
        await storage.setItem(key, padValue(key, text));
        hasLastWriteFailed = false;
      } catch (error) {
        hasLastWriteFailed = true;
        throw error;
      }
    },
  };
}
