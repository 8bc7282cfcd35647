import { Circle, Path, Rect } from 'react-native-svg';
import { createRange } from '../../../domain/collections/arrays';

/** The colors of the physical parts, which are the same in both themes. */
export const MATERIAL_COLORS = {
  outline: '#1B2036',
  black: '#2B3048',
  rubber: '#555C73',
  white: '#FBFBF8',
  clearPlastic: '#D5E3F0',
  metal: '#CBD0DB',
  darkMetal: '#99A1B3',
  gold: '#EDBB45',
  copper: '#DB8148',
  blue: '#3B7BEA',
  lightBlue: '#86B1F7',
  aqua: '#47CBCB',
  yellow: '#F6D23F',
  orange: '#F28A2E',
  green: '#2FA866',
  red: '#E04B4B',
  brown: '#93603B',
};

export type Material = keyof typeof MATERIAL_COLORS;

/** In every shape, `y` is the offset of its center from the connector's axis. */
type Extent = { x: number; y?: number; width: number; height: number };

type BoxProps = Omit<Extent, 'x'> & { x?: number; material: Material; radius?: number };

/** `x` is the left edge. Without it, the box is centered on the origin. */
export function Box({ width, height, x = -width / 2, y = 0, material, radius = 2 }: BoxProps) {
  return (
    <Rect
      x={x}
      y={y - height / 2}
      width={width}
      height={height}
      rx={radius}
      fill={MATERIAL_COLORS[material]}
    />
  );
}

type DiscProps = { x?: number; y?: number; radius: number; material: Material };

export function Disc({ x = 0, y = 0, radius, material }: DiscProps) {
  return <Circle cx={x} cy={y} r={radius} fill={MATERIAL_COLORS[material]} />;
}

export function Contour({ path, material }: { path: string; material: Material }) {
  return <Path d={path} fill={MATERIAL_COLORS[material]} />;
}

/** `count` evenly spaced lines across the axis. */
export function Grooves({ x, y = 0, width, height, count }: Extent & { count: number }) {
  const lines = createRange(count).map(
    (index) => `M${x + (index * width) / (count - 1)} ${y - height / 2}v${height}`,
  );
  return <Path d={lines.join('')} strokeOpacity={0.45} />;
}

const BOOT_START_X = 30;

type CableProps = {
  y?: number;
  diameter: number;
  jacket: Material;
  boot: Material;
  bootEndX: number;
  bootHeight: number;
};

/** A cable from the left edge, and its tapered strain-relief boot. */
export function BootedCable({ y = 0, diameter, jacket, boot, bootEndX, bootHeight }: CableProps) {
  const startHeight = diameter + 3;
  return (
    <>
      <Box x={0} y={y} width={bootEndX} height={diameter} material={jacket} />
      <Contour
        path={`M${BOOT_START_X} ${y + startHeight / 2}v${-startHeight}L${bootEndX} ${y - bootHeight / 2}v${bootHeight}Z`}
        material={boot}
      />
      <Grooves
        x={BOOT_START_X + 9}
        y={y}
        width={bootEndX - BOOT_START_X - 20}
        height={startHeight}
        count={5}
      />
    </>
  );
}
