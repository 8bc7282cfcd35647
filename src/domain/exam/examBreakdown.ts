import { groupBy, sortBy, sumBy } from '../collections/arrays';
import { getDomainId } from '../content/blueprint';
import type { ExamItem } from '../history/session';
import { sumPoints, type Points } from './scoring';

const MAX_RANKED_OBJECTIVE_COUNT = 3;

export function getDomainPoints(items: readonly ExamItem[], domainId: string): Points {
  return sumPoints(items.filter((item) => getDomainId(item.objectiveId) === domainId));
}

/** The objectives that lost the most points, most first. */
export function rankObjectivesByLostPoints(items: readonly ExamItem[]) {
  const losses = [...groupBy(items, (item) => item.objectiveId)].map(([objectiveId, group]) => {
    const { earned, possible } = sumPoints(group);
    return { objectiveId, lostPoints: possible - earned, possiblePoints: possible };
  });
  return sortBy(losses, ({ lostPoints }) => -lostPoints)
    .filter(({ lostPoints }) => lostPoints > 0)
    .slice(0, MAX_RANKED_OBJECTIVE_COUNT);
}

/** The mean over the questions that were shown. */
export function getMeanQuestionDurationMs(items: readonly ExamItem[]): number {
  const shownItems = items.filter((item) => item.kind === 'question' && item.wasShown);
  return sumBy(shownItems, (item) => item.durationMs) / Math.max(shownItems.length, 1);
}
