import { buildQuestion } from '../../../testing/builders/questions';
import { createQuestionItem } from '../history/items';
import { getMissDueDay } from './missSchedule';

/** `outcomes` maps a day number to whether the answer on that day was correct. */
function buildResults(outcomes: Record<number, boolean>) {
  return Object.entries(outcomes).map(([dayNumber, isCorrect]) => ({
    item: { ...createQuestionItem(buildQuestion()), isCorrect },
    countedAt: new Date(1970, 0, 1 + Number(dayNumber), 23, 59).toISOString(),
  }));
}

test.each<[string, Record<number, boolean>, number | null]>([
  ['a question that was never missed does not return', { 0: true }, null],
  ['a miss returns after 1 day', { 0: false }, 1],
  ['after one correct answer it returns in 3 days', { 0: false, 1: true }, 4],
  ['after two correct answers it returns in 7 days', { 0: false, 1: true, 4: true }, 11],
  ['the third correct answer ends the schedule', { 0: false, 1: true, 4: true, 11: true }, null],
  ['an early correct answer does not advance the schedule', { 0: false, 1: true, 3: true }, 4],
  ['the interval after a late answer starts on its day', { 0: false, 5: true }, 8],
  ['another miss restarts the schedule', { 0: false, 1: true, 4: false }, 5],
])('%s', (_, outcomes, expected) => {
  expect(getMissDueDay(buildResults(outcomes))).toBe(expected);
});
