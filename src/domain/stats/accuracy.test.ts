import { findWeakestObjectives } from './accuracy';

function getStudyNextIds(countsById) {
  const objectives = Object.keys(countsById).map((id) => ({ id }));
  const tallies = Object.entries(countsById).map(([id, [correctCount, attemptCount]]) => [
    id,
    { correctCount, attemptCount },
  ]);
  return findWeakestObjectives(objectives, new Map(tallies)).map(({ objective }) => objective.id);
}

test('Study next lists the three lowest accuracies, lowest first', () => {
  expect(getStudyNextIds({ a: [9, 10], b: [1, 10], c: [5, 10], d: [3, 10] })).toEqual([
    'b',
    'd',
    'c',
  ]);
});

test('Study next needs 5 attempts on an objective', () => {
  expect(getStudyNextIds({ a: [0, 4], b: [4, 5] })).toEqual(['b']);
});
