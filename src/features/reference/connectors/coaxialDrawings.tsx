import { BootedCable, Box, Contour, Disc, Grooves } from './shapes';

export function FTypeSide() {
  return (
    <>
      <Box x={0} width={90} height={24} material="rubber" />
      <Box x={170} width={28} height={4} material="copper" />
      <Box x={134} width={16} height={26} material="darkMetal" />
      <Box x={78} width={62} height={34} material="metal" radius={4} />
      <Grooves x={88} width={14} height={34} count={3} />
      <Box x={170} width={11} height={36} material="metal" />
      <Box x={145} width={30} height={48} material="darkMetal" radius={4} />
      <Box x={145} width={30} height={24} material="metal" radius={4} />
    </>
  );
}

export function FTypeFace() {
  return (
    <>
      <Contour path="M0 -32L28 -16V16L0 32L-28 16V-16Z" material="metal" />
      {[23, 20, 17].map((radius) => (
        <Disc key={radius} radius={radius} material="darkMetal" />
      ))}
      <Disc radius={12} material="white" />
      <Disc radius={2.8} material="copper" />
    </>
  );
}

export function BncSide() {
  return (
    <>
      <BootedCable diameter={19} jacket="rubber" boot="rubber" bootEndX={92} bootHeight={28} />
      <Box x={92} width={36} height={26} material="metal" />
      <Box x={118} width={80} height={33} material="darkMetal" />
      <Box x={146} width={48} height={44} material="metal" />
      <Box x={124} width={27} height={52} material="metal" radius={3} />
      <Grooves x={128} width={19} height={52} count={6} />
      <Contour path="M194 -14H180L167 2H162a4.5 4.5 0 0 0 0 9H171L184 -5H194Z" material="black" />
      <Box x={189} width={6} height={48} material="metal" />
    </>
  );
}

export function BncFace() {
  return (
    <>
      <Disc radius={31} material="darkMetal" />
      <Disc radius={27} material="metal" />
      <Box width={54} height={10} material="black" />
      <Disc radius={21} material="black" />
      <Disc radius={16} material="metal" />
      <Disc radius={12.5} material="white" />
      <Disc radius={3.5} material="gold" />
    </>
  );
}
