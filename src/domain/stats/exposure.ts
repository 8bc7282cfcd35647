import { mergeMaps } from '../collections/maps';
import type { Timestamp } from '../time/timestamp';
import type { ResultLog } from './resultLog';

/** When each key was first shown by a flashcard, exam review or search, by question id. */
type RevealTimes = ReadonlyMap<string, Timestamp>;

/** A flashcard item or a key reveal. */
type Reveal = { questionId: string; revealedAt: Timestamp | null };

/** What the user has seen of each question. */
export type Exposure = { resultLog: ResultLog; revealTimes: RevealTimes };

export function deriveRevealTimes(reveals: readonly Reveal[]): RevealTimes {
  const revealTimes = new Map<string, Timestamp>();
  for (const { questionId, revealedAt } of reveals) {
    const earliestAt = revealTimes.get(questionId);
    if (revealedAt && (!earliestAt || revealedAt < earliestAt)) {
      revealTimes.set(questionId, revealedAt);
    }
  }
  return revealTimes;
}

export function mergeRevealTimes(first: RevealTimes, second: RevealTimes): RevealTimes {
  return mergeMaps(first, second, (a, b) => (a < b ? a : b));
}

/** A question is unseen until it has a result or its key is revealed. */
export function isUnseen({ resultLog, revealTimes }: Exposure, questionId: string): boolean {
  return !resultLog.has(questionId) && !revealTimes.has(questionId);
}

export function wasSeenBefore(
  { resultLog, revealTimes }: Exposure,
  questionId: string,
  cutoffAt: Timestamp,
): boolean {
  const isEarlier = (seenAt?: Timestamp) => seenAt !== undefined && seenAt < cutoffAt;
  return (
    isEarlier(resultLog.get(questionId)?.[0]?.countedAt) || isEarlier(revealTimes.get(questionId))
  );
}

export function getQuestionStatus(
  exposure: Exposure,
  questionId: string,
): 'unseen' | 'missed' | 'seen' {
  if (isUnseen(exposure, questionId)) return 'unseen';
  return exposure.resultLog.get(questionId)?.at(-1)?.item.isCorrect === false ? 'missed' : 'seen';
}
