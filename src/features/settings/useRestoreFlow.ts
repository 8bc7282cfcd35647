import { useState } from 'react';
import type { Backup } from '../../domain/backup/backup';
import type { RestoreOutcome } from '../../state/backupActions';
import { useActions, useServices, useStoreState } from '../../state/hooks';
import { readBackupFile, type BackupError } from '../../storage/backupFile';

export type RestoreStatus =
  'writesBlocked' | 'reading' | 'restoring' | BackupError | RestoreOutcome;

type RestoreStep = { status: 'valid'; backup: Backup } | { status: RestoreStatus };

/** `step` is null while no dialog is open. */
export function useRestoreFlow() {
  const { pickFile } = useServices();
  const { restoreBackup, retryRestore } = useActions();
  const areWritesBlocked = useStoreState(({ notices }) => notices.includes('readFailed'));
  const [step, setStep] = useState<RestoreStep | null>(null);

  /** The result of `runTask` is not shown if the user has closed `busyStep`. */
  async function runStep(busyStep: RestoreStep, runTask: () => Promise<RestoreStep>) {
    setStep(busyStep);
    // Lets `busyStep` render before the synchronous part of the task.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
    const nextStep = await runTask();
    setStep((currentStep) => (currentStep === busyStep ? nextStep : currentStep));
  }

  async function chooseFile() {
    if (areWritesBlocked) return setStep({ status: 'writesBlocked' });
    try {
      const file = await pickFile();
      if (file) await runStep({ status: 'reading' }, () => readBackupFile(file));
    } catch {
      setStep({ status: 'unreadable' });
    }
  }

  return {
    step,
    chooseFile,
    closeDialog: () => setStep(null),
    confirmRestore: (backup: Backup) =>
      runStep({ status: 'restoring' }, async () => ({ status: await restoreBackup(backup) })),
    retrySaving: () =>
      runStep({ status: 'restoring' }, async () => ({ status: await retryRestore() })),
  };
}
