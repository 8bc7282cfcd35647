import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { ButtonRow } from '../../ui/ButtonRow';
import { useLayout } from '../../ui/useLayout';

type Props = { onStartCheckpoint: () => void; onOpenReview: () => void };

export function QuickActions({ onStartCheckpoint, onOpenReview }: Props) {
  const { isNarrow } = useLayout();
  return (
    <ButtonRow
      isStacked={isNarrow}
      buttons={[
        { label: 'Start checkpoint', icon: Timer, onPress: onStartCheckpoint },
        { label: 'Review weak areas', icon: Target, onPress: onOpenReview },
      ].map((button) => ({ ...button, variant: 'secondary', isSmall: true }))}
    />
  );
}
