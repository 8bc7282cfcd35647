import { UnavailableItem } from '../../components/question/UnavailableItem';
import type { StudySession } from '../../domain/history/session';
import { useActions } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SessionHeader } from './SessionHeader';

export function UnavailableStep({ session }: { session: StudySession }) {
  const { leaveItem } = useActions();
  const target = { sessionId: session.id, itemIndex: session.currentIndex };
  return (
    <Screen
      header={<SessionHeader session={session} />}
      footer={<Button label="Next" onPress={() => leaveItem(target)} />}
    >
      <UnavailableItem />
    </Screen>
  );
}
