import type { History } from '../domain/history/history';
import { selectDrillLogs } from './drillSelectors';
import { selectLabStats } from './labSelectors';
import { selectBestPbqScores, selectSeenTaskIds } from './pbqSelectors';
import { selectCardStates } from './selectors';

/** Fills the prefix caches that Home does not, so that no tap pays for a first pass over `history`. */
export function primeSelectors(history: History): void {
  selectDrillLogs(history.drillAttempts);
  selectCardStates(history.sessions);
  selectLabStats(history.sessions);
  selectBestPbqScores(history);
  selectSeenTaskIds(history);
}
