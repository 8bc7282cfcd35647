import type { LabItem } from '../history/items';
import { addAttempt, createTally, type Tally } from '../stats/tally';
import { isSolved } from './labItem';
import type { FaultKind, LabLevel } from './ticket';

export type LabStats = {
  /** Counts tickets. A ticket is correct when all its parts are. */
  overall: Tally;
  byLevel: Record<LabLevel, Tally>;
  /** Counts faults, of which a level 3 ticket has two. */
  byFaultKind: Map<FaultKind, Tally>;
};

/** Ignores items that are not scored. */
export function deriveLabStats(items: readonly LabItem[]): LabStats {
  const stats: LabStats = {
    overall: createTally(),
    byLevel: { 1: createTally(), 2: createTally(), 3: createTally() },
    byFaultKind: new Map(),
  };
  for (const item of items) {
    if (!item.grade) continue;
    addAttempt(stats.overall, isSolved(item));
    addAttempt(stats.byLevel[item.ticket.level], isSolved(item));
    for (const { kind, isFixed } of item.grade.faults) {
      const tally = stats.byFaultKind.get(kind) ?? createTally();
      addAttempt(tally, isFixed);
      stats.byFaultKind.set(kind, tally);
    }
  }
  return stats;
}
