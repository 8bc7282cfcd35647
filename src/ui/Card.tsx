import type { ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Surface } from './Surface';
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
  children,
  ...viewProps
}: Props) {
  const background = tone && (`${tone}Subtle` as const);
  const surfaceProps = {
    gap,
    background: background ?? 'surface',
    border: outlineTone ?? background ?? 'border',
    radius: 'card',
  } as const;
  const box = { paddingVertical, paddingHorizontal, borderWidth: SIZES.cardBorder };
  return onPress ? (
    <Touchable onPress={onPress} style={styles.target(isFlexible)} {...viewProps}>
      <Surface {...surfaceProps} box={{ ...box, flexGrow: 1 }}>
        {children}
      </Surface>
    </Touchable>
  ) : (
    <Surface {...surfaceProps} box={box} isFlexible={isFlexible} {...viewProps}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: (isFlexible?: boolean) => ({
    flex: isFlexible ? 1 : undefined,
    borderRadius: theme.radii.card,
  }),
}));
