import { usePreventRemove } from '@react-navigation/native';
import { useSelector } from '@xstate/react';
import { useEffect, useState } from 'react';
import type { DeviceViewHandle } from '../../../components/lab/DeviceView';
import type { ExamActor } from '../../../domain/exam/examMachine';
import { useAppNavigation } from '../../../routes';
import { useActions, useServices, useStoreState } from '../../../state/hooks';
import { Hideable } from '../../../ui/Hideable';
import { Screen } from '../../../ui/Screen';
import { ActiveExam } from './ActiveExam';
import { ExamOverlay, type ExamPanel } from './ExamOverlay';
import { useLowTimeAnnouncement } from './ExamTimer';
import { PausedExam } from './PausedExam';

function useKeepAwake(isEnabled: boolean): void {
  const { setKeepAwake } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [isEnabled, setKeepAwake]);
}

function ExamRunner({ actor }: { actor: ExamActor }) {
  const navigation = useAppNavigation();
  const { pauseExam } = useActions();
  const status = useSelector(actor, ({ context }) => context.session.status);
  const sessionId = useSelector(actor, ({ context }) => context.session.id);
  const isLabItem = useSelector(
    actor,
    ({ context: { session } }) => session.items[session.currentIndex]?.kind === 'lab',
  );
  const [deviceView, setDeviceView] = useState<DeviceViewHandle | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const [panel, setPanel] = useState<ExamPanel | null>(null);
  const [resetCount, setResetCount] = useState(0);
  useKeepAwake(status === 'active');
  useLowTimeAnnouncement(actor);

  // Every change of status, expiry included, closes the open panel.
  const [previousStatus, setPreviousStatus] = useState(status);
  if (status !== previousStatus) {
    setPreviousStatus(status);
    setPanel(null);
  }

  // Auto-pause can interrupt a device's form. A paused exam accepts no edit, so Apply is not offered.
  const hasPausedDraft = status === 'paused' && deviceView?.hasUnappliedChanges === true;
  usePreventRemove(status === 'active' || (hasPausedDraft && !isLeaving), () => {
    if (hasPausedDraft) setPanel('leaveUnapplied');
    else if (deviceView) deviceView.requestClose();
    else setPanel('leave');
  });
  useEffect(() => {
    if (status === 'submitted' || status === 'expired') {
      navigation.replace('ExamResults', { sessionId });
    } else if (status === 'abandoned' || (status === 'paused' && isLeaving)) {
      navigation.goBack();
    }
  }, [status, isLeaving, navigation, sessionId]);

  function pauseAndLeave() {
    setPanel(null);
    setIsLeaving(true);
    pauseExam();
  }

  if (status !== 'active' && status !== 'paused') return <Screen>{null}</Screen>;
  return (
    <>
      {/* A lab's unapplied edits and transcripts are view state: a pause keeps them, a reset does not. */}
      {(status === 'active' || isLabItem) && (
        <Hideable isHidden={status === 'paused'}>
          <ActiveExam
            key={resetCount}
            actor={actor}
            deviceViewRef={setDeviceView}
            onOpenPanel={setPanel}
          />
        </Hideable>
      )}
      {status === 'paused' && (
        <PausedExam
          actor={actor}
          onLeave={navigation.goBack}
          onDiscard={() => setPanel('discard')}
        />
      )}
      {panel && (
        <ExamOverlay
          actor={actor}
          panel={panel}
          onChangePanel={setPanel}
          onPauseAndLeave={pauseAndLeave}
          onItemReset={() => setResetCount(resetCount + 1)}
        />
      )}
    </>
  );
}

export function ExamRunnerScreen() {
  const actor = useStoreState(({ examActor }) => examActor);
  return actor && <ExamRunner actor={actor} />;
}
