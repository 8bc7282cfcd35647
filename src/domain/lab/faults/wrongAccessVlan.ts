import { listVlans } from '../../network/devices';
import type { FaultDefinition } from '../faultDefinition';
import { changeSwitchPort, createEvidence, listCabledPorts } from '../faultTargets';
import { SYMPTOMS } from '../symptoms';

export const wrongAccessVlan: FaultDefinition = {
  title: 'Wrong access VLAN',
  objectiveId: '5.3',
  topic: 'VLAN and ACL faults',
  minLevel: 1,
  symptoms: [
    SYMPTOMS.switchMaintenance,
    SYMPTOMS.securityCleanup,
    SYMPTOMS.newDevices,
    SYMPTOMS.linkUp,
  ],
  hints: [
    "A link can be up while the gateway stays out of reach. Find which device can't reach its gateway.",
    'Compare the VLAN of each access port with the diagram.',
  ],
  listVariants: (site) =>
    listCabledPorts(site)
      .filter(({ port }) => !port.trunkVlans)
      .flatMap((target) => {
        const { device, port, peer } = target;
        const otherVlans = listVlans(device).filter(({ id }) => id !== port.vlan);
        return otherVlans.map(({ id: vlan }) => ({
          ...changeSwitchPort(target, { vlan }),
          cause: `${device.id} ${port.name} was in VLAN ${vlan}, which cut ${peer.id} off from the rest of VLAN ${port.vlan}.`,
          fixSummary: `Put ${device.id} ${port.name} in VLAN ${port.vlan}.`,
          evidence: [
            createEvidence(device, 'show interfaces status', port.name, String(vlan)),
            createEvidence(device, 'show vlan brief', port.name),
          ],
        }));
      }),
};
