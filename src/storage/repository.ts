import type { DrillAttempt } from '../domain/history/drillAttempt';
import type { History } from '../domain/history/history';
import type { Settings } from '../domain/settings/settings';
import type { Services } from '../services/services';
import { decodeEntries, type DrillChunk } from './decodeEntries';
import { deleteHistoryKeys, finishPendingDeletion } from './deletion';
import { encodeValue } from './envelope';
import { guardWrites } from './guardWrites';
import { createKey, SETTINGS_KEY } from './keys';
import { readEntries } from './readEntries';
import { createWriteQueue } from './writeQueue';

export const DRILL_CHUNK_SIZE = 100;

/** New or changed records. Drill attempts are always new. */
export type RecordChanges = Partial<History> & { settings?: Settings };

export type Repository = Awaited<ReturnType<typeof openRepository>>['repository'];

/** The key and value of each record, except drill attempts, which share the keys of chunks. */
function listKeyedRecords(changes: RecordChanges): { key: string; data: unknown }[] {
  const { sessions = [], bookmarks = [], keyReveals = [], settings } = changes;
  return [
    ...sessions.map((data) => ({ key: createKey('session', data.id), data })),
    ...bookmarks.map((data) => ({ key: createKey('bookmark', data.questionId), data })),
    ...keyReveals.map((data) => ({ key: createKey('keyReveal', data.questionId), data })),
    ...(settings ? [{ key: SETTINGS_KEY, data: settings }] : []),
  ];
}

/**
 * Loads every record, and returns them with the only object that writes to storage.
 * `onWriteSkipped` reports a change to a key whose stored value has a newer format version.
 */
export async function openRepository(
  services: Pick<Services, 'storage' | 'createUuid'>,
  onFlushed: (isSaved: boolean) => void,
  onWriteSkipped?: () => void,
) {
  const { entries, hasReadError, deletionStatus } = await readEntries(services.storage);
  const { history, settings, drillChunks, corruptEntries, newerKeys } = decodeEntries(entries);

  const storage = guardWrites(services.storage);
  const queue = createWriteQueue(onFlushed);
  const corruptTextsByKey = new Map(corruptEntries.map(({ key, text }) => [key, text]));
  let openChunk = drillChunks.find((chunk) => chunk.attempts.length < DRILL_CHUNK_SIZE);
  let changedSettings: Settings | undefined;

  /** A corrupt value is neither removed nor overwritten until its copy is stored. */
  async function quarantineIfCorrupt(key: string): Promise<void> {
    const text = corruptTextsByKey.get(key);
    if (text === undefined) return;
    await storage.setItem(createKey('quarantine', key), text);
    await storage.multiRemove([key]);
    corruptTextsByKey.delete(key);
  }

  function enqueueValue(key: string, data: unknown): void {
    if (newerKeys.has(key)) {
      onWriteSkipped?.();
      return;
    }
    queue.enqueue(key, async () => {
      await quarantineIfCorrupt(key);
      await storage.setItem(key, encodeValue(data));
    });
  }

  function enqueueDrillAttempts(newAttempts: readonly DrillAttempt[]): void {
    let startIndex = 0;
    while (startIndex < newAttempts.length) {
      const { id, attempts }: DrillChunk =
        openChunk && openChunk.attempts.length < DRILL_CHUNK_SIZE
          ? openChunk
          : { id: services.createUuid(), attempts: [] };
      const endIndex = startIndex + DRILL_CHUNK_SIZE - attempts.length;
      openChunk = { id, attempts: attempts.concat(newAttempts.slice(startIndex, endIndex)) };
      enqueueValue(createKey('drillChunk', id), openChunk);
      startIndex = endIndex;
    }
  }

  function saveRecords(changes: RecordChanges): Promise<boolean> {
    for (const { key, data } of listKeyedRecords(changes)) enqueueValue(key, data);
    enqueueDrillAttempts(changes.drillAttempts ?? []);
    changedSettings = changes.settings ?? changedSettings;
    return queue.flush();
  }

  /** True if `saveRecords` would skip one of `records`, because its key holds a newer format. */
  function hasNewerKey(records: RecordChanges): boolean {
    return newerKeys.size > 0 && listKeyedRecords(records).some(({ key }) => newerKeys.has(key));
  }

  /** Also lifts the write block of a read error: no history is left to protect. */
  function deleteHistory(): Promise<boolean> {
    openChunk = undefined;
    for (const keys of [corruptTextsByKey, newerKeys]) {
      for (const key of keys.keys()) if (key !== SETTINGS_KEY) keys.delete(key);
    }
    queue.replaceAll(() => deleteHistoryKeys(storage));
    queue.start();
    // Settings outlive the history, and their write may have been among those dropped.
    return saveRecords({ settings: changedSettings });
  }

  if (deletionStatus !== 'none') queue.replaceAll(() => finishPendingDeletion(storage));
  for (const { key } of corruptEntries) queue.enqueue(key, () => quarantineIfCorrupt(key));
  if (!hasReadError) queue.start();

  return {
    history,
    settings,
    loadReport: {
      hasReadError,
      hasCorruptData: corruptEntries.length > 0,
      hasNewerData: newerKeys.size > 0,
    },
    repository: {
      saveRecords,
      hasNewerKey,
      deleteHistory,
      retryWrites: queue.flush,
      enableWrites: queue.start,
    },
  };
}
