import { buildQuestion } from '../../../testing/builders/questions';
import { buildScoredExam } from '../../../testing/builders/sessions';
import { buildDrillResult } from '../../../testing/drillProblems';
import { pbqTasks } from '../../catalog/pbqTasks';
import { createPbqItem } from '../history/items';
import { deriveBestExamScores, deriveBestPracticeScores, findNextTaskId } from './bestScores';

const [task] = pbqTasks;

test('a later, lower score does not replace the best score', () => {
  const attempts = [3, 1].map((correctFieldCount) =>
    buildDrillResult({ kind: 'pbq', itemKey: 'a', correctFieldCount, fieldCount: 4 }),
  );
  expect(deriveBestPracticeScores(attempts)).toEqual(new Map([['a', 75]]));
});

test.each([
  ['submitted', 75],
  ['abandoned', undefined],
])('the best score of a task in an exam with status %s is %s', (status, expected) => {
  const score = { correctPartCount: 3, partCount: 4 };
  const items = [{ ...createPbqItem(task), wasShown: true, score }];
  const exam = {
    ...buildScoredExam([{ question: buildQuestion(), isCorrect: true }]),
    status,
    items,
  };
  expect(deriveBestExamScores([exam]).get(task.id)).toBe(expected);
});

test.each([
  ['an unattempted task', { b: 100, c: 50, d: 100 }, 'a'],
  ['an imperfect task when all are attempted', { a: 100, b: 0, c: 100, d: 50 }, 'd'],
  ['the following task when all are perfect', { a: 100, b: 100, c: 100, d: 100 }, 'c'],
])('the next task is %s', (_, scores, expected) => {
  expect(findNextTaskId(['a', 'b', 'c', 'd'], 'b', new Map(Object.entries(scores)))).toBe(expected);
});
