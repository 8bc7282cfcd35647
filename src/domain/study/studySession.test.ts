import { buildQuestions } from '../../../testing/builders/questions';
import { buildOpenGuidedSession, TEST_NOW_MS } from '../../../testing/builders/sessions';
import { createFlashcardItem } from '../history/items';
import { answerQuestion, gradeCard, advancePastItem, revealCard } from './studySession';

const questions = buildQuestions(2, 'question');
const guidedSession = buildOpenGuidedSession(questions);
const flashcardSession = {
  ...guidedSession,
  mode: 'flashcards',
  items: questions.map(createFlashcardItem),
};

const FIRST_ITEM = { itemIndex: 0, nowMs: TEST_NOW_MS, durationMs: 1000 };
const CORRECT_ANSWER = { ...FIRST_ITEM, selectedIds: ['a'], confidence: 'high' };
const GOOD_GRADE = { ...FIRST_ITEM, grade: 'good' };

test('a second answer to an item changes nothing', () => {
  const answered = answerQuestion(guidedSession, questions[0], CORRECT_ANSWER);
  expect(answerQuestion(answered, questions[0], { ...CORRECT_ANSWER, selectedIds: ['b'] })).toBe(
    answered,
  );
});

test('an answer to an item that has left the screen changes nothing', () => {
  const advanced = advancePastItem(guidedSession, FIRST_ITEM);
  expect(answerQuestion(advanced, questions[0], CORRECT_ANSWER)).toBe(advanced);
});

test('leaving an item twice advances one step', () => {
  const advanced = advancePastItem(guidedSession, FIRST_ITEM);
  expect(advancePastItem(advanced, FIRST_ITEM)).toMatchObject({
    status: 'active',
    currentIndex: 1,
  });
});

test('leaving the last item submits the session', () => {
  const advanced = advancePastItem(guidedSession, FIRST_ITEM);
  expect(advancePastItem(advanced, { ...FIRST_ITEM, itemIndex: 1 }).status).toBe('submitted');
});

test('a card cannot be graded before it is revealed', () => {
  expect(gradeCard(flashcardSession, GOOD_GRADE)).toBe(flashcardSession);
});

test('a second grade for a card changes nothing', () => {
  const graded = gradeCard(revealCard(flashcardSession, FIRST_ITEM), GOOD_GRADE);
  expect(gradeCard(graded, GOOD_GRADE)).toBe(graded);
});
