import { subDays } from 'date-fns/subDays';
import { sortBy } from '../collections/arrays';
import { getDomainId } from '../content/blueprint';
import type { Exposure } from '../stats/exposure';
import type { Timestamp } from '../time/timestamp';
import { MAX_ANSWER_AGE_DAYS } from './readiness';

export type FreshAnswer = { domainId: string; isCorrect: boolean; answeredAt: Timestamp };

/**
 * Each question's first answer, unless its key had been shown or it is older than
 * `MAX_ANSWER_AGE_DAYS`; newest first. A second answer never counts, even with the key unseen:
 * results mark the first right or wrong, and draws prefer misses.
 */
export function findFreshAnswers(
  { resultLog, revealTimes }: Exposure,
  nowMs: number,
): FreshAnswer[] {
  const oldestAt = subDays(nowMs, MAX_ANSWER_AGE_DAYS).toISOString();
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
