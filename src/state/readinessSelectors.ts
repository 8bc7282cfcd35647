import { startOfDay } from 'date-fns/startOfDay';
import { domains } from '../catalog/blueprint';
import { questions } from '../catalog/questions';
import type { History } from '../domain/history/history';
import { createDailyPlan, type DailyPlan, type PlanInput } from '../domain/plan/dailyPlan';
import { deriveDayActivity, getTaskProgress } from '../domain/plan/taskProgress';
import { findFreshAnswers } from '../domain/readiness/freshAnswers';
import { assessReadiness, type Readiness } from '../domain/readiness/readiness';
import { listUnseenQuestions, selectExposure } from './exposureSelectors';
import { createDependencyCache } from './memoize';

const getCachedPlan = createDependencyCache<DailyPlan>();

export type TodayPlan = ReturnType<typeof selectTodayPlan>;

export function selectReadiness(
  { sessions, keyReveals }: Pick<History, 'sessions' | 'keyReveals'>,
  nowMs: number,
): Readiness {
  const exposure = selectExposure({ sessions, keyReveals });
  const freshAnswers = findFreshAnswers(exposure, nowMs);
  const freshQuestions = listUnseenQuestions(exposure);
  return assessReadiness({ freshAnswers, freshQuestions, domains });
}

export function selectTodayPlan(
  {
    sessions,
    keyReveals,
    drillAttempts,
  }: Pick<History, 'sessions' | 'keyReveals' | 'drillAttempts'>,
  settings: PlanInput['settings'],
  nowMs: number,
) {
  const { resultLog, revealTimes } = selectExposure({ sessions, keyReveals });
  const dayStartAt = startOfDay(nowMs).toISOString();
  // The plan reads only records from before `dayStartAt`. A session that started today has none,
  // unless the clock was set back during it.
  const earlierSessions = sessions.filter(({ startedAt }) => startedAt < dayStartAt);
  const plan = getCachedPlan(
    [dayStartAt, settings.examDate, settings.dailyMinuteCount, keyReveals, ...earlierSessions],
    () =>
      createDailyPlan({ domains, questions, sessions, resultLog, revealTimes, settings, nowMs }),
  );
  const activity = deriveDayActivity({ sessions, drillAttempts, resultLog, nowMs });
  return {
    ...plan,
    tasks: plan.tasks.map((task) => getTaskProgress(task, activity)),
    extraExam: plan.extraExam && getTaskProgress(plan.extraExam, activity),
  };
}
