import { isFlashcardSession } from '../../../domain/history/session';
import type { RootScreenProps } from '../../../routes';
import { useSession } from '../../../state/hooks';
import { SessionStep } from '../SessionStep';
import { FlashcardStep } from './FlashcardStep';
import { FlashcardSummary } from './FlashcardSummary';

export function FlashcardsScreen({ route }: RootScreenProps<'Flashcards'>) {
  const session = useSession(route.params.sessionId, isFlashcardSession);
  if (!session) return null;
  if (session.status === 'submitted') return <FlashcardSummary session={session} />;
  return (
    <SessionStep
      key={session.id}
      session={session}
      renderQuestion={(question) => <FlashcardStep session={session} question={question} />}
    />
  );
}
