import { countWhere, getElement } from '../collections/arrays';
import type { Domain } from '../content/blueprint';
import type { Question } from '../content/question';
import { EXAM_FORMATS } from '../exam/examFormats';
import type { Settings } from '../settings/settings';
import { countDaysUntil, getDayNumber } from '../time/calendarDate';
import { takeDaySnapshot, type DaySnapshot, type SnapshotInput } from './daySnapshot';
import { findDueExam } from './examSchedule';
import { classifySeenQuestions } from './missSchedule';
import { rankNewQuestions } from './newQuestions';
import { createQuestionTask, createTask, sumMinutes, type PlanTask } from './planTask';

const EXAM_DAY_MINUTE_COUNT = 15;
const MAX_PRACTICE_SHARE = 1 / 3;
const MAX_FLASHCARD_SHARE = 1 / 4;
/** The share of question time that a backlog of misses cannot take from new questions. */
const MIN_NEW_QUESTION_SHARE = 1 / 3;

const PRACTICE_ROTATION = [
  createTask('lab'),
  createTask('subnet', 3),
  createTask('pbq'),
  createTask('port', 20),
];

export type PlanInput = SnapshotInput & {
  domains: readonly Domain[];
  settings: Pick<Settings, 'examDate' | 'dailyMinuteCount'>;
};

export type DailyPlan = {
  /** Together they never exceed the daily time. */
  tasks: PlanTask[];
  /** An exam that is due, and is offered on top of the daily time. */
  extraExam: PlanTask | null;
  isExamDay: boolean;
  unseenCount: number;
};

function planPractice(dayNumber: number, minuteCount: number): PlanTask[] {
  const tasks = PRACTICE_ROTATION.filter(
    (task) => sumMinutes([task]) <= minuteCount * MAX_PRACTICE_SHARE,
  );
  return tasks.length > 0 ? [getElement(tasks, Math.abs(dayNumber) % tasks.length)] : [];
}

function planStudy(
  snapshot: DaySnapshot,
  newQuestions: readonly Question[],
  minuteCount: number,
): PlanTask[] {
  const { dueMisses, repeats } = classifySeenQuestions(snapshot);
  const practiceTasks = planPractice(snapshot.dayNumber, minuteCount);
  const cardTask = createQuestionTask(
    'flashcards',
    snapshot.dueCards,
    minuteCount * MAX_FLASHCARD_SHARE,
  );
  const getMinutesAfter = (...tasks: PlanTask[]) =>
    minuteCount - sumMinutes([...practiceTasks, cardTask, ...tasks]);

  const minNewTask = createQuestionTask(
    'newQuestions',
    newQuestions,
    getMinutesAfter() * MIN_NEW_QUESTION_SHARE,
  );
  const missTask = createQuestionTask('misses', dueMisses, getMinutesAfter(minNewTask));
  const newTask = createQuestionTask('newQuestions', newQuestions, getMinutesAfter(missTask));
  const repeatTask = createQuestionTask('repeats', repeats, getMinutesAfter(missTask, newTask));
  return [missTask, newTask, repeatTask, cardTask, ...practiceTasks].filter(
    ({ targetCount }) => targetCount > 0,
  );
}

/** A date in the past plans like no date. */
function getDaysLeft({ settings: { examDate }, nowMs }: PlanInput): number | null {
  const daysLeft = examDate === null ? null : countDaysUntil(examDate, nowMs);
  return daysLeft !== null && daysLeft >= 0 ? daysLeft : null;
}

/** Otherwise an exam that the candidate skips would displace study every day. */
function hasStudiedSince({ lastSessionAt }: DaySnapshot, dayNumber: number): boolean {
  return lastSessionAt !== undefined && getDayNumber(lastSessionAt) >= dayNumber;
}

/** Reads only records from before the local day of `nowMs`, so the plan is the same all day. */
export function createDailyPlan(input: PlanInput): DailyPlan {
  const snapshot = takeDaySnapshot(input);
  const daysLeft = getDaysLeft(input);
  const isExamDay = daysLeft === 0;
  const minuteCount = isExamDay ? EXAM_DAY_MINUTE_COUNT : input.settings.dailyMinuteCount;
  const surplusQuestions = isExamDay ? [] : rankNewQuestions(snapshot, input.domains);

  const dueExam = findDueExam(snapshot, daysLeft, surplusQuestions.length > 0);
  const newQuestions =
    dueExam?.mode === 'checkpoint'
      ? rankNewQuestions(snapshot, input.domains, EXAM_FORMATS.checkpoint.questionCount)
      : surplusQuestions;
  const examTask = dueExam && createTask(dueExam.mode);
  const isExamIncluded =
    dueExam &&
    examTask &&
    sumMinutes([examTask]) <= minuteCount &&
    !hasStudiedSince(snapshot, dueExam.dueDay);
  const examTasks = isExamIncluded ? [examTask] : [];
  return {
    tasks: [
      ...examTasks,
      ...planStudy(snapshot, newQuestions, minuteCount - sumMinutes(examTasks)),
    ],
    extraExam: isExamIncluded ? null : examTask,
    isExamDay,
    unseenCount: countWhere(snapshot.records, ({ isUnseen }) => isUnseen),
  };
}
