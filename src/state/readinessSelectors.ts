import { domains } from '../catalog/blueprint';
import { questions } from '../catalog/questions';
import type { History } from '../domain/history/history';
import { createDailyPlan, type PlanInput } from '../domain/plan/dailyPlan';
import { deriveDayActivity, getTaskProgress } from '../domain/plan/taskProgress';
import { deriveRevealTimes, findFreshAnswers } from '../domain/readiness/freshAnswers';
import { assessReadiness, type Readiness } from '../domain/readiness/readiness';
import { deriveResultLog } from '../domain/stats/resultLog';
import { memoizeByReference } from './memoize';

const selectResultLog = memoizeByReference(deriveResultLog);

export type TodayPlan = ReturnType<typeof selectTodayPlan>;

export function selectReadiness(
  { sessions, keyReveals }: Pick<History, 'sessions' | 'keyReveals'>,
  nowMs: number,
): Readiness {
  const resultLog = selectResultLog(sessions);
  const revealTimes = deriveRevealTimes(sessions, keyReveals);
  const freshAnswers = findFreshAnswers(resultLog, revealTimes);
  const freshQuestions = questions.filter(
    ({ id }) => !revealTimes.has(id) && !resultLog.get(id)?.some(({ item }) => item.response),
  );
  return assessReadiness({ freshAnswers, freshQuestions, domains, nowMs });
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
  const resultLog = selectResultLog(sessions);
  const revealTimes = deriveRevealTimes(sessions, keyReveals);
  const plan = createDailyPlan({
    domains,
    questions,
    sessions,
    resultLog,
    revealTimes,
    settings,
    nowMs,
  });
  const activity = deriveDayActivity({ sessions, drillAttempts, resultLog, nowMs });
  return {
    ...plan,
    tasks: plan.tasks.map((task) => getTaskProgress(task, activity)),
    extraExam: plan.extraExam && getTaskProgress(plan.extraExam, activity),
  };
}
