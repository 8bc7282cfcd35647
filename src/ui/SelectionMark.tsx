import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { Icon } from './Icon';
import { getSquareBox, Surface } from './Surface';

export const MARK_BOX = { ...getSquareBox(22), borderWidth: 1.5 };

type Props = { shape: 'radio' | 'checkbox'; isChecked: boolean | 'mixed' };

/** The indicator of a radio button or checkbox. The parent row has the role and handles presses. */
export function SelectionMark({ shape, isChecked }: Props) {
  const isFilled = isChecked !== false;
  if (isFilled && shape === 'radio') {
    return (
      <Surface
        background="onPrimary"
        border="primary"
        radius="pill"
        box={{ ...MARK_BOX, borderWidth: 7 }}
      />
    );
  }
  return (
    <Surface
      background={isFilled ? 'primary' : undefined}
      border={isFilled ? 'primary' : 'controlBorder'}
      radius={shape === 'radio' ? 'pill' : 7}
      box={MARK_BOX}
    >
      {isFilled && (
        <Icon
          icon={isChecked === 'mixed' ? Minus : Check}
          color="onPrimary"
          size={14}
          strokeWidth={3}
        />
      )}
    </Surface>
  );
}
