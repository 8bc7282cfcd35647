import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { useLayout } from './useLayout';

const DIAMETER = 24;

const VARIANT_COLORS = {
  neutral: { text: 'textSecondary', background: 'surfaceMuted' },
  tinted: { text: 'primary', background: 'primarySubtle' },
  selected: { text: 'onPrimary', background: 'primary' },
} as const;

type Props = { number: number; variant?: keyof typeof VARIANT_COLORS };

/** A numbered circle that scales with the text. */
export function StepNumber({ number, variant = 'neutral' }: Props) {
  const { totalTextScale } = useLayout();
  const { text, background } = VARIANT_COLORS[variant];
  return (
    <View style={styles.circle(DIAMETER * totalTextScale, background)}>
      <Text variant="badge" color={text} isTabular>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (diameter: number, background: ColorName) => ({
    width: diameter,
    height: diameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[background],
  }),
}));
