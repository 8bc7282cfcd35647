import { listSwitches } from '../../network/devices';
import { STATIC_RESERVATION_WATTS } from '../../network/power';
import type { FaultDefinition } from '../faultDefinition';
import { changeSwitchPort, createEvidence } from '../faultTargets';
import { SYMPTOMS } from '../symptoms';

export const poeBudgetExceeded: FaultDefinition = {
  title: 'PoE budget exceeded',
  objectiveId: '5.2',
  topic: 'PoE faults',
  minLevel: 2,
  symptoms: [SYMPTOMS.switchMaintenance, SYMPTOMS.powerOutage, SYMPTOMS.cableSwap],
  hints: [
    "Start at the physical layer: is the device that you can't reach even on?",
    'Add up the watts that the switch has handed out, and see which ports hold them.',
  ],
  listVariants: ({ network }) =>
    listSwitches(network).flatMap((device) => {
      const sparePort = device.ports.at(-1);
      if (device.poeBudgetWatts === undefined || !sparePort) return [];
      return {
        ...changeSwitchPort({ device, port: sparePort }, { poe: 'static' }),
        cause: `The empty port ${device.id} ${sparePort.name} reserved ${STATIC_RESERVATION_WATTS} W of the ${device.poeBudgetWatts} W budget, so the switch denied power to the last device.`,
        fixSummary: `Set PoE on ${device.id} ${sparePort.name} to Auto or Off.`,
        evidence: [createEvidence(device, 'show power', 'denied')],
      };
    }),
};
