import { isGuidedSession } from '../../../domain/history/session';
import type { RootScreenProps } from '../../../routes';
import { useSession } from '../../../state/hooks';
import { SessionStep } from '../SessionStep';
import { GuidedQuestion } from './GuidedQuestion';
import { GuidedSummary } from './GuidedSummary';

export function GuidedSessionScreen({ route }: RootScreenProps<'GuidedSession'>) {
  const session = useSession(route.params.sessionId, isGuidedSession);
  if (!session) return null;
  if (session.status === 'submitted') return <GuidedSummary session={session} />;
  return (
    <SessionStep
      key={session.id}
      session={session}
      renderQuestion={(question) => <GuidedQuestion session={session} question={question} />}
    />
  );
}
