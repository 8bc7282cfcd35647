import { HOST_PORT_NAME, parsePortKey } from '../network/devices';
import type { Network } from '../network/network';
import type { Topology, TopologyLink } from '../topology/topology';
import type { Site } from './site';

/** A cable to a host shows its switch port at the host's end, where labels are farthest apart. */
function createTopologyLink(link: Network['links'][number]): TopologyLink {
  const from = parsePortKey(link.from);
  const to = parsePortKey(link.to);
  const labels =
    to.portName === HOST_PORT_NAME
      ? { toLabel: from.portName }
      : { fromLabel: from.portName, toLabel: to.portName };
  return { from: from.deviceId, to: to.deviceId, ...labels };
}

export function createTopology({ nodes, network, zones }: Site): Topology {
  return {
    nodes: nodes.map(({ id, kind, column, row }) => ({ id, kind, column, row })),
    links: network.links.map(createTopologyLink),
    zones: zones.map(({ segment, hostIds }) => ({
      label: `VLAN ${segment.vlan}: ${segment.subnet}`,
      nodeIds: hostIds,
    })),
  };
}
