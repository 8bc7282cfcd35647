import type { Network } from '../network/network';
import { applyEdits } from './edits';
import type { Ticket } from './ticket';

/** The ticket's network after its reference fixes: the one that its documentation describes. */
export function getHealthyNetwork({ network, faults }: Ticket): Network {
  return applyEdits(
    network,
    faults.flatMap(({ fixEdits }) => fixEdits),
  );
}
