import type { LucideIcon } from 'lucide-react-native';
import { DialogPanel } from './Dialog';
import { Overlay } from './Overlay';

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** The content of a `DestructiveDialog`, for an `Overlay` that shows several panels in turn. */
export function DestructivePanel({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  ...content
}: Props) {
  return (
    <DialogPanel
      {...content}
      tone="danger"
      buttons={[
        { label: confirmLabel, variant: 'danger', onPress: onConfirm },
        { label: cancelLabel, variant: 'plain', onPress: onCancel },
      ]}
    />
  );
}

/** Confirms an action that cannot be undone. Open for as long as it is mounted. */
export function DestructiveDialog(props: Props) {
  return (
    <Overlay label={props.title} onClose={props.onCancel}>
      <DestructivePanel {...props} />
    </Overlay>
  );
}
