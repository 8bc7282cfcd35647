import { listHosts } from '../../network/devices';
import { removePrefixLength } from '../addressPlan';
import type { FaultDefinition } from '../faultDefinition';
import { changeAddressing, createEvidence, listStaticHosts } from '../faultTargets';
import { isClient } from '../site';
import { SYMPTOMS } from '../symptoms';

export const duplicateAddress: FaultDefinition = {
  title: 'Duplicate IP address',
  objectiveId: '5.3',
  topic: 'Addressing faults',
  minLevel: 1,
  symptoms: [SYMPTOMS.hostSetup, SYMPTOMS.newDevices, SYMPTOMS.powerOutage],
  hints: [
    'Start with the address that {host} is really using.',
    "Compare {host}'s static address with the others in its VLAN.",
  ],
  listVariants: (site) =>
    listStaticHosts(site)
      .filter(({ id, os }) => os === 'windows' && isClient(site, id))
      .flatMap((host) =>
        listHosts(site.network)
          .filter((owner) => owner !== host && owner.gateway === host.gateway)
          .map((owner) => ({
            ...changeAddressing(host, { address: owner.address }),
            cause: `${host.id} was given \`${removePrefixLength(owner.address)}\`, which ${owner.id} already uses. Windows detected the conflict and fell back to an APIPA address.`,
            fixSummary: `Give ${host.id} a free address, such as \`${removePrefixLength(host.address)}\`.`,
            evidence: [createEvidence(host, 'ipconfig /all', '(Duplicate)')],
          })),
      ),
};
