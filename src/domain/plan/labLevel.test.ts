import { getPlannedLabLevel } from './labLevel';

const buildTally = (correctCount: number) => ({ attemptCount: 5, correctCount });

test.each([
  [2, 0, 0, 1],
  [3, 0, 0, 2],
  [0, 1, 0, 2],
  [3, 3, 0, 3],
  [0, 0, 1, 3],
])('%d, %d and %d solved tickets by level give level %d', (first, second, third, expected) => {
  const byLevel = { 1: buildTally(first), 2: buildTally(second), 3: buildTally(third) };
  expect(getPlannedLabLevel({ byLevel })).toBe(expected);
});
