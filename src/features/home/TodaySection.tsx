import { useMemo } from 'react';
import type { History } from '../../domain/history/history';
import type { ExamMode } from '../../domain/history/session';
import { countDaysUntil } from '../../domain/time/calendarDate';
import { selectSeenCount } from '../../state/exposureSelectors';
import { useStoreState } from '../../state/hooks';
import { selectTodayPlan, type TodayPlan } from '../../state/readinessSelectors';
import { ListCard } from '../../ui/ListCard';
import { SectionHeader } from '../../ui/SectionHeader';
import { BankProgress } from './BankProgress';
import { TaskRow } from './TaskRow';
import { useTaskFlow } from './useTaskFlow';

type Props = {
  history: History;
  nowMs: number;
  onStartExam: (mode: ExamMode) => void;
  onSetExamDate: () => void;
};

function getPlanTitle({ tasks, extraExam }: TodayPlan): string {
  if (tasks.some(({ remainingCount }) => remainingCount > 0)) return 'Today';
  return extraExam && extraExam.remainingCount > 0 ? 'Only an exam left' : 'Done for today';
}

export function TodaySection({
  history: { sessions, keyReveals, drillAttempts },
  nowMs,
  onStartExam,
  onSetExamDate,
}: Props) {
  const startTask = useTaskFlow(sessions, onStartExam);
  const examDate = useStoreState(({ settings }) => settings.examDate);
  const dailyMinuteCount = useStoreState(({ settings }) => settings.dailyMinuteCount);
  const plan = useMemo(
    () =>
      selectTodayPlan(
        { sessions, keyReveals, drillAttempts },
        { examDate, dailyMinuteCount },
        nowMs,
      ),
    [sessions, keyReveals, drillAttempts, examDate, dailyMinuteCount, nowMs],
  );
  const hasUpcomingDate = examDate !== null && countDaysUntil(examDate, nowMs) >= 0;
  const dateLink = { label: 'Set exam date', onPress: onSetExamDate };

  return (
    <>
      <SectionHeader title={getPlanTitle(plan)} link={hasUpcomingDate ? undefined : dateLink} />
      <ListCard>
        {plan.tasks.map((task) => (
          <TaskRow key={task.kind} task={task} onStart={startTask} />
        ))}
        {plan.extraExam && (
          <TaskRow task={plan.extraExam} note="On top of your daily time" onStart={startTask} />
        )}
        <BankProgress plan={plan} seenCount={selectSeenCount({ sessions, keyReveals })} />
      </ListCard>
    </>
  );
}
