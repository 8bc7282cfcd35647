import { findQuestion } from '../../../catalog/questions';
import { isFlashcardSession } from '../../../domain/history/session';
import { getCurrentQuestionId } from '../../../domain/study/studySession';
import type { RootScreenProps } from '../../../routes';
import { useSession } from '../../../state/hooks';
import { UnavailableStep } from '../UnavailableStep';
import { FlashcardStep } from './FlashcardStep';
import { FlashcardSummary } from './FlashcardSummary';

export function FlashcardsScreen({ route }: RootScreenProps<'Flashcards'>) {
  const session = useSession(route.params.sessionId, isFlashcardSession);
  if (!session) return null;
  if (session.status === 'submitted') return <FlashcardSummary session={session} />;
  const question = findQuestion(getCurrentQuestionId(session));
  if (!question) return <UnavailableStep session={session} />;
  return (
    <FlashcardStep
      key={`${session.id}:${session.currentIndex}`}
      session={session}
      question={question}
    />
  );
}
