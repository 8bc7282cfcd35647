import { sortBy } from '../collections/arrays';
import type { Question } from '../content/question';
import type { QuestionResult } from '../stats/resultLog';
import { getDayNumber } from '../time/calendarDate';
import type { DaySnapshot } from './daySnapshot';

const INTERVAL_DAYS = [1, 3, 7];

/**
 * The day number on which a missed question returns, or null once it has passed every interval.
 * A miss restarts the intervals, and a correct answer before the due day does not advance them.
 */
export function getMissDueDay(results: readonly QuestionResult[]): number | null {
  let missIndex = results.length - 1;
  while (results[missIndex]?.item.isCorrect) missIndex -= 1;
  if (missIndex < 0) return null;

  const intervals = [...INTERVAL_DAYS];
  let dueDay = -Infinity;
  for (const { countedAt } of results.slice(missIndex)) {
    const resultDay = getDayNumber(countedAt);
    if (resultDay < dueDay) continue;
    const intervalDays = intervals.shift();
    if (intervalDays === undefined) return null;
    dueDay = resultDay + intervalDays;
  }
  return dueDay;
}

type SeenQuestions = {
  /** Longest overdue first. */
  dueMisses: Question[];
  /** Seen questions that are not scheduled to return, least recently answered first. */
  repeats: Question[];
};

export function classifySeenQuestions({ records, dayNumber }: DaySnapshot): SeenQuestions {
  const dueMisses = [];
  const repeats = [];
  for (const { question, results } of records.filter(({ isUnseen }) => !isUnseen)) {
    const dueDay = getMissDueDay(results);
    if (dueDay === null) repeats.push({ question, countedAt: results.at(-1)?.countedAt ?? '' });
    else if (dueDay <= dayNumber) dueMisses.push({ question, dueDay });
  }
  return {
    dueMisses: sortBy(dueMisses, ({ dueDay }) => dueDay).map(({ question }) => question),
    repeats: sortBy(repeats, ({ countedAt }) => countedAt).map(({ question }) => question),
  };
}
