import { findPeerPort, getUntaggedVlan, listPorts, parseInterfaceName } from '../network/devices';
import { deriveMacAddress } from '../network/deviceState';
import type { Device, RouterInterface, SwitchPort } from '../network/network';
import { findActiveLink, type ActiveLink } from '../network/ports';
import type { TerminalContext } from './command';

type PortCounters = {
  inputPacketCount: number;
  outputPacketCount: number;
  crcErrorCount: number;
  runtCount: number;
  lateCollisionCount: number;
};

export type PortReport = PortCounters & {
  settings: SwitchPort | RouterInterface;
  link: ActiveLink | null;
  status: 'connected' | 'notconnect' | 'disabled';
  /** The access VLAN's number, `trunk` or `routed`. */
  vlanText: string;
  macAddress: string;
  peerId: string | null;
};

/**
 * No traffic is simulated, so packet totals derive from the MAC address. Errors follow the link:
 * a duplex mismatch gives CRC errors and runts at the full-duplex end, and late collisions at
 * the half-duplex end.
 */
function computeCounters(link: ActiveLink | null, macAddress: string): PortCounters {
  const inputPacketCount = link ? 20_000 + (parseInt(macAddress, 16) % 60_000) : 0;
  const errorCount = link?.hasDuplexMismatch ? Math.round(inputPacketCount / 14) : 0;
  const isFullDuplex = link?.duplex === 'full';
  return {
    inputPacketCount,
    outputPacketCount: Math.round(inputPacketCount * 1.17),
    crcErrorCount: isFullDuplex ? errorCount : 0,
    runtCount: isFullDuplex ? Math.round(errorCount / 3) : 0,
    lateCollisionCount: isFullDuplex ? 0 : errorCount,
  };
}

function createPortReport(
  { state, device }: TerminalContext,
  settings: PortReport['settings'],
  vlanText: string,
): PortReport {
  const { portName } = parseInterfaceName(settings.name);
  const link = settings.isShutdown ? null : findActiveLink(state.ports, device.id, portName);
  const macAddress = deriveMacAddress(device.id, portName);
  const downStatus = settings.isShutdown ? 'disabled' : 'notconnect';
  return {
    ...computeCounters(link, macAddress),
    settings,
    link,
    status: link ? 'connected' : downStatus,
    vlanText,
    macAddress,
    peerId: findPeerPort(state.network, device.id, portName)?.deviceId ?? null,
  };
}

export function listPortReports(context: TerminalContext): PortReport[] {
  const { device } = context;
  if (device.kind === 'host') return [];
  if (device.kind === 'router') {
    return device.interfaces.map((settings) => createPortReport(context, settings, 'routed'));
  }
  return device.ports.map((port) =>
    createPortReport(context, port, port.trunkVlans ? 'trunk' : String(getUntaggedVlan(port))),
  );
}

export function isPortShutdown(device: Device, portName: string): boolean {
  return listPorts(device).some(({ name, isShutdown }) => name === portName && isShutdown);
}
