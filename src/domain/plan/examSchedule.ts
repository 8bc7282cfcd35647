import type { ScoredExam } from '../exam/scoring';
import type { ExamMode } from '../history/session';
import { getDayNumber } from '../time/calendarDate';
import type { DaySnapshot } from './daySnapshot';

/** A simulation falls due this many days before the exam date. Ascending. */
export const SIMULATION_LEAD_DAYS = [3, 9, 16];
/** A simulation that was taken this many days before its due day still counts. */
const EARLY_TOLERANCE_DAYS = 2;
const EXAM_INTERVAL_DAYS = 7;
/** No practice exam is planned with fewer days left. */
const MIN_DAYS_LEFT = 2;

type DueExam = { mode: ExamMode; dueDay: number };
type ExamHistory = Pick<DaySnapshot, 'dayNumber' | 'records' | 'scoredExams' | 'firstSessionAt'>;

/** -Infinity without an exam. */
function getLastExamDay(exams: readonly ScoredExam[]): number {
  const lastExam = exams.at(-1);
  return lastExam ? getDayNumber(lastExam.submittedAt) : -Infinity;
}

function findFinalSimulation({ scoredExams }: ExamHistory, dueDay: number): DueExam | null {
  const lastDay = getLastExamDay(scoredExams.filter(({ mode }) => mode === 'simulation'));
  return lastDay < dueDay - EARLY_TOLERANCE_DAYS ? { mode: 'simulation', dueDay } : null;
}

function findWeeklyExam(history: ExamHistory, mode: ExamMode): DueExam | null {
  if (!history.firstSessionAt) return null;
  const lastDay = Math.max(
    getDayNumber(history.firstSessionAt),
    getLastExamDay(history.scoredExams),
  );
  const dueDay = lastDay + EXAM_INTERVAL_DAYS;
  return dueDay <= history.dayNumber ? { mode, dueDay } : null;
}

function hasAnswers({ records }: ExamHistory): boolean {
  return records.some(({ results }) => results.some(({ item }) => item.response));
}

/** `daysLeft` is null without an upcoming exam date. */
export function findDueExam(
  history: ExamHistory,
  daysLeft: number | null,
  hasNewQuestions: boolean,
): DueExam | null {
  if (!hasAnswers(history)) return null;
  if (daysLeft === null)
    return findWeeklyExam(history, hasNewQuestions ? 'checkpoint' : 'simulation');
  if (daysLeft < MIN_DAYS_LEFT) return null;
  const leadDays = SIMULATION_LEAD_DAYS.find((days) => daysLeft <= days);
  return leadDays === undefined
    ? findWeeklyExam(history, 'checkpoint')
    : findFinalSimulation(history, history.dayNumber + daysLeft - leadDays);
}
