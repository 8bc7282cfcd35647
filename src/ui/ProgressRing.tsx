import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';
import { Stack } from './Stack';
import type { ColorName } from './theme/colors';
import { DURATIONS_MS } from './theme/themes';
import { useTheme } from './UiProvider';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useLayout } from './useLayout';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const MAX_SCALE = 1.3;

type Props = {
  percent: number;
  /** The diameter at the default text size. The ring grows with the text inside it. */
  diameter: number;
  strokeWidth: number;
  color: ColorName;
  trackColor?: ColorName;
  /** Draws a tick across the ring. */
  targetPercent?: number;
  children: ReactNode;
};

export function ProgressRing({
  percent,
  diameter,
  strokeWidth,
  color,
  trackColor = 'surfaceMuted',
  targetPercent,
  children,
}: Props) {
  const { colors } = useTheme();
  const size = diameter * Math.min(Math.max(useLayout().totalTextScale, 1), MAX_SCALE);
  const center = size / 2;
  const radius = center - strokeWidth / 2 - 1;
  const circumference = 2 * Math.PI * radius;
  const fraction = useAnimatedNumber(percent / 100, DURATIONS_MS.chart, 0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View>
      <Svg aria-hidden width={size} height={size}>
        <Circle {...circle} stroke={colors[trackColor]} />
        <AnimatedCircle
          {...circle}
          animatedProps={animatedProps}
          stroke={colors[color]}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
          transform={`rotate(-90 ${center} ${center})`}
        />
        {targetPercent !== undefined && (
          <Line
            x1={center}
            x2={center}
            y1={0}
            y2={strokeWidth + 4}
            stroke={colors.heroText}
            strokeWidth={2}
            transform={`rotate(${targetPercent * 3.6} ${center} ${center})`}
          />
        )}
      </Svg>
      <Stack gap={0} align="center" justify="center" box={{ position: 'absolute', inset: 0 }}>
        {children}
      </Stack>
    </View>
  );
}
