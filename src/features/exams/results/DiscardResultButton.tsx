import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Dialog } from '../../../ui/Dialog';
import { IconButton } from '../../../ui/IconButton';

export function DiscardResultButton({ onDiscard }: { onDiscard: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <IconButton icon={Trash} label="Discard this result" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          icon={Trash}
          tone="danger"
          title="Discard this result?"
          message="Its score and answers will leave your statistics and review queues for good."
          buttons={[
            { label: 'Discard result', variant: 'danger', onPress: onDiscard },
            { label: 'Cancel', variant: 'plain', onPress: closeDialog },
          ]}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
