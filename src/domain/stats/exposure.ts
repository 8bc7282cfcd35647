import type { Timestamp } from '../time/timestamp';
import type { ResultLog } from './resultLog';

/** What the user has seen of each question, by question id. */
export type Exposure = { resultLog: ResultLog; revealTimes: ReadonlyMap<string, Timestamp> };

/**
 * A question is unseen until it has a result or its key is revealed. With `cutoffAt`, only earlier
 * records count.
 */
export function isUnseen(
  { resultLog, revealTimes }: Exposure,
  questionId: string,
  cutoffAt?: Timestamp,
): boolean {
  if (cutoffAt === undefined) return !resultLog.has(questionId) && !revealTimes.has(questionId);
  const isCounted = (seenAt?: Timestamp) => seenAt !== undefined && seenAt < cutoffAt;
  return (
    !isCounted(resultLog.get(questionId)?.[0]?.countedAt) && !isCounted(revealTimes.get(questionId))
  );
}

export function getQuestionStatus(
  exposure: Exposure,
  questionId: string,
): 'unseen' | 'missed' | 'seen' {
  if (isUnseen(exposure, questionId)) return 'unseen';
  return exposure.resultLog.get(questionId)?.at(-1)?.item.isCorrect === false ? 'missed' : 'seen';
}
