import type { NetworkEdit } from '../edits';
import type { FaultDefinition } from '../faultDefinition';
import {
  changeRouterInterface,
  changeSwitchPort,
  createEvidence,
  listCabledPorts,
  type CabledPort,
} from '../faultTargets';
import { SYMPTOMS } from '../symptoms';

function listPeerSpeedEdits({ peer, peerPortName }: CabledPort, speed: 100 | 1000): NetworkEdit[] {
  if (peer.kind === 'host') return [{ type: 'setHostLink', deviceId: peer.id, link: { speed } }];
  const isPeerPort = ({ name }: { name: string }) => name === peerPortName;
  const changes =
    peer.kind === 'switch'
      ? peer.ports
          .filter(isPeerPort)
          .map((port) => changeSwitchPort({ device: peer, port }, { speed }))
      : peer.interfaces
          .filter(isPeerPort)
          .map((port) => changeRouterInterface(peer.id, port, { speed }));
  return changes.flatMap(({ injectionEdits }) => injectionEdits);
}

export const speedMismatch: FaultDefinition = {
  title: 'Speed mismatch',
  objectiveId: '2.2',
  topic: 'Aggregation, speed, duplex',
  minLevel: 1,
  symptoms: [SYMPTOMS.switchMaintenance, SYMPTOMS.backupRestore, SYMPTOMS.cableSwap],
  hints: [
    'Start at the physical layer: is every link on the path up?',
    'One enabled port has a cable but no link. Compare the settings at its two ends.',
  ],
  listVariants: (site) =>
    listCabledPorts(site).map((target) => {
      const { device, port, peer } = target;
      const change = changeSwitchPort(target, { speed: 100 });
      return {
        ...change,
        injectionEdits: [...change.injectionEdits, ...listPeerSpeedEdits(target, 1000)],
        cause: `${device.id} ${port.name} was fixed at 100 Mb/s and ${peer.id} at 1000 Mb/s, so the link never came up.`,
        fixSummary: `Set the speed of ${device.id} ${port.name} to Auto or 1000.`,
        evidence: [
          createEvidence(device, 'show interfaces status', port.name, 'notconnect', '100'),
        ],
      };
    }),
};
