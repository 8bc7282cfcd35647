import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { formatCount } from '../../../domain/text/format';
import { Dialog } from '../../../ui/Dialog';

type Props = {
  deviceId: string;
  changeCount: number;
  onApply: () => void;
  onDiscard: () => void;
  onClose: () => void;
};

export function UnappliedChangesDialog({
  deviceId,
  changeCount,
  onApply,
  onDiscard,
  onClose,
}: Props) {
  return (
    <Dialog
      icon={SlidersHorizontal}
      title={`Apply ${formatCount(changeCount, 'change')}?`}
      message={`${deviceId} keeps its old settings until you apply the new ones.`}
      onClose={onClose}
      buttons={[
        { label: 'Apply', onPress: onApply },
        { label: 'Discard', variant: 'danger', onPress: onDiscard },
        { label: 'Keep editing', variant: 'plain', onPress: onClose },
      ]}
    />
  );
}
