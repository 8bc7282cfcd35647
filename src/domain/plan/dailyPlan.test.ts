import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';
import { buildHistory, HISTORY_SIZES } from '../../../testing/builders/history';
import {
  buildActiveExam,
  buildFlashcardSession,
  buildGuidedSession,
  buildScoredExam,
} from '../../../testing/builders/sessions';
import { domains } from '../../catalog/blueprint';
import { questions } from '../../catalog/questions';
import { countWhere } from '../collections/arrays';
import { getDomainId } from '../content/blueprint';
import type { Question } from '../content/question';
import { isFlashcardSession, type Session } from '../history/session';
import { DAILY_MINUTE_COUNTS, type Settings } from '../settings/settings';
import { deriveRevealTimes } from '../stats/exposure';
import { deriveResultLog } from '../stats/resultLog';
import { toCalendarDate } from '../time/calendarDate';
import { createDailyPlan } from './dailyPlan';
import { sumMinutes, type TaskKind } from './planTask';
import { deriveDayActivity, getTaskProgress } from './taskProgress';

const NOW_MS = Date.parse('2027-01-09T12:00');

type Options = { daysLeft?: number; dailyMinuteCount?: Settings['dailyMinuteCount'] };

const getTimeMs = (dayOffset: number) => addDays(NOW_MS, dayOffset).getTime();
const toAnswers = (answered: readonly Question[], isCorrect = true) =>
  answered.map((question) => ({ question, isCorrect }));
const buildStudy = (answered: readonly Question[], dayOffset: number, isCorrect = true) =>
  buildGuidedSession(toAnswers(answered, isCorrect), getTimeMs(dayOffset));
const tenQuestions = questions.slice(0, 10);

function planDay(sessions: readonly Session[], { daysLeft, dailyMinuteCount = 30 }: Options = {}) {
  const examDate = daysLeft === undefined ? null : toCalendarDate(getTimeMs(daysLeft));
  const records = { sessions, resultLog: deriveResultLog(sessions), nowMs: NOW_MS };
  const cards = sessions.filter(isFlashcardSession).flatMap(({ items }) => items);
  const revealTimes = deriveRevealTimes(cards);
  const plan = createDailyPlan({
    ...records,
    domains,
    questions,
    revealTimes,
    settings: { examDate, dailyMinuteCount },
  });
  const activity = deriveDayActivity({ ...records, drillAttempts: [] });
  return {
    ...plan,
    kinds: plan.tasks.map(({ kind }) => kind),
    findTask: (kind: TaskKind) =>
      plan.tasks.map((task) => getTaskProgress(task, activity)).find((task) => task.kind === kind),
  };
}

test('the tasks fit the daily time for any setting and exam date', () => {
  const { sessions } = buildHistory(HISTORY_SIZES.sample, getTimeMs(-8));
  fc.assert(
    fc.property(
      fc.constantFrom(...DAILY_MINUTE_COUNTS),
      fc.integer({ min: -2, max: 30 }),
      (dailyMinuteCount, daysLeft) => {
        const minuteCount = sumMinutes(planDay(sessions, { dailyMinuteCount, daysLeft }).tasks);
        expect(minuteCount).toBeGreaterThan(0);
        expect(minuteCount).toBeLessThanOrEqual(dailyMinuteCount);
      },
    ),
    { numRuns: 25 },
  );
});

describe('new questions', () => {
  test('most go to the weakest objective', () => {
    const answers = questions
      .filter((_, index) => index % 2 === 0)
      .map((question) => ({ question, isCorrect: question.objectiveId !== '5.2' }));
    const planned =
      planDay([buildGuidedSession(answers, getTimeMs(-2))]).findTask('newQuestions')?.questions ??
      [];
    expect(countWhere(planned, ({ objectiveId }) => objectiveId === '5.2')).toBeGreaterThan(
      planned.length / 2,
    );
  });

  test('with equal weakness, a heavier domain gets more', () => {
    const planned =
      planDay([], { dailyMinuteCount: 120 }).findTask('newQuestions')?.questions ?? [];
    const countInDomain = (id: string) =>
      countWhere(planned, ({ objectiveId }) => getDomainId(objectiveId) === id);
    expect(countInDomain('5')).toBeGreaterThan(countInDomain('3'));
  });

  test.each([
    [272, 2],
    [270, undefined],
  ])('with %d unseen, the target count is %s', (unseenCount, expected) => {
    const plan = planDay([buildStudy(questions.slice(unseenCount), -3)]);
    expect(plan.findTask('newQuestions')?.targetCount).toBe(expected);
  });

  test('a weak domain keeps its share of the reserve', () => {
    const isSecurity = ({ objectiveId }: Question) => getDomainId(objectiveId) === '4';
    const plan = planDay([buildStudy(questions.filter(isSecurity).slice(36), -3, false)], {
      dailyMinuteCount: 120,
    });
    expect(plan.findTask('newQuestions')?.questions.filter(isSecurity)).toEqual([]);
  });

  test('repeats fill the time once the bank is used up', () => {
    const plan = planDay([buildStudy(questions, -3)]);
    expect(plan.findTask('repeats')?.questions.slice(0, 10)).toEqual(tenQuestions);
    expect(sumMinutes(plan.tasks)).toBe(30);
  });
});

describe('exams', () => {
  test.each([
    [-6, false],
    [-7, true],
  ])('with the first session on day %d, a checkpoint is planned: %s', (dayOffset, expected) => {
    expect(planDay([buildStudy(tenQuestions, dayOffset)]).kinds.includes('checkpoint')).toBe(
      expected,
    );
  });

  test('a checkpoint that was skipped no longer displaces study', () => {
    const plan = planDay([buildStudy(tenQuestions, -8), buildStudy(tenQuestions, -1)]);
    expect(plan.kinds).toContain('newQuestions');
    expect(plan.extraExam?.kind).toBe('checkpoint');
  });

  test('a simulation that exceeds the daily time is offered as an extra', () => {
    const plan = planDay([buildStudy(tenQuestions, -1)], { daysLeft: 9 });
    expect(plan.kinds).not.toContain('simulation');
    expect(plan.extraExam?.kind).toBe('simulation');
  });

  test('no exam is planned before the first answer', () => {
    expect(planDay([], { daysLeft: 9 }).extraExam).toBeNull();
  });

  test('a simulation taken two days early counts', () => {
    const exam = buildScoredExam(toAnswers(tenQuestions), getTimeMs(-2), 'simulation');
    expect(planDay([exam], { daysLeft: 9 }).extraExam).toBeNull();
  });

  test('no exam is planned 1 day before `examDate`', () => {
    expect(planDay([buildStudy(tenQuestions, -20)], { daysLeft: 1 }).extraExam).toBeNull();
  });

  test('the questions of a paused exam are withheld', () => {
    const sessions = [
      buildStudy(tenQuestions, -2, false),
      buildActiveExam(tenQuestions.slice(1), getTimeMs(-1)),
    ];
    expect(planDay(sessions).findTask('misses')?.questions).toEqual(tenQuestions.slice(0, 1));
  });
});

describe('exam date', () => {
  const sessions = [buildStudy(tenQuestions, -2, false)];

  test('the exam day has at most 15 minutes and no new questions', () => {
    const plan = planDay(sessions, { daysLeft: 0, dailyMinuteCount: 120 });
    expect(plan.kinds).not.toContain('newQuestions');
    expect(sumMinutes(plan.tasks)).toBeLessThanOrEqual(15);
  });

  test('a past date plans like no date', () => {
    expect(planDay(sessions, { daysLeft: -1 }).tasks).toEqual(planDay(sessions).tasks);
  });
});

describe('progress', () => {
  test('a miss that was answered today leaves the remaining work, even if missed again', () => {
    const sessions = [
      buildStudy(tenQuestions, -1, false),
      buildStudy(tenQuestions.slice(0, 4), 0, false),
    ];
    expect(planDay(sessions).findTask('misses')).toMatchObject({
      targetCount: 10,
      remainingMinuteCount: 6,
      remainingQuestions: tenQuestions.slice(4),
    });
  });

  test('new questions that were answered outside the plan count', () => {
    expect(
      planDay([buildStudy(questions.slice(0, 30), 0)]).findTask('newQuestions')?.remainingCount,
    ).toBe(0);
  });

  test('every new question that was answered in an exam counts', () => {
    const task = planDay([buildScoredExam(toAnswers(tenQuestions), NOW_MS)]).findTask(
      'newQuestions',
    );
    expect(task?.remainingCount).toBe(Number(task?.targetCount) - 10);
  });

  test('a due card that is graded Again is done for the day', () => {
    const cards = tenQuestions.map((question) => ({ question, grade: 'again' as const }));
    const sessions = [-1, 0].map((dayOffset) => buildFlashcardSession(cards, getTimeMs(dayOffset)));
    expect(planDay(sessions).findTask('flashcards')).toMatchObject({
      targetCount: 10,
      remainingCount: 0,
    });
  });
});
