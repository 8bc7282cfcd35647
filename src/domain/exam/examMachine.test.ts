import fc from 'fast-check';
import { createActor } from 'xstate';
import { buildQuestions } from '../../../testing/builders/questions';
import { buildActiveExam, TEST_NOW_MS } from '../../../testing/builders/sessions';
import { createExamMachine } from './examMachine';

const MINUTE_MS = 60_000;
const QUESTIONS = buildQuestions(4, 'question');
const machine = createExamMachine(() => Date.now(), {
  findQuestion: (questionId) => QUESTIONS.find(({ id }) => id === questionId),
});

function startExam(session = buildActiveExam(QUESTIONS, Date.now())) {
  const actor = createActor(machine, { input: session }).start();
  return {
    sendEvent: (type) => actor.send({ type }),
    openItem: (itemIndex) => actor.send({ type: 'EDIT', itemIndex, edit: { type: 'open' } }),
    selectKey: (itemIndex) =>
      actor.send({
        type: 'EDIT',
        itemIndex,
        edit: { type: 'toggleOption', question: QUESTIONS[itemIndex], optionId: 'a' },
      }),
    getSession: () => actor.getSnapshot().context.session,
    getRemainingMs: () => actor.getSnapshot().context.remainingMs,
  };
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW_MS }));

test('the time left comes from the clock, not from the number of ticks', () => {
  const exam = startExam();
  jest.setSystemTime(TEST_NOW_MS + 10 * MINUTE_MS);
  jest.advanceTimersByTime(1000);
  expect(exam.getRemainingMs()).toBe(20 * MINUTE_MS - 1000);
});

test('the exam is still active 1 ms before its deadline', () => {
  const exam = startExam();
  jest.advanceTimersByTime(30 * MINUTE_MS - 1);
  expect(exam.getSession().status).toBe('active');
});

test('at the deadline, the exam expires with unanswered items scored as wrong', () => {
  const exam = startExam();
  exam.selectKey(0);
  jest.advanceTimersByTime(30 * MINUTE_MS);
  expect(exam.getSession()).toMatchObject({ status: 'expired', scorePercent: 25 });
});

test('an answer after the deadline is ignored, even before the next tick', () => {
  const exam = startExam();
  jest.setSystemTime(TEST_NOW_MS + 30 * MINUTE_MS);
  exam.selectKey(0);
  expect(exam.getSession().items[0].response).toBeNull();
});

test('an exam restored after its deadline is submitted at that deadline', () => {
  const session = buildActiveExam(QUESTIONS, TEST_NOW_MS - 120 * MINUTE_MS);
  expect(startExam(session).getSession()).toMatchObject({
    status: 'expired',
    submittedAt: session.deadlineAt,
  });
});

test('with 20:00 left, setting the clock back an hour leaves at most 20:00', () => {
  const exam = startExam();
  jest.advanceTimersByTime(10 * MINUTE_MS);
  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
  jest.advanceTimersByTime(2000);
  expect(exam.getRemainingMs()).toBe(20 * MINUTE_MS - 1000);
});

test('no sequence of events and clock changes increases the time left', () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom('PAUSE', 'RESUME'),
    fc.integer({ min: -60 * MINUTE_MS, max: 10 * MINUTE_MS }),
  );
  fc.assert(
    fc.property(fc.array(stepArbitrary), (steps) => {
      jest.clearAllTimers();
      const exam = startExam();
      for (const [eventType, clockOffsetMs] of steps) {
        const previousRemainingMs = exam.getRemainingMs();
        jest.setSystemTime(Date.now() + clockOffsetMs);
        exam.sendEvent(eventType);
        jest.advanceTimersByTime(1000);
        expect(exam.getRemainingMs()).toBeLessThanOrEqual(previousRemainingMs);
      }
    }),
  );
});

test('pausing stores the time left and clears the deadline', () => {
  const exam = startExam();
  jest.advanceTimersByTime(MINUTE_MS);
  exam.sendEvent('PAUSE');
  expect(exam.getSession()).toMatchObject({
    status: 'paused',
    remainingMs: 29 * MINUTE_MS,
    deadlineAt: null,
  });
});

test('resuming sets a new deadline from the time left', () => {
  const exam = startExam();
  exam.sendEvent('PAUSE');
  jest.advanceTimersByTime(60 * MINUTE_MS);
  exam.sendEvent('RESUME');
  expect(exam.getSession().deadlineAt).toBe('2027-01-09T13:30:00.000Z');
});

test('a paused exam accepts no answer', () => {
  const exam = startExam();
  exam.sendEvent('PAUSE');
  exam.selectKey(0);
  expect(exam.getSession().items[0].response).toBeNull();
});

test.each([
  [9000, 0],
  [10_000, 10_000],
])(
  'after %d ms without a change, stored `remainingMs` has decreased by %d ms',
  (elapsedMs, expectedMs) => {
    const exam = startExam();
    jest.advanceTimersByTime(elapsedMs);
    expect(exam.getSession().remainingMs).toBe(30 * MINUTE_MS - expectedMs);
  },
);

test('time is attributed to the item on screen, and paused time to none', () => {
  const exam = startExam();
  jest.advanceTimersByTime(15_000);
  exam.openItem(2);
  exam.sendEvent('PAUSE');
  jest.advanceTimersByTime(MINUTE_MS);
  exam.sendEvent('RESUME');
  jest.advanceTimersByTime(4000);
  exam.sendEvent('SUBMIT');
  expect(exam.getSession().items.map(({ durationMs }) => durationMs)).toEqual([15_000, 0, 4000, 0]);
});

test('a submitted exam does not expire', () => {
  const exam = startExam();
  exam.sendEvent('SUBMIT');
  jest.advanceTimersByTime(31 * MINUTE_MS);
  expect(exam.getSession().status).toBe('submitted');
});

test.each(['active', 'paused', 'submitted', 'expired'])(
  'discarding an exam that is %s abandons it',
  (status) => {
    const exam = startExam({ ...buildActiveExam(QUESTIONS), status });
    exam.sendEvent('DISCARD');
    expect(exam.getSession().status).toBe('abandoned');
  },
);

test('a question removed from the bank is left out of the score', () => {
  const exam = startExam(buildActiveExam([QUESTIONS[0], ...buildQuestions(1, 'removed')]));
  exam.selectKey(0);
  exam.sendEvent('SUBMIT');
  expect(exam.getSession().scorePercent).toBe(100);
});
