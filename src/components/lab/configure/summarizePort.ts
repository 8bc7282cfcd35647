import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { findPeerPort, parseInterfaceName } from '../../../domain/network/devices';
import type { Network } from '../../../domain/network/network';
import type { EntrySummary } from './EntryList';

/** Shows the cabling and not the link state, which would reveal a fault without any command. */
export function summarizePort(network: Network, deviceId: string, name: string): EntrySummary {
  const { portName, tag } = parseInterfaceName(name);
  const peer = findPeerPort(network, deviceId, portName);
  const cabling = peer ? `To ${peer.deviceId}` : 'No cable';
  return {
    title: name,
    subtitle: tag === null ? cabling : `Subinterface for VLAN ${tag}`,
    icon: EthernetPort,
    tone: peer ? 'teal' : 'neutral',
  };
}
