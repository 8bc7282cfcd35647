import type { FaultDefinition } from '../faultDefinition';
import { changeSwitchPort, createEvidence, listCabledPorts } from '../faultTargets';

export const duplexMismatch: FaultDefinition = {
  title: 'Duplex mismatch',
  objectiveId: '5.2',
  topic: 'Counters and port status',
  minLevel: 1,
  ticketTitle: 'The network is very slow',
  symptoms: [
    'When {host} tries to {action}, it crawls and often gives up halfway.',
    'Since a switch was replaced, {host} stalls whenever it tries to {action}.',
  ],
  hints: [
    "Some packets arrive and some don't. Ping along the path to find where the loss begins.",
    'Look for error counters that climb on a link that is up.',
  ],
  listVariants: (site) =>
    listCabledPorts(site).map((target) => {
      const { device, port, peer } = target;
      return {
        ...changeSwitchPort(target, { speed: 100, duplex: 'full' }),
        cause: `${device.id} ${port.name} was fixed at 100 Mb/s full duplex, so ${peer.id} could not negotiate and fell back to half duplex. The link stayed up but lost frames.`,
        fixSummary: `Set the speed and duplex of ${device.id} ${port.name} to Auto.`,
        evidence: [
          createEvidence(device, 'show interfaces counters', port.name),
          createEvidence(device, 'show interfaces status', port.name, 'connected', 'full'),
        ],
      };
    }),
};
