/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/Berlin"}
 */
import fc from 'fast-check';
import { buildQuestion, buildQuestions } from '../../../testing/builders/questions';
import {
  buildFlashcardSession,
  buildGuidedSession,
  TEST_NOW_MS,
} from '../../../testing/builders/sessions';
import { CARD_GRADES } from '../history/items';
import { createSeededRandom } from '../random/random';
import { deriveQuestionProgress } from '../stats/questionProgress';
import {
  deriveCardStates,
  drawCards,
  getCardBox,
  getDueQuestions,
  getIntervalDays,
  getNextBox,
} from './schedule';

const question = buildQuestion();

function gradeGoodAt(timestamp) {
  return deriveCardStates([
    buildFlashcardSession([{ question, grade: 'good' }], Date.parse(timestamp)),
  ]);
}

test.each([
  [4, 'again', 1],
  [1, 'good', 2],
  [1, 'easy', 3],
  [4, 'easy', 5],
])('box %d graded %s moves to box %d', (box, grade, expected) => {
  expect(getNextBox(box, grade)).toBe(expected);
});

test('the box of one card follows its own grades only', () => {
  const otherQuestion = { ...question, id: 'other' };
  const sessions = [
    buildFlashcardSession([{ question, grade: 'easy' }], TEST_NOW_MS),
    buildFlashcardSession([{ question: otherQuestion, grade: 'good' }], TEST_NOW_MS + 60_000),
  ];
  const cardStates = deriveCardStates(sessions);
  expect([question.id, 'other', 'ungraded'].map((id) => getCardBox(cardStates, id))).toEqual([
    3, 2, 1,
  ]);
});

test('the box intervals are 0, 1, 3, 7 and 14 days', () => {
  expect([1, 2, 3, 4, 5].map(getIntervalDays)).toEqual([0, 1, 3, 7, 14]);
});

test('every sequence of grades ends in a box from 1 to 5', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...CARD_GRADES)), (grades) => {
      expect([1, 2, 3, 4, 5]).toContain(grades.reduce(getNextBox, 1));
    }),
  );
});

test('Good on a new card keeps its local time across the end of daylight saving time', () => {
  expect(gradeGoodAt('2026-10-24T10:00Z').get(question.id).dueAt).toBe('2026-10-25T11:00:00.000Z');
});

test.each([
  ['2027-01-09T23:59:59.999+01:00', 0],
  ['2027-01-10T00:00:00.000+01:00', 1],
])('a card due on 10 January, at %s, counts %d as due', (now, expectedCount) => {
  const cardStates = gradeGoodAt('2027-01-09T18:00+01:00');
  expect(getDueQuestions([question], cardStates, Date.parse(now))).toHaveLength(expectedCount);
});

test.each([1, 2, 4, 5])('a draw of %i takes due, answered, new and then other cards', (count) => {
  const [notDue, unseen, answered, due] = buildQuestions(4, 'question');
  const flashcardSession = buildFlashcardSession([
    { question: notDue, grade: 'easy' },
    { question: due, grade: 'again' },
  ]);
  const drawn = drawCards([notDue, unseen, answered, due], count, {
    cardStates: deriveCardStates([flashcardSession]),
    progress: deriveQuestionProgress([
      buildGuidedSession([{ question: answered, isCorrect: true }]),
    ]),
    nowMs: TEST_NOW_MS,
    random: createSeededRandom(1),
  });
  expect(drawn).toEqual([due, answered, unseen, notDue].slice(0, count));
});
