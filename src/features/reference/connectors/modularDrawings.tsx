import { G, Path } from 'react-native-svg';
import { Box, Contour, MATERIAL_COLORS, type Material } from './shapes';

const CONTACT_PITCH = 6.5;
const WALL_WIDTH = 4;

type ModularPlug = {
  positionCount: number;
  jacket: Material;
  /** In pin order. */
  wires: { color: Material; isStriped?: boolean }[];
};

/** Wired as T568B. */
export const RJ45_PLUG: ModularPlug = {
  positionCount: 8,
  jacket: 'blue',
  wires: [
    { color: 'orange', isStriped: true },
    { color: 'orange' },
    { color: 'green', isStriped: true },
    { color: 'blue' },
    { color: 'blue', isStriped: true },
    { color: 'green' },
    { color: 'brown', isStriped: true },
    { color: 'brown' },
  ],
};

export const RJ11_PLUG: ModularPlug = {
  positionCount: 6,
  jacket: 'darkMetal',
  wires: [{ color: 'black' }, { color: 'red' }, { color: 'green' }, { color: 'yellow' }],
};

function getBodyWidth(positionCount: number): number {
  return positionCount * CONTACT_PITCH + 2 * WALL_WIDTH;
}

function getContactOffset(index: number, contactCount: number): number {
  return CONTACT_PITCH * (index - (contactCount - 1) / 2);
}

/** The contact side, with the first wire at the top. */
export function ModularSide({ positionCount, jacket, wires }: ModularPlug) {
  const bodyWidth = getBodyWidth(positionCount);
  const bodyLength = 1.6 * bodyWidth;
  const bodyX = 198 - bodyLength;
  const wireX = bodyX + 26;
  return (
    <>
      <Box x={bodyX} width={bodyLength} height={bodyWidth} material="clearPlastic" radius={4} />
      {wires.map(({ color, isStriped }, index) => {
        const y = getContactOffset(index, wires.length);
        const path = `M${wireX - 6} ${y / 2}C${wireX + 4} ${y / 2} ${wireX} ${y} ${wireX + 12} ${y}H180`;
        return (
          <G key={index}>
            <Path d={path} stroke={MATERIAL_COLORS.white} strokeWidth={4.5} />
            <Path
              d={path}
              stroke={MATERIAL_COLORS[color]}
              strokeWidth={4.5}
              strokeDasharray={isStriped ? '3 5' : undefined}
            />
            <Box x={177} y={y} width={19} height={4} material="gold" radius={1} />
          </G>
        );
      })}
      <Box x={0} width={wireX - 4} height={wires.length * 3 + 8} material={jacket} />
      <Box x={bodyX + 6} width={9} height={bodyWidth - 12} material="clearPlastic" />
    </>
  );
}

export function ModularFace({ positionCount, wires }: ModularPlug) {
  return (
    <>
      <Contour path="M-15 14V22H-8V30H8V22H15V14Z" material="clearPlastic" />
      <Box
        y={-5}
        width={getBodyWidth(positionCount)}
        height={40}
        material="clearPlastic"
        radius={3}
      />
      {wires.map((_, index) => (
        <Box
          key={index}
          x={getContactOffset(index, wires.length) - 2}
          y={-17}
          width={4}
          height={16}
          material="gold"
          radius={1}
        />
      ))}
    </>
  );
}
