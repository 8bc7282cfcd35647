import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { DestructiveDialog } from '../../../ui/DestructiveDialog';
import { IconButton } from '../../../ui/IconButton';

export function DiscardResultButton({ onDiscard }: { onDiscard: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label="Discard this result" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <DestructiveDialog
          icon={Trash}
          title="Discard this result?"
          message="Its score and answers will leave your statistics and review queues for good."
          confirmLabel="Discard result"
          onConfirm={onDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
