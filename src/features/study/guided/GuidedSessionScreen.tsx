import { findQuestion } from '../../../catalog/questions';
import { isGuidedSession } from '../../../domain/history/session';
import { getCurrentQuestionId } from '../../../domain/study/studySession';
import type { RootScreenProps } from '../../../routes';
import { useSession } from '../../../state/hooks';
import { UnavailableStep } from '../UnavailableStep';
import { GuidedQuestion } from './GuidedQuestion';
import { GuidedSummary } from './GuidedSummary';

export function GuidedSessionScreen({ route }: RootScreenProps<'GuidedSession'>) {
  const session = useSession(route.params.sessionId, isGuidedSession);
  if (!session) return null;
  if (session.status === 'submitted') return <GuidedSummary session={session} />;
  const question = findQuestion(getCurrentQuestionId(session));
  if (!question) return <UnavailableStep session={session} />;
  return (
    <GuidedQuestion
      key={`${session.id}:${session.currentIndex}`}
      session={session}
      question={question}
    />
  );
}
