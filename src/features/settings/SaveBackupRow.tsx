import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useActions, useStoreState } from '../../state/hooks';
import { Dialog } from '../../ui/Dialog';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Spinner';

const WARNINGS = {
  incomplete: {
    title: 'This backup will be incomplete',
    message:
      "Part of your history couldn't be read, so the backup will leave it out. Keep your earlier backups too.",
    actionLabel: 'Save anyway',
  },
  failed: {
    title: "Couldn't save the backup",
    message: 'Your history is unchanged. Freeing up space may help.',
    actionLabel: 'Try again',
  },
};

/** The share sheet does not report whether the user saved the file or canceled. */
const SHARED_MESSAGE = 'File created. It is saved only if you chose a place for it.';

export function SaveBackupRow() {
  const { shareBackup } = useActions();
  const isHistoryIncomplete = useStoreState((state) => state.isHistoryIncomplete);
  const [isBusy, setIsBusy] = useState(false);
  const [wasShared, setWasShared] = useState(false);
  const [warningKind, setWarningKind] = useState<keyof typeof WARNINGS | null>(null);
  const warning = warningKind && WARNINGS[warningKind];
  const closeDialog = () => setWarningKind(null);

  // An open dialog stays until sharing ends: iOS cannot present the sheet while a modal closes.
  async function saveBackup() {
    setIsBusy(true);
    const isShared = await shareBackup();
    setWasShared(isShared);
    setWarningKind(isShared ? null : 'failed');
    setIsBusy(false);
  }

  function handlePress() {
    if (isBusy) return;
    if (isHistoryIncomplete) setWarningKind('incomplete');
    else void saveBackup();
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Share} tone="teal" />}
        title="Save a backup"
        subtitle={wasShared ? SHARED_MESSAGE : undefined}
        trailing={isBusy ? <Spinner label="Preparing the backup" /> : undefined}
        onPress={handlePress}
      />
      {warning && (
        <Dialog
          icon={TriangleAlert}
          tone="warning"
          title={warning.title}
          message={warning.message}
          buttons={[
            {
              label: isBusy ? 'Preparing…' : warning.actionLabel,
              isDisabled: isBusy,
              onPress: saveBackup,
            },
            { label: 'Cancel', variant: 'plain', isDisabled: isBusy, onPress: closeDialog },
          ]}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
