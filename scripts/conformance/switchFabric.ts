import {
  getDevice,
  getUntaggedVlan,
  listSwitches,
  listSwitchPorts,
  listVlans,
  parsePortKey,
} from '../../src/domain/network/devices';
import type { Network } from '../../src/domain/network/network';

/** An interface of a host or router, or a port of the bridge for one VLAN of one switch. */
type Attachment = { deviceId: string; interfaceName: string } | { bridgeName: string };

export function formatKernelName(interfaceName: string): string {
  return interfaceName.replace('/', '-');
}

function formatBridgeName(switchId: string, vlan: number): string {
  return `${switchId}-vlan${vlan}`;
}

/** Returns where a port delivers frames with `tag`, or null when it discards them. */
function findAttachment(network: Network, portKey: string, tag: number | null): Attachment | null {
  const { deviceId, portName } = parsePortKey(portKey);
  const device = getDevice(network, deviceId);
  const port = listSwitchPorts(device).find(({ name }) => name === portName);
  if (port) {
    const vlan = tag ?? getUntaggedVlan(port);
    const isAccepted = port.trunkVlans ? port.trunkVlans.includes(vlan) : tag === null;
    return isAccepted ? { bridgeName: formatBridgeName(deviceId, vlan) } : null;
  }
  if (tag === null) return { deviceId, interfaceName: portName };
  const interfaceName = `${portName}.${tag}`;
  const interfaces = device.kind === 'router' ? device.interfaces : [];
  return interfaces.some(({ name }) => name === interfaceName) ? { deviceId, interfaceName } : null;
}

function formatAttachCommand(
  vethName: string,
  attachment: Attachment | null,
  getNamespace: (deviceId: string) => string,
): string {
  if (!attachment) return `link set ${vethName} up`;
  if ('bridgeName' in attachment) return `link set ${vethName} master ${attachment.bridgeName} up`;
  const name = formatKernelName(attachment.interfaceName);
  return `link set ${vethName} netns ${getNamespace(attachment.deviceId)} name ${name}`;
}

/**
 * The script that builds switches and cables, run in a namespace of their own. It needs no 802.1Q
 * support: each VLAN of a switch is a bridge, and each VLAN of a cable is a veth pair.
 */
export function createFabricScript(
  network: Network,
  getNamespace: (deviceId: string) => string,
): string[] {
  const bridgeCommands = listSwitches(network).flatMap((device) =>
    listVlans(device).map(({ id }) => `link add ${formatBridgeName(device.id, id)} up type bridge`),
  );
  const tags = [null, ...new Set(network.devices.flatMap(listVlans).map(({ id }) => id))];
  const cableCommands = network.links
    .flatMap(({ from, to }) =>
      tags.map((tag) => ({
        a: findAttachment(network, from, tag),
        b: findAttachment(network, to, tag),
      })),
    )
    .filter(({ a, b }) => a ?? b)
    .flatMap(({ a, b }, index) => [
      `link add veth${index}a type veth peer name veth${index}b`,
      formatAttachCommand(`veth${index}a`, a, getNamespace),
      formatAttachCommand(`veth${index}b`, b, getNamespace),
    ]);
  return ['ip -batch - <<END', ...bridgeCommands, ...cableCommands, 'END'];
}
