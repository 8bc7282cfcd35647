import { countWhere, sortBy } from '../collections/arrays';
import type { QuestionItem } from '../history/items';
import type { QuestionProgress } from '../stats/questionProgress';

export const REVIEW_QUEUE_NAMES = ['missed', 'lowConfidence', 'confidentlyIncorrect'] as const;
export const MAX_REVIEW_QUESTION_COUNT = 40;

export type ReviewQueueName = (typeof REVIEW_QUEUE_NAMES)[number];

const QUEUE_RULES: Record<ReviewQueueName, (item: QuestionItem) => boolean> = {
  missed: (item) => item.isCorrect === false,
  lowConfidence: (item) => item.response !== null && item.confidence === 'low',
  confidentlyIncorrect: (item) =>
    item.response !== null && item.confidence === 'high' && item.isCorrect === false,
};

/** The queues that hold a question while `item` is its latest response. */
export function getQueueNames(item: QuestionItem): ReviewQueueName[] {
  return REVIEW_QUEUE_NAMES.filter((name) => QUEUE_RULES[name](item));
}

/** Least recently answered first. */
export function getQueuedQuestionIds(progress: QuestionProgress, name: ReviewQueueName): string[] {
  const stats = [...progress.statsByQuestionId.values()].filter((stat) =>
    QUEUE_RULES[name](stat.lastItem),
  );
  return sortBy(stats, (stat) => stat.lastScoredAt).map((stat) => stat.questionId);
}

/** `lastItems` holds the latest item of each question. */
export function countQueuedItems(
  lastItems: readonly QuestionItem[],
): Record<ReviewQueueName, number> {
  return {
    missed: countWhere(lastItems, QUEUE_RULES.missed),
    lowConfidence: countWhere(lastItems, QUEUE_RULES.lowConfidence),
    confidentlyIncorrect: countWhere(lastItems, QUEUE_RULES.confidentlyIncorrect),
  };
}
