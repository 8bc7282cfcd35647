import { sortBy } from '../collections/arrays';
import { mergeMaps } from '../collections/maps';
import { getDomainId } from '../content/blueprint';
import type { KeyReveal } from '../history/history';
import { isFlashcardSession, type Session } from '../history/session';
import type { ResultLog } from '../stats/resultLog';
import type { Timestamp } from '../time/timestamp';

export type FreshAnswer = { domainId: string; isCorrect: boolean; answeredAt: Timestamp };

/** When each key was first shown by a flashcard, exam review or search, by question id. */
type RevealTimes = ReadonlyMap<string, Timestamp>;

export function deriveRevealTimes(
  sessions: readonly Session[],
  keyReveals: readonly KeyReveal[],
): RevealTimes {
  const cards = sessions.filter(isFlashcardSession).flatMap(({ items }) => items);
  const revealTimes = new Map<string, Timestamp>();
  for (const { questionId, revealedAt } of [...keyReveals, ...cards]) {
    const earliestAt = revealTimes.get(questionId);
    if (revealedAt && (!earliestAt || revealedAt < earliestAt)) {
      revealTimes.set(questionId, revealedAt);
    }
  }
  return revealTimes;
}

export function mergeRevealTimes(earlier: RevealTimes, later: RevealTimes): RevealTimes {
  return mergeMaps(earlier, later, (a, b) => (a < b ? a : b));
}

/**
 * Each question's first answer, unless its key had been shown; newest first. A second answer never
 * counts, even with the key unseen: results mark the first right or wrong, and draws prefer misses.
 * Leaves out answers before `oldestAt`.
 */
export function findFreshAnswers(
  resultLog: ResultLog,
  revealTimes: RevealTimes,
  oldestAt: Timestamp = '',
): FreshAnswer[] {
  const freshAnswers: FreshAnswer[] = [];
  for (const [questionId, results] of resultLog) {
    const item = results.find((result) => result.item.response)?.item;
    if (!item?.response || item.response.answeredAt < oldestAt) continue;
    const { answeredAt } = item.response;
    const revealedAt = revealTimes.get(questionId);
    if (revealedAt && revealedAt <= answeredAt) continue;
    const domainId = getDomainId(item.objectiveId);
    freshAnswers.push({ domainId, isCorrect: item.isCorrect === true, answeredAt });
  }
  return sortBy(freshAnswers, ({ answeredAt }) => answeredAt).reverse();
}
