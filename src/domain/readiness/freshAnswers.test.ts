import { buildQuestion } from '../../../testing/builders/questions';
import {
  buildFlashcardSession,
  buildGuidedSession,
  buildScoredExam,
} from '../../../testing/builders/sessions';
import type { KeyReveal } from '../history/history';
import { createQuestionItem } from '../history/items';
import { isFlashcardSession, type Session } from '../history/session';
import { deriveRevealTimes } from '../stats/exposure';
import { deriveResultLog } from '../stats/resultLog';
import { toTimestamp } from '../time/timestamp';
import { findFreshAnswers } from './freshAnswers';

const EARLIER_MS = Date.parse('2027-01-04T10:00Z');
const LATER_MS = Date.parse('2027-01-05T10:00Z');

const question = buildQuestion();
const correct = [{ question, isCorrect: true }];
const incorrect = [{ question, isCorrect: false }];
const buildReveal = (timeMs: number) => ({
  questionId: question.id,
  revealedAt: toTimestamp(timeMs),
});

function getFreshOutcomes(
  sessions: Session[],
  keyReveals: KeyReveal[] = [],
  nowMs = LATER_MS,
): boolean[] {
  const cards = sessions.filter(isFlashcardSession).flatMap(({ items }) => items);
  const revealTimes = deriveRevealTimes([...cards, ...keyReveals]);
  const exposure = { resultLog: deriveResultLog(sessions), revealTimes };
  return findFreshAnswers(exposure, nowMs).map(({ isCorrect }) => isCorrect);
}

test('a repeat of a guided question is not fresh', () => {
  const sessions = [
    buildGuidedSession(incorrect, EARLIER_MS),
    buildGuidedSession(correct, LATER_MS),
  ];
  expect(getFreshOutcomes(sessions)).toEqual([false]);
});

test('the first answer is the earliest in time, whatever the order of sessions', () => {
  const sessions = [
    buildGuidedSession(correct, LATER_MS),
    buildGuidedSession(incorrect, EARLIER_MS),
  ];
  expect(getFreshOutcomes(sessions)).toEqual([false]);
});

test('a second exam answer is not fresh even if the key was never shown', () => {
  const sessions = [buildScoredExam(incorrect, EARLIER_MS), buildScoredExam(correct, LATER_MS)];
  expect(getFreshOutcomes(sessions)).toEqual([false]);
});

test('an answer after the flashcard was revealed is not fresh', () => {
  const cards = buildFlashcardSession([{ question, grade: 'good' }], EARLIER_MS);
  expect(getFreshOutcomes([cards, buildGuidedSession(correct, LATER_MS)])).toEqual([]);
});

test('a flashcard that was skipped unrevealed leaves its question fresh', () => {
  const cards = buildFlashcardSession([{ question, grade: 'good' }], EARLIER_MS);
  const items = cards.items.map((item) => ({ ...item, revealedAt: null, response: null }));
  expect(getFreshOutcomes([{ ...cards, items }, buildGuidedSession(correct, LATER_MS)])).toEqual([
    true,
  ]);
});

test('an answer after a key reveal is not fresh', () => {
  expect(
    getFreshOutcomes([buildGuidedSession(correct, LATER_MS)], [buildReveal(EARLIER_MS)]),
  ).toEqual([]);
});

test('reviewing an exam keeps its answers fresh', () => {
  expect(getFreshOutcomes([buildScoredExam(correct, EARLIER_MS)], [buildReveal(LATER_MS)])).toEqual(
    [true],
  );
});

test('an answer in a paused exam is not evidence', () => {
  const exam = buildScoredExam(correct, EARLIER_MS);
  expect(
    getFreshOutcomes([{ ...exam, status: 'paused', submittedAt: null, scorePercent: null }]),
  ).toEqual([]);
});

test('an abandoned exam leaves its questions fresh', () => {
  const exam: Session = { ...buildScoredExam(incorrect, EARLIER_MS), status: 'abandoned' };
  expect(getFreshOutcomes([exam, buildGuidedSession(correct, LATER_MS)])).toEqual([true]);
});

test('an unanswered exam item leaves its question fresh', () => {
  const items = [{ ...createQuestionItem(question), wasShown: true, isCorrect: false }];
  const exam = { ...buildScoredExam(incorrect, EARLIER_MS), items };
  expect(getFreshOutcomes([exam, buildGuidedSession(correct, LATER_MS)])).toEqual([true]);
});

test('fresh answers are ordered newest first', () => {
  const answers = [...incorrect, { question: buildQuestion({ id: 'other' }), isCorrect: true }];
  expect(getFreshOutcomes([buildGuidedSession(answers)])).toEqual([true, false]);
});

test('an answer expires after 90 days', () => {
  const sessions = [buildGuidedSession(correct, EARLIER_MS)];
  expect(getFreshOutcomes(sessions, [], Date.parse('2027-04-04'))).toEqual([true]);
  expect(getFreshOutcomes(sessions, [], Date.parse('2027-04-05'))).toEqual([]);
});
