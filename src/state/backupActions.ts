import { format } from 'date-fns/format';
import type { Backup } from '../domain/backup/backup';
import { hasChanges, planRestore } from '../domain/backup/planRestore';
import { toTimestamp } from '../domain/time/timestamp';
import { encodeBackup } from '../storage/backupFile';
import type { Repository } from '../storage/repository';
import type { createExamActions } from './examActions';
import type { StoreContext } from './storeContext';

/**
 * `unsaved`: the records are merged in memory, and their writes stay queued.
 * `partial`: a record is merged in memory only, because its key holds a value of a newer format.
 */
export type RestoreOutcome = 'restored' | 'unchanged' | 'partial' | 'unsaved';

export function createBackupActions(
  { store, services, saveRecords }: StoreContext,
  { stopExamActor, restoreExamActor }: ReturnType<typeof createExamActions>,
  { hasNewerKey, retryWrites }: Repository,
) {
  /** The outcome of the latest restore once its queued writes succeed. */
  let flushedOutcome: RestoreOutcome = 'unchanged';

  return {
    /** Includes records whose writes failed. Resolves to false if the file could not be shared. */
    async shareBackup(): Promise<boolean> {
      const { history, settings } = store.getState();
      const nowMs = services.getNowMs();
      const fileName = `network-trainer-${format(nowMs, 'yyyy-MM-dd-HHmm')}.json`;
      try {
        const text = await encodeBackup({ createdAt: toTimestamp(nowMs), history, settings });
        await services.shareJsonFile(fileName, text);
        return true;
      } catch {
        return false;
      }
    },

    async restoreBackup(backup: Backup): Promise<RestoreOutcome> {
      const plan = planRestore(store.getState(), backup);
      if (hasNewerKey({ ...backup.history, settings: backup.settings })) flushedOutcome = 'partial';
      else flushedOutcome = hasChanges(plan) ? 'restored' : 'unchanged';
      // The actor holds its own copy of the exam, which would overwrite a restored one.
      stopExamActor();
      // The flush starts asynchronously, so it also covers what the new actor saves.
      const flush = saveRecords(plan);
      restoreExamActor();
      return (await flush) ? flushedOutcome : 'unsaved';
    },

    async retryRestore(): Promise<RestoreOutcome> {
      return (await retryWrites()) ? flushedOutcome : 'unsaved';
    },
  };
}
