import type { Question } from '../domain/content/question';
import { EMPTY_SCOPE, type Scope, type StudySession } from '../domain/history/session';
import { useAppNavigation } from '../routes';
import { useActions } from '../state/hooks';
import type { StudyRequest } from '../state/studyActions';

export const QUICK_PRACTICE_QUESTION_COUNT = 10;

const STUDY_ROUTE_NAMES: readonly string[] = ['GuidedSession', 'Flashcards'];

/** Starts or continues a study session, from any screen. */
export function useStudyFlow() {
  const navigation = useAppNavigation();
  const { startStudySession } = useActions();

  function openSession({ id, mode }: StudySession): void {
    // One session is open at a time: Back must not lead to the screen of the one that just ended.
    const { routes } = navigation.getState();
    const previousIndex = routes.findIndex(({ name }) => STUDY_ROUTE_NAMES.includes(name));
    if (previousIndex >= 0) navigation.pop(routes.length - previousIndex);
    navigation.navigate(mode === 'flashcards' ? 'Flashcards' : 'GuidedSession', { sessionId: id });
  }

  function startSession(request: StudyRequest): void {
    const session = startStudySession(request);
    if (session) openSession(session);
  }

  function startPractice(scope: Partial<Scope> = {}): void {
    startSession({
      mode: 'guided',
      scope: { ...EMPTY_SCOPE, ...scope },
      isHardOnly: false,
      questionCount: QUICK_PRACTICE_QUESTION_COUNT,
    });
  }

  function startReview(questions: readonly Question[]): void {
    startSession({ mode: 'review', questions, questionCount: questions.length });
  }

  return { openSession, startSession, startPractice, startReview };
}
