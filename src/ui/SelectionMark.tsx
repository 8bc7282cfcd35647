import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';

type Props = { shape: 'radio' | 'checkbox'; isChecked: boolean | 'mixed' };

/** Only the picture of a radio button or checkbox. Its row is the control. */
export function SelectionMark({ shape, isChecked }: Props) {
  const isFilled = isChecked !== false;
  return (
    <View style={styles.mark(shape, isFilled)}>
      {isFilled && shape === 'radio' && <View style={styles.dot} />}
      {isFilled && shape === 'checkbox' && (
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
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: shape === 'radio' ? 11 : 7,
    borderWidth: 1.5,
    borderColor: isFilled ? theme.colors.primary : theme.colors.controlBorder,
    backgroundColor: isFilled ? theme.colors.primary : theme.colors.transparent,
  }),
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: theme.colors.onPrimary },
}));
