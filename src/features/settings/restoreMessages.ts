import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { MAX_BACKUP_MEGABYTES } from '../../storage/backupFile';
import type { Tone } from '../../ui/theme/colors';
import type { RestoreStatus } from './useRestoreFlow';

type RestoreMessage = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  closeLabel: string;
  action?: { label: string; name: 'chooseFile' | 'retrySaving' };
  isBusy?: boolean;
};

function describeRejection(title: string, cause: string): RestoreMessage {
  return {
    icon: FileX,
    tone: 'danger',
    title,
    message: `${cause} Nothing was changed.`,
    closeLabel: 'Close',
    action: { label: 'Choose another file', name: 'chooseFile' },
  };
}

const BUSY = { icon: FolderOpen, tone: 'teal', isBusy: true } as const;
const SUCCESS = { icon: CircleCheck, tone: 'success', closeLabel: 'Done' } as const;
const WARNING = { icon: TriangleAlert, tone: 'warning', closeLabel: 'Close' } as const;

export const RESTORE_MESSAGES: Record<RestoreStatus, RestoreMessage> = {
  reading: {
    ...BUSY,
    title: 'Checking the file…',
    message: 'You will see what it holds before anything changes.',
    closeLabel: 'Cancel',
  },
  restoring: {
    ...BUSY,
    title: 'Restoring…',
    message: 'Keep the app open. If this is interrupted, restore the same file again.',
    closeLabel: 'Hide',
  },
  restored: {
    ...SUCCESS,
    title: 'Backup restored',
    message: 'Its history is now on this device, and counts in your stats and review queues.',
  },
  unchanged: {
    ...SUCCESS,
    title: 'Already up to date',
    message: 'This backup holds nothing newer than what is on this device.',
  },
  partial: {
    ...WARNING,
    title: 'Only partly restored',
    message:
      "Part of this backup wasn't saved, because it would overwrite data from a newer version of the app. Keep the file, update Network Trainer and restore it again.",
  },
  unsaved: {
    ...WARNING,
    title: "Couldn't finish restoring",
    message:
      'You can see the restored history, but not all of it is saved on this device yet. Keep the backup file, free up some space and try again.',
    action: { label: 'Try again', name: 'retrySaving' },
  },
  writesBlocked: {
    ...WARNING,
    title: "Can't restore yet",
    message:
      "Part of your history couldn't be read, so nothing is being saved. First restart the app, or choose Go on at the top of the screen.",
  },
  tooLarge: describeRejection(
    'This file is too large',
    `A backup can be at most ${MAX_BACKUP_MEGABYTES} MB.`,
  ),
  unreadable: describeRejection(
    "Couldn't open this file",
    'If it is in cloud storage, download it first.',
  ),
  empty: describeRejection('This file is empty', 'It may not have finished copying.'),
  wrongEncoding: describeRejection(
    'This backup is in UTF-16',
    'Open it in your editor and save it as UTF-8.',
  ),
  truncated: describeRejection(
    'This backup is incomplete',
    'The file is cut short, or was broken by an edit. Try copying it again.',
  ),
  foreign: describeRejection("This isn't a backup", 'Choose a file that Network Trainer saved.'),
  newer: describeRejection(
    'This backup needs a newer app',
    'Update Network Trainer, then restore it.',
  ),
  invalidRecord: describeRejection(
    'This backup is damaged',
    'Part of it was altered after it was saved.',
  ),
};
