/** Models of AsyncStorage 2.2's native modules: `RNCAsyncStorage.mm` and `AsyncStorageModule.java`. */

export type DiskFaults = {
  isReadFailing: () => boolean;
  /** Runs one atomic disk write, or throws. A process death can also throw after `write`. */
  commitWrite: (write: () => void) => void;
};

/** The native module within one process. */
export type NativeStore = {
  getAllKeys: () => string[];
  multiGet: (keys: readonly string[]) => [string, string | null][];
  setItem: (key: string, value: string) => void;
  multiRemove: (keys: readonly string[]) => void;
};

/** State that outlives a process. */
export type Disk = { openStore: (faults: DiskFaults) => NativeStore };

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const MAX_INLINE_LENGTH = 1024;

/** SQLite: every call is a transaction, the database has a cap, and a large row is write-only. */
export function createAndroidDisk(capacityBytes: number): Disk {
  const rows = new Map<string, { value: string; sizeBytes: number }>();
  const isRowTooLarge = (key: string) => (rows.get(key)?.sizeBytes ?? 0) > CURSOR_WINDOW_BYTES;
  return {
    openStore: ({ isReadFailing, commitWrite }) => ({
      getAllKeys() {
        if (isReadFailing()) throw new Error('database error');
        return [...rows.keys()];
      },
      multiGet(keys) {
        if (keys.some(isRowTooLarge)) throw new Error('row too big to fit into CursorWindow');
        if (keys.some(isReadFailing)) throw new Error('database error');
        return keys.map((key) => [key, rows.get(key)?.value ?? null]);
      },
      setItem(key, value) {
        const sizeBytes = Buffer.byteLength(value);
        let usedBytes = sizeBytes;
        for (const [otherKey, row] of rows) if (otherKey !== key) usedBytes += row.sizeBytes;
        if (usedBytes > capacityBytes) throw new Error('database or disk is full');
        commitWrite(() => rows.set(key, { value, sizeBytes }));
      },
      multiRemove: (keys) => commitWrite(() => keys.forEach((key) => rows.delete(key))),
    }),
  };
}

/** A manifest holds every key and each short value. Null marks a value that has its own file. */
export function createIosDisk(): Disk {
  const files = new Map<string, string>();
  let storedManifest = new Map<string, string | null>();

  function openStore({ isReadFailing, commitWrite }: DiskFaults): NativeStore {
    const manifest = new Map(storedManifest);
    const writeManifest = () => commitWrite(() => (storedManifest = new Map(manifest)));

    function removeFile(key: string): void {
      if (manifest.get(key) === null) commitWrite(() => files.delete(key));
    }

    return {
      getAllKeys() {
        if (isReadFailing()) throw new Error('could not open the manifest');
        return [...manifest.keys()].sort();
      },
      multiGet(keys) {
        const fileKeys = keys.filter((key) => manifest.get(key) === null);
        const failedKeys = fileKeys.filter(isReadFailing);
        const missingKeys = fileKeys.filter((key) => !files.has(key));
        // The next manifest write makes this removal permanent.
        for (const key of [...failedKeys, ...missingKeys]) manifest.delete(key);
        if (failedKeys.length > 0) throw new Error('failed to read storage file');
        return keys.map((key) => [
          key,
          manifest.has(key) ? (manifest.get(key) ?? files.get(key) ?? null) : null,
        ]);
      },
      setItem(key, value) {
        const isInline = value.length <= MAX_INLINE_LENGTH;
        if (isInline) removeFile(key);
        else commitWrite(() => files.set(key, value));
        if (!isInline && manifest.get(key) === null) return;
        manifest.set(key, isInline ? value : null);
        writeManifest();
      },
      multiRemove(keys) {
        const listedKeys = keys.filter((key) => manifest.has(key));
        for (const key of listedKeys) {
          removeFile(key);
          manifest.delete(key);
        }
        if (listedKeys.length > 0) writeManifest();
      },
    };
  }
  return { openStore };
}
