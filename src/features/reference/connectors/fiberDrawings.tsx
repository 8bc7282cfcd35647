import { G } from 'react-native-svg';
import { createRange } from '../../../domain/collections/arrays';
import { BootedCable, Box, Contour, Disc, Grooves } from './shapes';

const MPO_FIBER_COUNT = 12;

export function LcSide() {
  return (
    <G transform="translate(0 8)">
      <BootedCable diameter={7} jacket="yellow" boot="white" bootEndX={88} bootHeight={20} />
      <Box x={176} width={18} height={6} material="white" />
      <Contour path="M174 -11L128 -31H118V-26H127L158 -11Z" material="lightBlue" />
      <Box x={116} width={64} height={22} material="blue" />
      <Contour path="M94 -13Q100 -36 126 -38V-33Q106 -31 102 -13Z" material="blue" />
      <Box x={88} width={34} height={27} material="blue" radius={3} />
      <Box x={140} width={26} height={7} material="lightBlue" />
    </G>
  );
}

export function LcFace() {
  return (
    <G transform="translate(0 8)">
      <Box width={64} height={30} material="lightBlue" radius={4} />
      {[-16, 16].map((x) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Box y={-19} width={11} height={18} material="lightBlue" />
          <Box width={23} height={23} material="blue" />
          <Disc radius={7.5} material="black" />
          <Disc radius={4} material="white" />
          <Disc radius={0.4} material="black" />
        </G>
      ))}
    </G>
  );
}

export function ScSide() {
  return (
    <>
      <BootedCable diameter={9} jacket="yellow" boot="blue" bootEndX={90} bootHeight={26} />
      <Box x={180} width={18} height={12} material="white" radius={3} />
      <Box x={170} width={16} height={28} material="white" />
      <Box x={146} y={-20} width={22} height={8} material="lightBlue" />
      <Box x={90} width={90} height={38} material="blue" radius={3} />
      <Box x={90} width={38} height={42} material="blue" radius={3} />
      <Grooves x={97} width={24} height={34} count={5} />
      <Box x={144} width={24} height={16} material="white" />
    </>
  );
}

export function ScFace() {
  return (
    <>
      <Box y={-24} width={13} height={10} material="lightBlue" />
      <Box width={52} height={46} material="blue" radius={4} />
      <Box width={38} height={33} material="white" radius={4} />
      <Disc radius={13} material="black" />
      <Disc radius={7.5} material="white" />
      <Disc radius={0.4} material="black" />
    </>
  );
}

export function StSide() {
  return (
    <>
      <BootedCable diameter={9} jacket="orange" boot="rubber" bootEndX={90} bootHeight={22} />
      <Box x={162} width={36} height={12} material="white" radius={3} />
      <Box x={90} width={78} height={22} material="darkMetal" />
      <Box x={116} width={46} height={36} material="metal" />
      <Box x={100} width={24} height={42} material="metal" radius={3} />
      <Grooves x={104} width={16} height={42} count={5} />
      <Contour path="M162 -11H150L138 1H133a4 4 0 0 0 0 8H141L153 -3H162Z" material="black" />
    </>
  );
}

export function StFace() {
  return (
    <>
      <Disc radius={27} material="darkMetal" />
      <Disc radius={23} material="metal" />
      <Box width={50} height={8} material="black" />
      <Disc radius={18} material="black" />
      <Box y={-14} width={6} height={7} material="metal" radius={1} />
      <Disc radius={13} material="metal" />
      <Disc radius={7.5} material="white" />
      <Disc radius={0.4} material="black" />
    </>
  );
}

export function MpoSide() {
  return (
    <>
      <BootedCable diameter={11} jacket="aqua" boot="rubber" bootEndX={88} bootHeight={36} />
      {[-12, 12].map((y) => (
        <Box key={y} x={184} y={y} width={14} height={4} material="metal" />
      ))}
      <Box x={170} width={18} height={35} material="darkMetal" />
      <Box x={88} width={88} height={46} material="aqua" radius={4} />
      <Box x={98} width={46} height={56} material="aqua" radius={6} />
      <Grooves x={107} width={28} height={44} count={5} />
      <Box x={150} width={26} height={12} material="white" />
    </>
  );
}

export function MpoFace() {
  return (
    <>
      <Box y={-21} width={18} height={10} material="white" />
      <Box width={78} height={40} material="aqua" radius={11} />
      <Box width={66} height={22} material="black" radius={3} />
      {[-28, 28].map((x) => (
        <Disc key={x} x={x} radius={3.6} material="metal" />
      ))}
      {createRange(MPO_FIBER_COUNT).map((index) => (
        <Disc
          key={index}
          x={3.9 * (index - (MPO_FIBER_COUNT - 1) / 2)}
          radius={1.8}
          material="white"
        />
      ))}
    </>
  );
}
