import fc from 'fast-check';
import { buildQuestion } from '../../../testing/builders/questions';
import {
  buildFlashcardSession,
  buildGuidedSession,
  buildScoredExam,
} from '../../../testing/builders/sessions';
import { deriveQuestionProgress } from './questionProgress';

const question = buildQuestion();
const getStat = (sessions) => deriveQuestionProgress(sessions).statsByQuestionId.get(question.id);

test.each(['active', 'paused'])('an exam that is %s counts in no statistic', (status) => {
  const exam = { ...buildScoredExam([{ question, isCorrect: true }]), status, scorePercent: null };
  expect(getStat([exam])).toBeUndefined();
});

test('a discarded result counts in no statistic', () => {
  expect(
    getStat([{ ...buildScoredExam([{ question, isCorrect: true }]), status: 'abandoned' }]),
  ).toBeUndefined();
});

test('an unanswered exam item is a miss but not an attempt', () => {
  const exam = buildScoredExam([{ question, isCorrect: false }]);
  exam.items[0].response = null;
  expect(getStat([exam])).toMatchObject({ attemptCount: 0, lastItem: { isCorrect: false } });
});

test('calibration leaves out default confidence', () => {
  const exam = buildScoredExam([{ question, isCorrect: true, confidence: null }]);
  expect(deriveQuestionProgress([exam]).calibration.medium.attemptCount).toBe(0);
});

test('a flashcard grade is not an attempt', () => {
  expect(getStat([buildFlashcardSession([{ question, grade: 'again' }])])).toBeUndefined();
});

test('the latest answer is the last item, in whatever order the sessions are stored', () => {
  const sessions = [false, false, false, true].map((isCorrect, index) =>
    buildGuidedSession([{ question, isCorrect }], index * 60_000),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(sessions, { minLength: 4 }), (shuffledSessions) => {
      expect(getStat(shuffledSessions)).toMatchObject({
        attemptCount: 4,
        correctCount: 1,
        lastItem: { isCorrect: true },
      });
    }),
  );
});
