import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ButtonProps } from '../../ui/Button';
import { DialogPanel } from '../../ui/Dialog';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Overlay } from '../../ui/Overlay';
import { Spinner } from '../../ui/Spinner';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { BackupPreviewPanel } from './BackupPreviewPanel';
import { RESTORE_MESSAGES } from './restoreMessages';
import { useRestoreFlow, type RestoreStatus } from './useRestoreFlow';

const TITLE = 'Restore from a backup';

type StatusPanelProps = { status: RestoreStatus; flow: ReturnType<typeof useRestoreFlow> };

function StatusPanel({ status, flow }: StatusPanelProps) {
  const { action, closeLabel, isBusy, ...content } = RESTORE_MESSAGES[status];
  useAnnouncement(content.title);

  const buttons: ButtonProps[] = [
    ...(action ? [{ label: action.label, onPress: flow[action.name] }] : []),
    {
      label: closeLabel,
      variant: action || isBusy ? 'plain' : 'primary',
      onPress: flow.closeDialog,
    },
  ];
  return (
    <DialogPanel {...content} buttons={buttons}>
      {isBusy && <Spinner label={content.title} size="large" />}
    </DialogPanel>
  );
}

export function RestoreBackupRow() {
  const flow = useRestoreFlow();
  const { step, chooseFile, confirmRestore, closeDialog } = flow;
  return (
    <>
      <ListRow
        leading={<IconTile icon={FolderOpen} tone="teal" />}
        title={TITLE}
        onPress={chooseFile}
      />
      {step && (
        <Overlay label={TITLE} onClose={closeDialog}>
          {step.status === 'valid' ? (
            <BackupPreviewPanel
              backup={step.backup}
              onConfirm={() => confirmRestore(step.backup)}
              onCancel={closeDialog}
            />
          ) : (
            <StatusPanel status={step.status} flow={flow} />
          )}
        </Overlay>
      )}
    </>
  );
}
