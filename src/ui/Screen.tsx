import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { ScreenFooter } from './ScreenFooter';
import { SIZES } from './theme/themes';
import { useLayout } from './useLayout';
import { useScrollDivider } from './useScrollDivider';

const FILL_STYLE = { flex: 1 };
const SCROLL_THROTTLE_MS = 16;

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
      <View style={styles.main(hasBottomFooter ? 0 : bottomInset)}>
        {header && <View style={styles.header(maxWidth)}>{header}</View>}
        {layout === 'scroll' && (
          <ScrollContent key={contentKey} scrollRef={scrollRef}>
            <View style={styles.content(maxWidth, false)}>{children}</View>
          </ScrollContent>
        )}
        {layout === 'fixed' && <View style={styles.content(maxWidth, true)}>{children}</View>}
        {layout === 'list' && children}
      </View>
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

const CENTERED_COLUMN = {
  width: '100%',
  alignSelf: 'center',
  paddingHorizontal: SIZES.screenMargin,
} as const;

const styles = StyleSheet.create((theme) => ({
  screen: (insets: EdgeInsets, isHorizontal: boolean) => ({
    flex: 1,
    flexDirection: isHorizontal ? 'row' : 'column',
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: theme.colors.background,
  }),
  main: (paddingBottom: number) => ({ flex: 1, paddingBottom }),
  header: (maxWidth: number) => ({ ...CENTERED_COLUMN, maxWidth, gap: 12, paddingVertical: 8 }),
  scrollContent: { flexGrow: 1 },
  content: (maxWidth: number, isFixed: boolean) => ({
    ...CENTERED_COLUMN,
    ...(isFixed ? { flex: 1 } : { flexGrow: 1 }),
    maxWidth,
    gap: SIZES.cardGap,
    paddingTop: 4,
    paddingBottom: SIZES.cardGap,
  }),
}));
