import ipaddr from 'ipaddr.js';
import { drawElement, drawInteger, type Random } from '../random/random';
import {
  createOptions,
  drawDistractors,
  type ChoiceProblem,
  type OptionContent,
} from './choiceProblem';
import { formatCode } from './notation';

const DOCUMENTATION_PREFIX = [0x2001, 0xdb8];
/** One or more zero groups between two other groups, with the colons on both sides. */
const ZERO_RUN_PATTERN = /:(0:)+/g;

const ONLY_RUN_RULE = 'Replace the run of zero groups with `::`';
const LONGEST_RUN_RULE = 'Replace only the **longest** run of zero groups with `::`';

/** Each `layout` gives the five groups between the prefix and the last group: `x` is nonzero. */
const ZERO_LAYOUTS = [
  { layout: '0000x', rule: ONLY_RUN_RULE },
  { layout: 'x0000', rule: ONLY_RUN_RULE },
  { layout: 'xx000', rule: ONLY_RUN_RULE },
  { layout: '000x0', rule: LONGEST_RUN_RULE },
  { layout: '0x000', rule: LONGEST_RUN_RULE },
  { layout: '0x00x', rule: LONGEST_RUN_RULE },
  {
    layout: '00x00',
    rule: 'The two runs of zero groups are equal, so replace the **first** with `::`',
  },
  { layout: 'x0xxx', rule: 'A **single** zero group stays as `0`, so there is no `::`' },
];

function drawAddress(layout: string, random: Random): ipaddr.IPv6 {
  const middleGroups = [...layout].map((symbol) =>
    symbol === '0' ? 0 : drawInteger(1, 0xff, random),
  );
  // A trailing zero makes the distractor that drops it differ from the key.
  const lastGroup = drawInteger(1, 0xff, random) * 0x10;
  return new ipaddr.IPv6([...DOCUMENTATION_PREFIX, ...middleGroups, lastGroup]);
}

function listIncorrectForms(address: ipaddr.IPv6): OptionContent[] {
  const canonical = address.toRFC5952String();
  const uncompressed = address.toNormalizedString();
  const zeroRuns = Array.from(uncompressed.matchAll(ZERO_RUN_PATTERN), (match) => ({
    run: match[0],
    index: match.index,
  }));
  const forms = [
    {
      text: canonical.replace(/0+$/, ''),
      rationale: 'Dropping a trailing zero changes the address.',
    },
    { text: canonical.replace(':db8', ':0db8'), rationale: 'It keeps a leading zero.' },
    {
      text: uncompressed.replace(ZERO_RUN_PATTERN, ':'),
      rationale: 'Without `::`, an address needs all eight groups.',
    },
    ...zeroRuns.map(({ run, index }) => ({
      text: `${uncompressed.slice(0, index)}::${uncompressed.slice(index + run.length)}`,
      rationale:
        run === ':0:'
          ? 'The standard form never uses `::` for a single zero group.'
          : 'Of two equal runs, the standard form shortens the first.',
    })),
  ];
  if (zeroRuns.length > 1) {
    forms.push({
      text: uncompressed.replace(ZERO_RUN_PATTERN, '::'),
      rationale: '`::` can appear only once.',
    });
  }
  return forms
    .filter(({ text }) => text !== canonical)
    .map((form) => ({ ...form, text: formatCode(form.text) }));
}

export function generateIpv6ShorteningProblem(random: Random): ChoiceProblem {
  const { layout, rule } = drawElement(ZERO_LAYOUTS, random);
  const address = drawAddress(layout, random);
  const canonical = address.toRFC5952String();
  const groups = address.parts.map((group) => group.toString(16).padStart(4, '0'));
  const steps = [
    `Drop the leading zeros of each group: ${formatCode(address.toNormalizedString())}`,
    `${rule}. That gives ${formatCode(canonical)}`,
  ];
  return {
    itemKey: `shorten:${canonical}`,
    prompt: 'Which is the standard short form (RFC 5952)?',
    subject: {
      kind: 'address',
      text: `${groups.slice(0, 4).join(':')}:\n${groups.slice(4).join(':')}`,
    },
    options: createOptions(
      { text: formatCode(canonical) },
      drawDistractors(listIncorrectForms(address), random),
      random,
    ),
    solution: { kind: 'steps', steps },
  };
}
