import { buildQuestions } from '../../../testing/builders/questions';
import { buildGuidedSession } from '../../../testing/builders/sessions';
import { deriveQuestionProgress } from '../stats/questionProgress';
import { getQueuedQuestionIds, getQueueNames } from './reviewQueues';

const [first, second] = buildQuestions(2, 'question');

function getMissedIds(answers) {
  return getQueuedQuestionIds(deriveQuestionProgress([buildGuidedSession(answers)]), 'missed');
}

test.each([
  [true, 'low', ['lowConfidence']],
  [true, 'medium', []],
  [true, 'high', []],
  [false, 'low', ['missed', 'lowConfidence']],
  [false, 'medium', ['missed']],
  [false, 'high', ['missed', 'confidentlyIncorrect']],
])('isCorrect %s with %s confidence enters %j', (isCorrect, confidence, expected) => {
  const { items } = buildGuidedSession([{ question: first, isCorrect, confidence }]);
  expect(getQueueNames(items[0])).toEqual(expected);
});

test('a later correct answer takes a question out of Missed', () => {
  expect(getMissedIds([false, true].map((isCorrect) => ({ question: first, isCorrect })))).toEqual(
    [],
  );
});

test('a queue starts with the least recently answered question', () => {
  const answers = [first, second, first].map((question) => ({ question, isCorrect: false }));
  expect(getMissedIds(answers)).toEqual([second.id, first.id]);
});
