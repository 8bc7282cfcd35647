import type { ExamMode, Session, StudySession } from '../../domain/history/session';
import { getPlannedLabLevel } from '../../domain/plan/labLevel';
import type { TaskKind } from '../../domain/plan/planTask';
import type { TaskProgress } from '../../domain/plan/taskProgress';
import { useLabFlow } from '../../flows/useLabFlow';
import { useStudyFlow } from '../../flows/useStudyFlow';
import { useAppNavigation } from '../../routes';
import { selectLabStats } from '../../state/labSelectors';

/** Returns a function that starts what remains of a task. */
export function useTaskFlow(sessions: readonly Session[], startExam: (mode: ExamMode) => void) {
  const navigation = useAppNavigation();
  const { startSession } = useStudyFlow();
  const { resumeOrStartLab } = useLabFlow();

  return function startTask({
    kind,
    remainingCount: targetCount,
    remainingQuestions: questions,
  }: TaskProgress): void {
    const startStudy = (mode: StudySession['mode']) =>
      startSession({ mode, questions, questionCount: questions.length });
    const starters: Record<TaskKind, () => void> = {
      misses: () => startStudy('review'),
      newQuestions: () => startStudy('guided'),
      repeats: () => startStudy('review'),
      flashcards: () => startStudy('flashcards'),
      port: () => navigation.navigate('Drill', { kind: 'port', targetCount }),
      subnet: () => navigation.navigate('Drill', { kind: 'subnet', targetCount }),
      lab: () => resumeOrStartLab({ level: getPlannedLabLevel(selectLabStats(sessions)) }),
      checkpoint: () => startExam('checkpoint'),
      simulation: () => startExam('simulation'),
      pbq: () => navigation.navigate('PbqList'),
    };
    starters[kind]();
  };
}
