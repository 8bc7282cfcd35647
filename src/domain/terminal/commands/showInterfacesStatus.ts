import type { Command } from '../command';
import { formatTable } from '../layout';
import { listPortReports } from '../portReport';

/** The prefix `a-` marks a negotiated value. */
function formatSetting(
  configured?: string | number,
  negotiated?: string | number,
): string | number {
  return configured ?? (negotiated === undefined ? 'auto' : `a-${negotiated}`);
}

export const showInterfacesStatus: Command = {
  platforms: ['switch', 'router'],
  summary: 'Link, VLAN, duplex and speed of each port',
  syntaxes: ['show interfaces status'],
  aliases: ['show interfaces brief'],
  run: (invocation) =>
    formatTable(
      ['Port', 'Status', 'Vlan', 'Duplex', 'Speed'],
      listPortReports(invocation).map(({ settings, status, vlanText, link }) => [
        settings.name,
        status,
        vlanText,
        formatSetting(settings.duplex, link?.duplex),
        formatSetting(settings.speed, link?.speed),
      ]),
    ),
};
