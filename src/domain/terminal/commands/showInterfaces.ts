import type { Command } from '../command';
import { formatMacAddress } from '../layout';
import { formatUnknownInterface, matchesInterfaceName } from '../parameters';
import { listPortReports, type PortReport } from '../portReport';

const STATUS_TEXTS: Record<PortReport['status'], string> = {
  connected: 'up',
  notconnect: 'down',
  disabled: 'administratively down',
};

const DUPLEX_TEXTS = { auto: 'Auto-duplex', half: 'Half-duplex', full: 'Full-duplex' };

function formatPort(report: PortReport): string[] {
  const { settings, link, status, peerId, crcErrorCount, runtCount } = report;
  const { speed, duplex = 'auto' } = link ?? settings;
  const address = 'address' in settings ? settings.address : undefined;
  return [
    `${settings.name} is ${STATUS_TEXTS[status]},`,
    `  line protocol is ${link ? 'up' : 'down'} (${status})`,
    `  Hardware address is ${formatMacAddress(report.macAddress, 'dotted')}`,
    ...(peerId ? [`  Description: To ${peerId}`] : []),
    ...(address ? [`  Internet address is ${address}`] : []),
    `  MTU 1500, ${DUPLEX_TEXTS[duplex]}, ${speed ? `${speed}Mb/s` : 'Auto-speed'}`,
    `  ${report.inputPacketCount} packets input, ${report.outputPacketCount} output`,
    `  ${crcErrorCount + runtCount} input errors, ${crcErrorCount} CRC`,
    `  ${runtCount} runts, 0 giants, 0 drops`,
    `  ${report.lateCollisionCount} late collisions`,
  ];
}

export const showInterfaces: Command = {
  platforms: ['switch', 'router'],
  summary: 'Every detail of one port or all ports',
  syntaxes: ['show interfaces', 'show interfaces <interface>'],
  run(invocation) {
    const token = invocation.tokens.get('<interface>');
    const reports = listPortReports(invocation).filter(
      ({ settings }) => token === undefined || matchesInterfaceName(settings.name, token),
    );
    if (reports.length === 0) return formatUnknownInterface(invocation.device);
    return reports.flatMap(formatPort);
  },
};
