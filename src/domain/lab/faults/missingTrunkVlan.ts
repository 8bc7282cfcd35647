import type { FaultDefinition } from '../faultDefinition';
import { changeSwitchPort, createEvidence, listCabledPorts } from '../faultTargets';
import { SYMPTOMS } from '../symptoms';

export const missingTrunkVlan: FaultDefinition = {
  title: 'VLAN missing from a trunk',
  objectiveId: '2.2',
  topic: 'Trunks and tagging',
  minLevel: 2,
  symptoms: [SYMPTOMS.switchMaintenance, SYMPTOMS.securityCleanup, SYMPTOMS.linkUp],
  hints: [
    'Work out which VLANs are affected and which still work.',
    'Follow the affected VLAN across every link between its devices and their gateway.',
  ],
  listVariants: (site) =>
    listCabledPorts(site).flatMap((target) => {
      const { device, port, peer } = target;
      const { trunkVlans = [] } = port;
      return trunkVlans.map((vlan) => {
        const remainingVlans = trunkVlans.filter((other) => other !== vlan);
        return {
          ...changeSwitchPort(target, { trunkVlans: remainingVlans }),
          cause: `The trunk from ${device.id} ${port.name} to ${peer.id} did not allow VLAN ${vlan}, so that VLAN's frames were dropped there.`,
          fixSummary: `Allow VLAN ${vlan} on ${device.id} ${port.name}.`,
          evidence: [
            createEvidence(device, 'show interfaces trunk', port.name, remainingVlans.join(',')),
          ],
        };
      });
    }),
};
