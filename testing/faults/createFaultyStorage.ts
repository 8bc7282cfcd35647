import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import type { Random } from '../../src/domain/random/random';
import type { KeyValueStorage } from '../../src/services/services';
import type { Disk } from './nativeStores';

export type FaultyStorage = ReturnType<typeof createFaultyStorage>;

/**
 * AsyncStorage for one process. A call stays pending until `runCalls` reaches it, so the caller
 * decides how slow storage is. `onWritten` reports each `setItem` that is about to resolve.
 */
export function createFaultyStorage(
  disk: Disk,
  random: Random,
  onWritten: (key: string, value: string) => void,
) {
  const faults = { readFailureRate: 0, writeFailureRate: 0, writeCountUntilDeath: Infinity };
  const pendingCalls: (() => void)[] = [];
  let readBatch: { keys: string[]; pairs: ReturnType<KeyValueStorage['multiGet']> } | null = null;
  let isProcessDead = false;
  let writeCount = 0;

  const nativeStore = disk.openStore({
    isReadFailing: () => random() < faults.readFailureRate,
    commitWrite(write) {
      writeCount += 1;
      faults.writeCountUntilDeath -= 1;
      if (faults.writeCountUntilDeath <= 0) {
        isProcessDead = true;
        if (random() < 0.5) write();
        throw new Error('process death');
      }
      if (random() < faults.writeFailureRate) throw new Error('failed to write');
      write();
    },
  });

  function scheduleCall<T>(call: () => T): Promise<T> {
    return new Promise((resolve, reject) => {
      pendingCalls.push(() => {
        try {
          resolve(call());
        } catch (error) {
          if (!isProcessDead) reject(error);
        }
      });
    });
  }

  const storage: KeyValueStorage = {
    getAllKeys: () => scheduleCall(nativeStore.getAllKeys),
    multiRemove: (keys) => scheduleCall(() => nativeStore.multiRemove(keys)),
    setItem: (key, value) =>
      scheduleCall(() => {
        nativeStore.setItem(key, value);
        onWritten(key, value);
      }),

    /** Concurrent calls share one native call, and so they fail together. */
    async multiGet(keys) {
      const batchKeys = readBatch?.keys ?? [];
      batchKeys.push(...keys);
      readBatch ??= {
        keys: batchKeys,
        pairs: scheduleCall(() => {
          readBatch = null;
          return nativeStore.multiGet(batchKeys);
        }),
      };
      return (await readBatch.pairs).filter(([key]) => keys.includes(key));
    },
  };

  return {
    storage,
    faults,
    isProcessDead: () => isProcessDead,
    isIdle: () => !isProcessDead && pendingCalls.length === 0,
    getWriteCount: () => writeCount,

    async runCalls(maxCallCount = Infinity): Promise<void> {
      await drainMicrotasks();
      for (let callCount = 0; callCount < maxCallCount && !isProcessDead; callCount += 1) {
        const runCall = pendingCalls.shift();
        if (!runCall) return;
        runCall();
        await drainMicrotasks();
      }
    },
  };
}
