import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { ScreenFooter } from './ScreenFooter';
import { Stack } from './Stack';
import { SIZES } from './theme/themes';
import { useLayout } from './useLayout';
import { useScrollDivider } from './useScrollDivider';

const FILL_STYLE = { flex: 1 };
const SCROLL_THROTTLE_MS = 16;
const CENTERED_COLUMN = {
  width: '100%',
  alignSelf: 'center',
  paddingHorizontal: SIZES.screenMargin,
} as const;
const HEADER_BOX = { ...CENTERED_COLUMN, paddingVertical: 8 };
const CONTENT_BOX = {
  ...CENTERED_COLUMN,
  gap: SIZES.cardGap,
  paddingTop: 4,
  paddingBottom: SIZES.cardGap,
};

type Props = {
  header?: ReactNode;
  /** Holds the primary action. */
  footer?: ReactNode;
  /** For a footer taller than a row of buttons: on a phone in landscape it is beside the content. */
  hasTallFooter?: boolean;
  children: ReactNode;
  /** `scroll` scrolls the content; `fixed` only pads it; `list` leaves both to a `List`. */
  layout?: 'scroll' | 'fixed' | 'list';
  /** Allows two columns. By default the content stops at the reading width. */
  isWide?: boolean;
  /** For screens that show the system keyboard. */
  avoidsKeyboard?: boolean;
  /** A new key remounts scrolling content at its top. The header and footer stay mounted. */
  contentKey?: string | number;
  scrollRef?: Ref<ScrollView>;
};

function ScrollContent({ scrollRef, children }: Pick<Props, 'scrollRef' | 'children'>) {
  const { divider, onScroll } = useScrollDivider();
  return (
    <>
      {divider}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    </>
  );
}

/** Owns the safe areas, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  hasTallFooter = false,
  children,
  layout = 'scroll',
  isWide = false,
  avoidsKeyboard = false,
  contentKey,
  scrollRef,
}: Props) {
  const insets = useSafeAreaInsets();
  const { isLandscapePhone } = useLayout();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const landscapeVariant = hasTallFooter ? 'side' : 'slim';
  const footerVariant = isLandscapePhone ? landscapeVariant : 'regular';
  const hasBottomFooter = Boolean(footer) && footerVariant !== 'side';
  const maxWidth = (isWide ? SIZES.wideWidth : SIZES.readingWidth) + 2 * SIZES.screenMargin;

  const screen = (
    <View style={styles.screen(insets, footerVariant === 'side')}>
      <Stack gap={0} isFlexible box={{ paddingBottom: hasBottomFooter ? 0 : bottomInset }}>
        {header && <Stack box={{ ...HEADER_BOX, maxWidth }}>{header}</Stack>}
        {layout === 'scroll' && (
          <ScrollContent key={contentKey} scrollRef={scrollRef}>
            <Stack box={{ ...CONTENT_BOX, maxWidth, flexGrow: 1 }}>{children}</Stack>
          </ScrollContent>
        )}
        {layout === 'fixed' && (
          <Stack isFlexible box={{ ...CONTENT_BOX, maxWidth }}>
            {children}
          </Stack>
        )}
        {layout === 'list' && children}
      </Stack>
      {footer && (
        <ScreenFooter variant={footerVariant} bottomInset={bottomInset}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
  if (!avoidsKeyboard) return screen;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={FILL_STYLE}
    >
      {screen}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (insets: EdgeInsets, isHorizontal: boolean) => ({
    flex: 1,
    flexDirection: isHorizontal ? 'row' : 'column',
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: theme.colors.background,
  }),
  scrollContent: { flexGrow: 1 },
}));
