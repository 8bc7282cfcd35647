import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { DestructiveDialog } from '../../ui/DestructiveDialog';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Stack';

type Props = { isEdited: boolean; onReset: () => void; onSubmit: () => void };

export function TicketActions({ isEdited, onReset, onSubmit }: Props) {
  const [dialog, setDialog] = useState<'reset' | 'submitUnedited' | null>(null);
  const closeDialog = () => setDialog(null);

  function resetNetwork() {
    closeDialog();
    onReset();
  }

  return (
    <Row gap={8}>
      {isEdited && (
        <Button
          label="Reset"
          icon={RotateCcw}
          variant="secondary"
          onPress={() => setDialog('reset')}
        />
      )}
      <Button
        label="Submit fix"
        variant={isEdited ? 'primary' : 'secondary'}
        isFlexible
        onPress={isEdited ? onSubmit : () => setDialog('submitUnedited')}
      />
      {dialog === 'reset' && (
        <DestructiveDialog
          icon={RotateCcw}
          title="Reset the network?"
          message="Every device goes back to the way you found it."
          confirmLabel="Reset network"
          cancelLabel="Keep working"
          onConfirm={resetNetwork}
          onCancel={closeDialog}
        />
      )}
      {dialog === 'submitUnedited' && (
        <Dialog
          icon={TicketIcon}
          title="Nothing has changed yet"
          message="If you submit now, the ticket counts as not fixed and you see the cause."
          onClose={closeDialog}
          buttons={[
            { label: 'Show the cause', variant: 'secondary', onPress: onSubmit },
            { label: 'Keep working', variant: 'plain', onPress: closeDialog },
          ]}
        />
      )}
    </Row>
  );
}
