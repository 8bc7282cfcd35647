import type { FaultDefinition } from '../faultDefinition';
import { changeAddressing, createEvidence, listStaticHosts } from '../faultTargets';
import { getSegment } from '../site';
import { SYMPTOMS } from '../symptoms';

export const wrongGateway: FaultDefinition = {
  title: 'Wrong default gateway',
  objectiveId: '5.3',
  topic: 'Gateway and mask faults',
  minLevel: 1,
  symptoms: [SYMPTOMS.hostSetup, SYMPTOMS.readdressing, SYMPTOMS.backupRestore],
  hints: [
    'Test a device in the same subnet, then one in another subnet.',
    'Both ends need a working gateway: one for the request and one for the reply.',
  ],
  listVariants: (site) =>
    listStaticHosts(site).map((host) => {
      const { gateway, unusedAddress } = getSegment(site, host.id);
      return {
        ...changeAddressing(host, { gateway: unusedAddress }),
        cause: `${host.id}'s default gateway was \`${unusedAddress}\`, which no device has, so nothing that it sent could leave its subnet.`,
        fixSummary: `Set ${host.id}'s gateway to \`${gateway}\`.`,
        evidence: [
          createEvidence(host, host.os === 'windows' ? 'ipconfig' : 'ip route', unusedAddress),
        ],
      };
    }),
};
