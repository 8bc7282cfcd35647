import { formatMask, requireCidr } from '../../ipv4/subnet';
import { removePrefixLength, SITE_PREFIX_LENGTH, STATIC_BLOCK_PREFIX_LENGTH } from '../addressPlan';
import type { FaultDefinition } from '../faultDefinition';
import { changeAddressing, createEvidence, listStaticHosts } from '../faultTargets';
import { SYMPTOMS } from '../symptoms';

const WRONG_MASKS = [
  {
    prefixLength: SITE_PREFIX_LENGTH,
    effect:
      "it treated the site's other subnets as local and never sent their traffic to the gateway",
  },
  { prefixLength: STATIC_BLOCK_PREFIX_LENGTH, effect: 'its gateway fell outside its own subnet' },
];

export const wrongMask: FaultDefinition = {
  title: 'Wrong subnet mask',
  objectiveId: '5.3',
  topic: 'Gateway and mask faults',
  minLevel: 1,
  symptoms: [SYMPTOMS.hostSetup, SYMPTOMS.readdressing, SYMPTOMS.linkUp],
  hints: [
    'Test a device in the same subnet, then one in another subnet.',
    'A host uses its mask to decide what is local. Compare each mask with the documentation.',
  ],
  listVariants: (site) =>
    listStaticHosts(site).flatMap((host) =>
      WRONG_MASKS.map(({ prefixLength, effect }) => {
        const address = `${removePrefixLength(host.address)}/${prefixLength}`;
        const expectedLength = requireCidr(host.address).prefixLength;
        return {
          ...changeAddressing(host, { address }),
          cause: `${host.id} had a /${prefixLength} mask instead of /${expectedLength}, so ${effect}.`,
          fixSummary: `Set ${host.id}'s mask to \`${formatMask(expectedLength)}\`.`,
          evidence: [
            host.os === 'windows'
              ? createEvidence(host, 'ipconfig', formatMask(prefixLength))
              : createEvidence(host, 'ip addr', address),
          ],
        };
      }),
    ),
};
