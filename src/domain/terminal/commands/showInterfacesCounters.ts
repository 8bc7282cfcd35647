import type { Command } from '../command';
import { formatTable } from '../layout';
import { listPortReports } from '../portReport';

export const showInterfacesCounters: Command = {
  platforms: ['switch', 'router'],
  summary: 'Packets and errors on each port',
  syntaxes: ['show interfaces counters'],
  aliases: ['show interfaces counters errors'],
  run: (invocation) =>
    formatTable(
      ['Port', 'InPkts', 'CRC', 'Runts', 'Late-Col'],
      listPortReports(invocation).map((report) => [
        report.settings.name,
        report.inputPacketCount,
        report.crcErrorCount,
        report.runtCount,
        report.lateCollisionCount,
      ]),
    ),
};
