import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useStudyFlow } from '../../flows/useStudyFlow';
import { useAppNavigation } from '../../routes';
import { useStoreState } from '../../state/hooks';
import { selectOpenStudySession } from '../../state/selectors';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

/** Asks for confirmation if starting would end a session whose screen is in the back stack. */
export function PracticeTopicButton({ topic }: { topic: string }) {
  const navigation = useAppNavigation();
  const { startPractice } = useStudyFlow();
  const openSession = useStoreState(({ history }) => selectOpenStudySession(history.sessions));
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  function startTopicPractice() {
    closeDialog();
    startPractice({ topics: [topic] });
  }

  function requestPractice() {
    const isSessionInBackStack = navigation
      .getState()
      .routes.some(
        ({ params }) => params && 'sessionId' in params && params.sessionId === openSession?.id,
      );
    if (isSessionInBackStack) setIsConfirming(true);
    else startTopicPractice();
  }

  return (
    <>
      <Button label="Practice this topic" onPress={requestPractice} />
      {isConfirming && openSession && (
        <Dialog
          icon={Play}
          title="End your current session?"
          message={`You are on ${openSession.currentIndex + 1} of ${openSession.items.length}. Practicing this topic ends that session and keeps your answers.`}
          buttons={[
            { label: 'End it and practice', onPress: startTopicPractice },
            { label: 'Keep my session', variant: 'plain', onPress: closeDialog },
          ]}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
