import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { SIZES } from './theme/themes';

type Props = {
  title: string;
  trailing?: ReactNode;
  footer?: ReactNode;
  /** The offset in `children` that is scrolled to the middle of the sheet on layout. */
  centeredOffset?: number;
  onClose: () => void;
  children: ReactNode;
};

export function useSheetContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - left - right;
  return Math.min(safeWidth, SIZES.readingWidth) - 2 * SIZES.screenMargin;
}

/** A bottom sheet, shown inside an `Overlay`. */
export function SheetPanel({ title, trailing, footer, centeredOffset, onClose, children }: Props) {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToCenter({ nativeEvent }: LayoutChangeEvent) {
    if (centeredOffset === undefined) return;
    const y = Math.max(centeredOffset - nativeEvent.layout.height / 2, 0);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <View style={styles.panel}>
      <View style={styles.section(false)}>
        <Row gap={8}>
          <Text role="heading" variant="heading" isFlexible>
            {title}
          </Text>
          {trailing}
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
      </View>
      <ScrollView ref={scrollRef} tabIndex={0} onLayout={scrollToCenter}>
        <View style={styles.section(!footer)}>{children}</View>
      </ScrollView>
      {footer && <View style={styles.section(true)}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  panel: {
    width: '100%',
    maxWidth: SIZES.readingWidth,
    maxHeight: '94%',
    marginTop: 'auto',
    gap: 12,
    paddingTop: 16,
    borderTopLeftRadius: theme.radii.hero,
    borderTopRightRadius: theme.radii.hero,
    backgroundColor: theme.colors.surface,
  },
  section: (isLast: boolean) => ({
    gap: 12,
    paddingHorizontal: SIZES.screenMargin,
    paddingBottom: isLast ? Math.max(runtime.insets.bottom, 16) : 0,
  }),
}));
