import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';

const MARK_SIZE = 22;

type Props = { shape: 'radio' | 'checkbox'; isChecked: boolean | 'mixed' };

/** The indicator of a radio button or checkbox. The parent row has the role and handles presses. */
export function SelectionMark({ shape, isChecked }: Props) {
  const isFilled = isChecked !== false;
  if (isFilled && shape === 'radio') return <View style={styles.checkedRadio} />;
  return (
    <View style={styles.mark(shape, isFilled)}>
      {isFilled && (
        <Icon
          icon={isChecked === 'mixed' ? Minus : Check}
          color="onPrimary"
          size={14}
          strokeWidth={3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: (shape: Props['shape'], isFilled: boolean) => ({
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: shape === 'radio' ? MARK_SIZE / 2 : 7,
    borderWidth: 1.5,
    borderColor: isFilled ? theme.colors.primary : theme.colors.controlBorder,
    backgroundColor: isFilled ? theme.colors.primary : theme.colors.transparent,
  }),
  checkedRadio: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    borderWidth: 7,
    borderColor: theme.colors.primary,
    backgroundColor: theme.colors.onPrimary,
  },
}));
