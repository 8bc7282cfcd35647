import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Spacing } from './theme/themes';
import { useTheme } from './UiProvider';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

type Props = { children: ReactNode; padding?: Spacing };

/** The dark gradient card. Its content uses the `hero…` colors. */
export function HeroCard({ children, padding = 20 }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.card(padding)}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFillObject}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (padding: number) => ({
    gap: 16,
    padding,
    borderRadius: theme.radii.hero,
    overflow: 'hidden',
    backgroundColor: theme.colors.heroEnd,
  }),
}));
