type Operation = () => Promise<void>;

async function tryOperation(operation: Operation): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch {
    return false;
  }
}

/**
 * Runs storage operations one at a time. A failed operation stays queued, and runs again on the
 * next flush. `onFlushed` reports whether everything was written.
 */
export function createWriteQueue(onFlushed: (isSaved: boolean) => void) {
  const operationsByKey = new Map<string, Operation>();
  let barrier: Operation | null = null;
  let isStarted = false;
  let isFlushWaiting = false;
  let lastFlush = Promise.resolve(true);

  async function runOperations(): Promise<boolean> {
    while (barrier) {
      const runningBarrier = barrier;
      if (!(await tryOperation(runningBarrier))) return false;
      if (barrier === runningBarrier) barrier = null;
    }
    let isSaved = true;
    for (const key of [...operationsByKey.keys()]) {
      const operation = operationsByKey.get(key);
      // `replaceAll` was called during an earlier operation.
      if (barrier || !operation) return runOperations();
      if (!(await tryOperation(operation))) isSaved = false;
      else if (operationsByKey.get(key) === operation) operationsByKey.delete(key);
    }
    return isSaved;
  }

  /** Resolves to true once everything queued before the call is written. */
  function flush(): Promise<boolean> {
    if (!isStarted) return Promise.resolve(false);
    if (isFlushWaiting) return lastFlush;
    isFlushWaiting = true;
    lastFlush = lastFlush.then(async () => {
      isFlushWaiting = false;
      const isSaved = await runOperations();
      onFlushed(isSaved);
      return isSaved;
    });
    return lastFlush;
  }

  return {
    flush,

    /** Nothing is written before this call. */
    start(): void {
      isStarted = true;
      void flush();
    },

    /** Replaces any operation that is still queued for `key`. */
    enqueue(key: string, operation: Operation): void {
      operationsByKey.set(key, operation);
    },

    /** Drops every queued operation. Later ones wait until `operation` has succeeded. */
    replaceAll(operation: Operation): void {
      operationsByKey.clear();
      barrier = operation;
    },
  };
}
