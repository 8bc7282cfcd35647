import type { ExamMode, StudySession } from '../../domain/history/session';
import type { TaskKind } from '../../domain/plan/planTask';
import type { TaskProgress } from '../../domain/plan/taskProgress';
import { useStudyFlow } from '../../flows/useStudyFlow';
import { useAppNavigation } from '../../routes';

/** Returns a function that starts what remains of a task. */
export function useTaskFlow(startExam: (mode: ExamMode) => void) {
  const navigation = useAppNavigation();
  const { startSession } = useStudyFlow();

  return function startTask({ kind, remainingQuestions: questions }: TaskProgress): void {
    const startStudy = (mode: StudySession['mode']) =>
      startSession({ mode, questions, questionCount: questions.length });
    const starters: Record<TaskKind, () => void> = {
      misses: () => startStudy('review'),
      newQuestions: () => startStudy('guided'),
      repeats: () => startStudy('review'),
      flashcards: () => startStudy('flashcards'),
      port: () => navigation.navigate('DrillsTab'),
      subnet: () => navigation.navigate('DrillsTab'),
      lab: () => navigation.navigate('DrillsTab'),
      checkpoint: () => startExam('checkpoint'),
      simulation: () => startExam('simulation'),
    };
    starters[kind]();
  };
}
