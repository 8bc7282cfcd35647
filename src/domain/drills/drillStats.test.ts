import { buildDrillResult } from '../../../testing/drillProblems';
import { createRange } from '../collections/arrays';
import { deriveDrillLog } from './drillLog';
import { formatAnswerTime, getDrillStats } from './drillStats';

const CORRECT = buildDrillResult();
const PARTLY_CORRECT = buildDrillResult({ correctFieldCount: 3, fieldCount: 4, durationMs: 1 });

const deriveDrillStats = (attempts) => getDrillStats(deriveDrillLog(attempts));

function buildTimedResults(count: number, durationMs: number) {
  return createRange(count).map(() => buildDrillResult({ durationMs }));
}

test('one incorrect field ends the streak and keeps the best', () => {
  expect(deriveDrillStats([CORRECT, CORRECT, PARTLY_CORRECT, CORRECT])).toMatchObject({
    streak: 1,
    bestStreak: 2,
    tally: { attemptCount: 4, correctCount: 3 },
  });
});

test('an assisted attempt changes no statistic', () => {
  const assisted = [CORRECT, PARTLY_CORRECT].map((result) => ({ ...result, isAssisted: true }));
  expect(deriveDrillStats([CORRECT, ...assisted])).toEqual(deriveDrillStats([CORRECT]));
});

test('the answer time is the median of correct answers', () => {
  const results = [1000, 2000, 4000, 600_000].map((durationMs) => buildDrillResult({ durationMs }));
  expect(deriveDrillStats([...results, PARTLY_CORRECT]).medianDurationMs).toBe(3000);
});

test.each([
  [3500, 'faster'],
  [3600, 'steady'],
  [4400, 'steady'],
  [4500, 'slower'],
])('a change from 4000 ms to %i ms is %s', (durationMs, expected) => {
  const results = [...buildTimedResults(5, 4000), ...buildTimedResults(5, durationMs)];
  expect(deriveDrillStats(results).speedTrend).toBe(expected);
});

test('nine correct answers give no trend', () => {
  expect(deriveDrillStats(buildTimedResults(9, 4000)).speedTrend).toBeNull();
});

test.each([
  [2440, '2.4'],
  [9960, '10'],
  [48_200, '48'],
])('formats %i ms as %s s', (durationMs, expected) => {
  expect(formatAnswerTime(durationMs)).toBe(`${expected}\u00A0s`);
});
