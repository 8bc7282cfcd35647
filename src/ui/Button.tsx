import type { LucideIcon } from 'lucide-react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { AnimatedView } from './AnimatedView';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { DURATIONS_MS, SIZES } from './theme/themes';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySubtle', foreground: 'primary' },
  success: { background: 'successSubtle', foreground: 'success' },
  danger: { background: 'dangerSubtle', foreground: 'danger' },
  plain: { background: 'transparent', foreground: 'primary' },
  hero: { background: 'heroText', foreground: 'heroStart' },
  heroSecondary: { background: 'heroTrack', foreground: 'heroText' },
  disabled: { background: 'surfaceMuted', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

const PRESSED_SCALE = 0.97;
const FLEXIBLE_STYLE = { flex: 1 };

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** A smaller second line. */
  caption?: string;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Replaces `caption` while `isDisabled`. It is a hint, not part of the accessible name. */
  disabledReason?: string;
  /** Shares the width of its row equally. */
  isFlexible?: boolean;
};

export function Button({
  label,
  onPress,
  caption,
  variant = 'primary',
  icon,
  trailingIcon,
  isSmall = false,
  isDisabled = false,
  disabledReason,
  isFlexible = false,
}: ButtonProps) {
  const { background, foreground } = VARIANTS[isDisabled ? 'disabled' : variant];
  const hint = isDisabled ? disabledReason : undefined;
  const secondLine = hint ?? caption;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number) =>
    scale.set(withTiming(value, { duration: DURATIONS_MS.press }));

  return (
    <AnimatedView style={[isFlexible && FLEXIBLE_STYLE, scaleStyle]}>
      <Touchable
        aria-label={caption ? `${label}, ${caption}` : label}
        accessibilityHint={hint}
        disabled={isDisabled}
        onPress={onPress}
        onPressIn={() => animateScale(PRESSED_SCALE)}
        onPressOut={() => animateScale(1)}
        style={styles.button(background, isSmall, isFlexible)}
      >
        <Row gap={8} justify="center">
          {icon && <Icon icon={icon} color={foreground} size={18} />}
          <Text variant={isSmall ? 'control' : 'button'} color={foreground} align="center">
            {label}
          </Text>
          {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={18} />}
        </Row>
        {secondLine !== undefined && (
          <Text variant="badge" weight="medium" color={foreground} align="center">
            {secondLine}
          </Text>
        )}
      </Touchable>
    </AnimatedView>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (background: ColorName, isSmall: boolean, isFlexible: boolean) => ({
    flexGrow: isFlexible ? 1 : 0,
    justifyContent: 'center',
    minHeight: isSmall ? SIZES.touchTarget : SIZES.button,
    paddingHorizontal: isFlexible ? 6 : 16,
    paddingVertical: 6,
    borderRadius: isSmall ? 14 : theme.radii.button,
    backgroundColor: theme.colors[background],
  }),
}));
