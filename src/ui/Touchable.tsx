import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useHaptics, usePressGuard } from './UiProvider';

const PRESSED_STYLE = { opacity: 0.65 };

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  /**
   * Marks a control that selects or types. It gives a haptic tick and accepts rapid presses,
   * whereas an action ignores a double press.
   */
  isSelection?: boolean;
  style?: ViewStyle;
  children?: ReactNode;
};

/** The base of everything that can be pressed. */
export function Touchable({ onPress, isSelection, style, ...pressableProps }: TouchableProps) {
  const pressGuard = usePressGuard();
  const playHaptic = useHaptics();

  function handlePress() {
    if (isSelection) {
      pressGuard.releaseLock();
      playHaptic('selection');
      onPress();
    } else if (pressGuard.tryAcquireLock()) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => (pressed ? [style, PRESSED_STYLE] : style)}
      {...pressableProps}
    />
  );
}
