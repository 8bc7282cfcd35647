import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from './theme/colors';
import { useTheme } from './UiProvider';

const NODES = [
  [10, 18],
  [76, 6],
  [140, 34],
  [98, 72],
  [38, 82],
  [152, 108],
] as const;
const LINK_PATH = 'M10 18L76 6L140 34L152 108L98 72L38 82ZM76 6L98 72L140 34';

/** The app's motif, a small graph of linked nodes. It is 162 by 114. */
export function NodeGraph({ color, opacity }: { color: ColorName; opacity: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={162} height={114} opacity={opacity}>
      <Path d={LINK_PATH} stroke={colors[color]} strokeWidth={1} fill="none" />
      {NODES.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={4.5} fill={colors[color]} />
      ))}
    </Svg>
  );
}
