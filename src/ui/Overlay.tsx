import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { useIsHidden } from './Hideable';
import { ColumnWidthContext } from './useLayout';

type Props = { label: string; onClose: () => void; children: ReactNode };

/**
 * Dims the screen behind a `DialogPanel` or `SheetPanel`. iOS cannot present a modal while another
 * closes, so a screen that goes from one panel to the next keeps one `Overlay` mounted.
 */
export function Overlay({ label, onClose, children }: Props) {
  const isMotionReduced = useReducedMotion();
  if (useIsHidden()) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <ColumnWidthContext value={null}>{children}</ColumnWidthContext>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    paddingTop: runtime.insets.top + 12,
    paddingLeft: runtime.insets.left,
    paddingRight: runtime.insets.right,
    backgroundColor: theme.colors.scrim,
  },
  backdrop: { ...StyleSheet.absoluteFillObject },
}));
