import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ButtonProps } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

type Props = {
  index: number;
  itemCount: number;
  /** Replaces Next on the last item. */
  finishButton: ButtonProps;
  onChangeIndex: (index: number) => void;
};

export function PrevNextButtons({ index, itemCount, finishButton, onChangeIndex }: Props) {
  return (
    <ButtonRow
      buttons={[
        {
          label: 'Prev',
          icon: ChevronLeft,
          variant: 'secondary',
          isDisabled: index === 0,
          onPress: () => onChangeIndex(index - 1),
        },
        index === itemCount - 1
          ? finishButton
          : { label: 'Next', trailingIcon: ChevronRight, onPress: () => onChangeIndex(index + 1) },
      ]}
    />
  );
}
