import type { LabStats } from '../lab/labStats';
import type { LabLevel } from '../lab/ticket';

const SOLVED_COUNT_PER_LEVEL = 3;

/** The plan moves up a level after enough solved tickets, or one solved ticket of the next level. */
export function getPlannedLabLevel({ byLevel }: Pick<LabStats, 'byLevel'>): LabLevel {
  if (byLevel[2].correctCount >= SOLVED_COUNT_PER_LEVEL || byLevel[3].correctCount > 0) return 3;
  if (byLevel[1].correctCount >= SOLVED_COUNT_PER_LEVEL || byLevel[2].correctCount > 0) return 2;
  return 1;
}
