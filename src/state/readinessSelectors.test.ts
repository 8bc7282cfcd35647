/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "Europe/Berlin"}
 */
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { completeTask } from '../../testing/builders/completeTask';
import { buildFlashcardSession } from '../../testing/builders/sessions';
import { objectives } from '../catalog/blueprint';
import { questions } from '../catalog/questions';
import { createRange } from '../domain/collections/arrays';
import { EMPTY_HISTORY, type History } from '../domain/history/history';
import { sumMinutes } from '../domain/plan/planTask';
import { createSeededRandom } from '../domain/random/random';
import type { Settings } from '../domain/settings/settings';
import { selectTodayPlan, type TodayPlan } from './readinessSelectors';

const FIRST_DAY = new Date('2026-10-12T00:00');
const EXAM_DATE = '2026-11-09';
const DAY_COUNT = 28;
const SKIPPED_DAY_INDEXES = [8, 9, 10];

const getRows = ({ tasks, extraExam }: TodayPlan) => (extraExam ? [...tasks, extraExam] : tasks);

function describeRows(plan: TodayPlan): string[] {
  return getRows(plan).map(
    (task) => `${task.kind} ${task.targetCount} ${task.questions.map(({ id }) => id).join()}`,
  );
}

/** Completes every row from midnight on, and reads the plan after each row and at 23:59:59.999. */
function followPlan(dailyMinuteCount: Settings['dailyMinuteCount']) {
  const random = createSeededRandom(dailyMinuteCount);
  const cards = questions.slice(0, 20).map((question) => ({ question, grade: 'good' as const }));
  let history: History = {
    ...EMPTY_HISTORY,
    sessions: [buildFlashcardSession(cards, addDays(FIRST_DAY, -1).getTime())],
  };
  const getPlan = (nowMs: number) =>
    selectTodayPlan(history, { examDate: EXAM_DATE, dailyMinuteCount }, nowMs);

  const dayIndexes = createRange(DAY_COUNT).filter((index) => !SKIPPED_DAY_INDEXES.includes(index));
  return dayIndexes.map((dayIndex) => {
    let nowMs = addDays(FIRST_DAY, dayIndex).getTime();
    const firstPlan = getPlan(nowMs);
    const laterPlans = getRows(firstPlan).map((task) => {
      history = completeTask(history, task, nowMs, random);
      nowMs += sumMinutes([task]) * 60_000;
      return getPlan(nowMs);
    });
    return { dayIndex, firstPlan, laterPlans, lastPlan: getPlan(endOfDay(nowMs).getTime()) };
  });
}

test('the four weeks include a change of UTC offset', () => {
  expect([FIRST_DAY, addDays(FIRST_DAY, DAY_COUNT)].map((day) => day.getTimezoneOffset())).toEqual([
    -120, -60,
  ]);
});

describe.each([15, 30, 90] as const)(
  'four weeks at %d minutes, with three days skipped',
  (dailyMinuteCount) => {
    let days: ReturnType<typeof followPlan>;
    beforeAll(() => {
      days = followPlan(dailyMinuteCount);
    });

    test("each day's list is the same from midnight to midnight", () => {
      for (const { firstPlan, laterPlans, lastPlan } of days) {
        for (const plan of [...laterPlans, lastPlan])
          expect(describeRows(plan)).toEqual(describeRows(firstPlan));
      }
    });

    test("each day's tasks fill the daily time exactly", () => {
      expect(new Set(days.map(({ firstPlan }) => sumMinutes(firstPlan.tasks)))).toEqual(
        new Set([dailyMinuteCount]),
      );
    });

    test('each row starts the day untouched and ends it complete', () => {
      for (const { firstPlan, lastPlan } of days) {
        for (const task of getRows(firstPlan)) expect(task.remainingCount).toBe(task.targetCount);
        for (const task of getRows(lastPlan)) expect(task.remainingCount).toBe(0);
      }
    });

    test('new questions cover all 25 objectives', () => {
      const objectiveIds = days
        .flatMap(({ firstPlan }) => firstPlan.tasks.filter(({ kind }) => kind === 'newQuestions'))
        .flatMap((task) => task.questions.map(({ objectiveId }) => objectiveId));
      expect(objectives).toHaveLength(25);
      expect(new Set(objectiveIds)).toEqual(new Set(objectives.map(({ id }) => id)));
    });

    test('simulations fall 16, 9 and 3 days before the date', () => {
      const simulationDays = days.filter(({ firstPlan }) =>
        getRows(firstPlan).some(({ kind }) => kind === 'simulation'),
      );
      expect(simulationDays.map(({ dayIndex }) => DAY_COUNT - dayIndex)).toEqual([16, 9, 3]);
    });
  },
);

test.each([30, 60, 120] as const)(
  'after 12 weeks at %d minutes, each of the last 3 simulations has 90 unseen questions',
  (dailyMinuteCount) => {
    const random = createSeededRandom(dailyMinuteCount);
    const settings = { examDate: '2027-01-04', dailyMinuteCount };
    let history: History = EMPTY_HISTORY;
    for (const dayIndex of createRange(84)) {
      let nowMs = addDays(FIRST_DAY, dayIndex).getTime();
      for (const task of getRows(selectTodayPlan(history, settings, nowMs))) {
        history = completeTask(history, task, nowMs, random);
        nowMs += sumMinutes([task]) * 60_000;
      }
    }

    const seenIds = new Set<string>();
    const unseenCounts = history.sessions.flatMap(({ mode, items }) => {
      const earlierCount = seenIds.size;
      for (const item of items) if ('questionId' in item) seenIds.add(item.questionId);
      return mode === 'simulation' ? seenIds.size - earlierCount : [];
    });
    expect(unseenCounts).toEqual([90, 90, 90]);
    expect(history.sessions.filter(({ mode }) => mode === 'checkpoint')).toHaveLength(9);
  },
);
