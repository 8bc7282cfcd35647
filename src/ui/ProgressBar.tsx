import { scaleLinear } from 'd3-scale';
import { memo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import type { ColorName } from './theme/colors';
import { DURATIONS_MS } from './theme/themes';
import { useTheme } from './UiProvider';
import { useAnimatedNumber } from './useAnimatedNumber';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

/** A nonzero `percent` has a minimum length of 2%, so that it is visible. */
const scaleLengthPercent = scaleLinear([0, 100], [2, 100]).clamp(true);

type Props = { percent: number | null; color?: ColorName; height?: number };

/** Decorative: the value must also be shown as text. */
export const ProgressBar = memo(function ProgressBar({
  percent,
  color = 'primary',
  height = 6,
}: Props) {
  const { colors } = useTheme();
  const lengthPercent = useAnimatedNumber(
    percent ? scaleLengthPercent(percent) : 0,
    DURATIONS_MS.chart,
  );
  const animatedProps = useAnimatedProps(() => ({ width: `${lengthPercent.get()}%` }));
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Rect width="100%" height={height} rx={height / 2} fill={colors.surfaceMuted} />
      <AnimatedRect
        animatedProps={animatedProps}
        height={height}
        rx={height / 2}
        fill={colors[color]}
      />
    </Svg>
  );
});
