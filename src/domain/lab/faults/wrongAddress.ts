import { formatCidr, requireCidr } from '../../ipv4/subnet';
import { removePrefixLength } from '../addressPlan';
import type { FaultDefinition } from '../faultDefinition';
import { changeAddressing, createEvidence, listStaticHosts } from '../faultTargets';
import { getSegment } from '../site';
import { SYMPTOMS } from '../symptoms';

const THIRD_OCTET_STEP = 256;

export const wrongAddress: FaultDefinition = {
  title: 'Wrong IP address',
  objectiveId: '5.3',
  topic: 'Addressing faults',
  minLevel: 1,
  symptoms: [SYMPTOMS.hostSetup, SYMPTOMS.readdressing, SYMPTOMS.linkUp],
  hints: [
    'Find out whether each end can reach its own gateway.',
    'Compare each static address with the documented subnet, octet by octet.',
  ],
  listVariants: (site) =>
    listStaticHosts(site).map((host) => {
      const cidr = requireCidr(host.address);
      const address = formatCidr({ ...cidr, address: cidr.address + THIRD_OCTET_STEP });
      return {
        ...changeAddressing(host, { address }),
        cause: `${host.id} had the address \`${address}\`, outside its subnet \`${getSegment(site, host.id).subnet}\`, so it could reach neither its neighbors nor its gateway.`,
        fixSummary: `Set ${host.id}'s address to \`${removePrefixLength(host.address)}\`.`,
        evidence: [
          host.os === 'windows'
            ? createEvidence(host, 'ipconfig', removePrefixLength(address))
            : createEvidence(host, 'ip addr', address),
        ],
      };
    }),
};
