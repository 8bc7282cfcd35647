import ipaddr from 'ipaddr.js';
import { createRange } from '../collections/arrays';
import { drawElement, drawInteger, type Random } from '../random/random';
import {
  createOptions,
  drawDistractors,
  type ChoiceProblem,
  type OptionContent,
} from './choiceProblem';
import { formatCode } from './notation';

type AddressType = {
  name: string;
  block: string;
  /** How to recognize the block. */
  pattern: string;
  purpose: string;
  /** The relative frequency of the type among problems. */
  weight: number;
  drawGroups: (random: Random) => number[];
};

function drawRandomGroups(count: number, random: Random): number[] {
  return createRange(count).map(() => drawInteger(1, 0xffff, random));
}

/** The seven groups after the first, for a host with a short interface identifier. */
function drawSiteGroups(random: Random): number[] {
  return [
    ...drawRandomGroups(2, random),
    drawInteger(1, 0xff, random),
    0,
    0,
    0,
    drawInteger(1, 0xff, random),
  ];
}

const ADDRESS_TYPES: readonly AddressType[] = [
  {
    name: 'Global unicast',
    block: '2000::/3',
    pattern: 'The first group is between **2000** and **3fff**',
    purpose: 'It can be routed on the internet, like a public IPv4 address.',
    weight: 3,
    drawGroups: (random) => [
      drawElement([0x2404, 0x2600, 0x2607, 0x2803, 0x2a02, 0x2c0f], random),
      ...drawSiteGroups(random),
    ],
  },
  {
    name: 'Unique local',
    block: 'fc00::/7',
    pattern: 'It starts with **fd**',
    purpose: 'It is routed only inside an organization, like a private IPv4 address.',
    weight: 3,
    drawGroups: (random) => [drawInteger(0xfd00, 0xfdff, random), ...drawSiteGroups(random)],
  },
  {
    name: 'Link-local',
    block: 'fe80::/10',
    pattern: 'It starts with **fe80**',
    purpose: 'It works on one link only. Routers never forward it.',
    weight: 3,
    drawGroups: (random) => [0xfe80, 0, 0, 0, ...drawRandomGroups(4, random)],
  },
  {
    name: 'Multicast',
    block: 'ff00::/8',
    pattern: 'It starts with **ff**',
    purpose: 'It reaches every member of a group. IPv6 has no broadcast.',
    weight: 3,
    drawGroups: (random) =>
      ipaddr.IPv6.parse(
        drawElement(
          ['ff02::1', 'ff02::2', 'ff02::5', 'ff02::a', 'ff02::fb', 'ff02::1:2', 'ff05::1:3'],
          random,
        ),
      ).parts,
  },
  {
    name: 'Loopback',
    block: '::1/128',
    pattern: 'Every bit is 0 except the **last**',
    purpose: 'A host uses it to reach itself, like 127.0.0.1.',
    weight: 1,
    drawGroups: () => [0, 0, 0, 0, 0, 0, 0, 1],
  },
  {
    name: 'Unspecified',
    block: '::/128',
    pattern: 'Every bit is **0**',
    purpose: 'A host sends from it before it has an address, like 0.0.0.0.',
    weight: 1,
    drawGroups: () => [0, 0, 0, 0, 0, 0, 0, 0],
  },
];

const WEIGHTED_TYPES = ADDRESS_TYPES.flatMap((type) => createRange(type.weight).map(() => type));

function createTypeOption({ name, block }: AddressType): OptionContent {
  return { text: name, rationale: `Its range is ${formatCode(block)}.` };
}

export function generateIpv6TypeProblem(random: Random): ChoiceProblem {
  const type = drawElement(WEIGHTED_TYPES, random);
  const address = new ipaddr.IPv6(type.drawGroups(random)).toRFC5952String();
  const distractors = drawDistractors(
    ADDRESS_TYPES.filter((other) => other !== type),
    random,
  );
  return {
    itemKey: `type:${address}`,
    prompt: 'What kind of address is this?',
    subject: { kind: 'address', text: address },
    options: createOptions(createTypeOption(type), distractors.map(createTypeOption), random),
    solution: {
      kind: 'steps',
      steps: [`${type.pattern}, so it is in ${formatCode(type.block)}.`, type.purpose],
    },
  };
}
