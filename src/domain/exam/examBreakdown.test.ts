import { buildQuestions } from '../../../testing/builders/questions';
import { buildScoredExam } from '../../../testing/builders/sessions';
import { rankObjectivesByLostPoints } from './examBreakdown';

function buildAnswers(objectiveId, count, isCorrect) {
  return buildQuestions(count, objectiveId, { objectiveId }).map((question) => ({
    question,
    isCorrect,
  }));
}

test('objectives are ranked by lost points, without those that lost none', () => {
  const { items } = buildScoredExam([
    ...buildAnswers('1.1', 1, false),
    ...buildAnswers('2.1', 5, true),
    ...buildAnswers('3.1', 2, false),
  ]);
  expect(rankObjectivesByLostPoints(items).map(({ objectiveId }) => objectiveId)).toEqual([
    '3.1',
    '1.1',
  ]);
});
