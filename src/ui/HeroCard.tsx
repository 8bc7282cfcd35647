import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Surface } from './Surface';
import type { Spacing } from './theme/themes';
import { useTheme } from './UiProvider';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

type Props = { children: ReactNode; padding?: Spacing };

/** The dark gradient card. Its content uses the `hero…` colors. */
export function HeroCard({ children, padding = 20 }: Props) {
  const { colors } = useTheme();
  return (
    <Surface gap={16} background="heroEnd" radius="hero" box={{ padding, overflow: 'hidden' }}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Surface>
  );
}
