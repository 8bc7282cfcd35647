import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from './theme/colors';
import { SIZES, type Spacing } from './theme/themes';
import { Touchable } from './Touchable';

type Appearance = {
  gap?: Spacing;
  paddingVertical?: Spacing;
  paddingHorizontal?: Spacing;
  /** Tints the card. */
  tone?: Tone;
  /** Colors the border. */
  outlineTone?: Tone;
  isFlexible?: boolean;
};

type Props = Pick<ViewProps, 'children' | 'aria-label' | 'accessible' | 'onLayout' | 'role'> &
  Appearance & { onPress?: () => void };

export function Card({
  gap = 12,
  paddingVertical = 16,
  paddingHorizontal = 16,
  tone,
  outlineTone,
  isFlexible,
  onPress,
  ...viewProps
}: Props) {
  const appearance = { gap, paddingVertical, paddingHorizontal, tone, outlineTone, isFlexible };
  return onPress ? (
    <Touchable onPress={onPress} style={styles.card(appearance)} {...viewProps} />
  ) : (
    <View style={styles.card(appearance)} {...viewProps} />
  );
}

const styles = StyleSheet.create((theme) => ({
  card: ({ tone, outlineTone, isFlexible, ...spacing }: Appearance) => ({
    ...spacing,
    flex: isFlexible ? 1 : undefined,
    borderRadius: theme.radii.card,
    borderWidth: SIZES.cardBorder,
    borderColor: theme.colors[outlineTone ?? (tone ? (`${tone}Subtle` as const) : 'border')],
    backgroundColor: theme.colors[tone ? (`${tone}Subtle` as const) : 'surface'],
  }),
}));
