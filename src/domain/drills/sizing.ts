import { createRange, getElement } from '../collections/arrays';
import { splitOctets } from '../ipv4/address';
import { clearHostBits, getBoundaryOctet, getSiblingBlock } from '../ipv4/blocks';
import { formatCidr, formatMask, getHostCount, getMask, type Cidr } from '../ipv4/subnet';
import { drawElement, drawInteger, type Random } from '../random/random';
import { formatCount, formatInteger } from '../text/format';
import { DISTRACTOR_COUNT, type ChoiceProblem, type DrillOption } from './choiceProblem';
import { drawHostCidr, drawHostAddress } from './drawAddress';
import { formatCode, formatPowerOfTwo, OCTET_NAMES } from './notation';

const formatPrefix = (prefixLength: number) => `/${prefixLength}`;
const describeMask = (prefixLength: number) => `/${prefixLength} is ${formatMask(prefixLength)}.`;
const describeCapacity = (prefixLength: number) =>
  `Holds ${formatCount(getHostCount(prefixLength), 'host')}.`;

/** Consecutive prefix lengths in order, with `keyLength` at a random index. */
function createPrefixOptions(
  keyLength: number,
  formatText: (prefixLength: number) => string,
  formatRationale: (prefixLength: number) => string,
  random: Random,
): DrillOption[] {
  const firstLength = drawInteger(
    keyLength - DISTRACTOR_COUNT,
    Math.min(keyLength, 32 - DISTRACTOR_COUNT),
    random,
  );
  return createRange(DISTRACTOR_COUNT + 1)
    .map((index) => firstLength + index)
    .map((length) => ({
      text: formatCode(formatText(length)),
      rationale: formatRationale(length),
      isCorrect: length === keyLength,
    }));
}

/** Describes the octet in which the mask's 1 bits end. */
function describeMaskOctet(prefixLength: number): string {
  const { index, value, networkBitCount } = getBoundaryOctet({
    address: getMask(prefixLength),
    prefixLength,
  });
  const bits = formatCode(value.toString(2).padStart(8, '0'));
  return `The ${getElement(OCTET_NAMES, index)} has ${formatCount(networkBitCount, 'network bit')}: ${bits} is **${value}**.`;
}

/** Formats the count of 1 bits in each octet: `8 + 8 + 8 + 2`. */
function formatBitSum(prefixLength: number): string {
  return splitOctets(getMask(prefixLength))
    .map((octet) => octet.toString(2).replaceAll('0', '').length)
    .join(' + ');
}

function generateMaskProblem(random: Random): ChoiceProblem {
  const length = drawInteger(9, 30, random);
  const steps = [
    `Share the bits among the octets: ${length} = ${formatBitSum(length)}.`,
    describeMaskOctet(length),
    `A full octet is 255, so the mask is **${formatMask(length)}**.`,
  ];
  return {
    itemKey: `mask:${length}`,
    prompt: 'Which mask matches this prefix?',
    subject: { kind: 'address', text: formatPrefix(length) },
    options: createPrefixOptions(length, formatMask, describeMask, random),
    solution: { kind: 'steps', steps },
  };
}

function generatePrefixProblem(random: Random): ChoiceProblem {
  const length = drawInteger(9, 30, random);
  const steps = [
    'Each 255 is 8 network bits.',
    describeMaskOctet(length),
    `Add them up: ${formatBitSum(length)} = **/${length}**.`,
  ];
  return {
    itemKey: `prefix:${length}`,
    prompt: 'Which prefix matches this mask?',
    subject: { kind: 'address', text: formatMask(length) },
    options: createPrefixOptions(length, formatPrefix, describeMask, random),
    solution: { kind: 'steps', steps },
  };
}

function generateCapacityProblem(random: Random): ChoiceProblem {
  const length = drawInteger(20, 29, random);
  const hostBitCount = 32 - length;
  const capacity = getHostCount(length);
  const smallerCapacity = getHostCount(length + 1);
  // The counts at a block's limits test the two reserved addresses.
  const hostCount =
    random() < 0.3
      ? drawElement([smallerCapacity + 1, smallerCapacity + 2, capacity], random)
      : drawInteger(smallerCapacity + 1, capacity, random);
  const steps = [
    `${hostBitCount - 1} host bits give ${formatPowerOfTwo(hostBitCount - 1)} − 2 = ${formatInteger(smallerCapacity)} hosts, too few.`,
    `${hostBitCount} host bits give ${formatPowerOfTwo(hostBitCount)} − 2 = **${formatInteger(capacity)}**, enough for ${formatInteger(hostCount)}.`,
    `The prefix is 32 − ${hostBitCount} = **/${length}**.`,
  ];
  return {
    itemKey: `hosts:${hostCount}`,
    prompt: 'Which is the smallest subnet that fits?',
    subject: { kind: 'address', text: formatCount(hostCount, 'host') },
    options: createPrefixOptions(length, formatPrefix, describeCapacity, random),
    solution: { kind: 'steps', steps },
  };
}

function describeHostBlock(host: Cidr): string {
  const { value, blockStart } = getBoundaryOctet(host);
  return `${value} falls in the block that starts at **${blockStart}**: ${formatCode(formatCidr(clearHostBits(host)))}.`;
}

function generateSharedSubnetProblem(random: Random): ChoiceProblem {
  // A /24 needs no calculation.
  const prefixLength = drawElement([20, 21, 22, 23, 25, 26, 27, 28, 29], random);
  const isShared = random() < 0.5;
  const first = drawHostCidr(prefixLength, random);
  // A host from the other half of the same subnet cannot equal the first.
  const secondBlock = getSiblingBlock({
    ...first,
    prefixLength: prefixLength + (isShared ? 1 : 0),
  });
  const hosts = [first, { address: drawHostAddress(secondBlock, random), prefixLength }];
  const { index, blockSize } = getBoundaryOctet(first);
  const steps = [
    `A /${prefixLength} makes blocks of **${blockSize}** in the ${getElement(OCTET_NAMES, index)}.`,
    ...hosts.map(describeHostBlock),
  ];
  return {
    itemKey: `shared:${hosts.map(formatCidr).join(',')}`,
    prompt: 'Are these hosts in the same subnet?',
    subject: { kind: 'address', text: hosts.map(formatCidr).join('\n') },
    options: [
      { text: 'Same subnet', isCorrect: isShared },
      { text: 'Different subnets', isCorrect: !isShared },
    ],
    solution: { kind: 'steps', steps },
  };
}

const GENERATORS = [
  generateMaskProblem,
  generatePrefixProblem,
  generateCapacityProblem,
  generateSharedSubnetProblem,
];

export function generateSizingProblem(random: Random): ChoiceProblem {
  return drawElement(GENERATORS, random)(random);
}
