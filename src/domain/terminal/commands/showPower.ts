import { sumBy } from '../../collections/arrays';
import { allocatePower } from '../../network/power';
import type { Command } from '../command';
import { formatTable } from '../layout';

export const showPower: Command = {
  platforms: ['switch'],
  summary: 'PoE budget and the power on each port',
  syntaxes: ['show power', 'show power inline'],
  aliases: ['show poe'],
  run({ state, device }) {
    if (device.kind !== 'switch' || device.poeBudgetWatts === undefined) {
      return ['This switch does not supply PoE.'];
    }
    const allocations = allocatePower(state.network, device);
    const usedWatts = sumBy(allocations, ({ allocatedWatts }) => allocatedWatts);
    const rows = allocations.map(({ port, status, allocatedWatts, poweredDeviceId }) => [
      port.name,
      port.poe ?? 'auto',
      status,
      allocatedWatts.toFixed(1),
      poweredDeviceId ?? 'n/a',
    ]);
    return [
      `Available: ${device.poeBudgetWatts.toFixed(1)} W  Used: ${usedWatts.toFixed(1)} W`,
      `Remaining: ${(device.poeBudgetWatts - usedWatts).toFixed(1)} W`,
      '',
      ...formatTable(['Port', 'Admin', 'Oper', 'Watts', 'Device'], rows),
    ];
  },
};
