import { useMemo } from 'react';
import type { History } from '../../domain/history/history';
import type { ExamMode } from '../../domain/history/session';
import { countDaysUntil } from '../../domain/time/calendarDate';
import { useAppNavigation } from '../../routes';
import { selectSeenPercent } from '../../state/exposureSelectors';
import { useStoreState } from '../../state/hooks';
import { selectTodayPlan } from '../../state/readinessSelectors';
import { ListCard } from '../../ui/ListCard';
import { SectionHeader } from '../../ui/SectionHeader';
import { BankProgress } from './BankProgress';
import { TaskRow } from './TaskRow';
import { useTaskFlow } from './useTaskFlow';

type Props = { history: History; nowMs: number; onStartExam: (mode: ExamMode) => void };

export function TodaySection({
  history: { sessions, keyReveals, drillAttempts },
  nowMs,
  onStartExam,
}: Props) {
  const navigation = useAppNavigation();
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
  const isComplete = plan.tasks.every(({ remainingCount }) => remainingCount === 0);
  const hasUpcomingDate = examDate !== null && countDaysUntil(examDate, nowMs) >= 0;
  const dateLink = { label: 'Set exam date', onPress: () => navigation.navigate('Settings') };

  return (
    <>
      <SectionHeader
        title={isComplete ? 'Done for today' : 'Today'}
        link={hasUpcomingDate ? undefined : dateLink}
      />
      <ListCard>
        {plan.tasks.map((task) => (
          <TaskRow key={task.kind} task={task} onStart={startTask} />
        ))}
        {plan.extraExam && (
          <TaskRow task={plan.extraExam} note="On top of your daily time" onStart={startTask} />
        )}
        <BankProgress plan={plan} seenPercent={selectSeenPercent({ sessions, keyReveals })} />
      </ListCard>
    </>
  );
}
