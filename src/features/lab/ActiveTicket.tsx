import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, useState, type Ref } from 'react';
import type { DeviceViewHandle } from '../../components/lab/DeviceView';
import { LabView } from '../../components/lab/LabView';
import type { LabItem } from '../../domain/history/items';
import { getEditedDevices } from '../../domain/lab/labItem';
import { useAppNavigation } from '../../routes';
import { useActions } from '../../state/hooks';
import { BackHeader } from '../../ui/headers';
import { IconButton } from '../../ui/IconButton';
import { HintSheet } from './HintSheet';
import { TicketActions } from './TicketActions';
import { useDurationTracking } from './useDurationTracking';

type Props = { sessionId: string; item: LabItem; deviceViewRef: Ref<DeviceViewHandle> };

export const ActiveTicket = memo(function ActiveTicket({ sessionId, item, deviceViewRef }: Props) {
  const navigation = useAppNavigation();
  const { setLabDevices, revealLabHint, submitLab } = useActions();
  const saveDuration = useDurationTracking(sessionId);
  const [areHintsOpen, setAreHintsOpen] = useState(false);
  const [resetCount, setResetCount] = useState(0);

  /** The new `key` also clears the transcripts, which describe the edited network. */
  function resetNetwork() {
    setLabDevices(sessionId, []);
    setResetCount(resetCount + 1);
  }

  function submitTicket() {
    saveDuration();
    submitLab(sessionId);
  }

  return (
    <>
      <LabView
        key={resetCount}
        ticket={item.ticket}
        value={getEditedDevices(item)}
        onChange={(editedDevices) => setLabDevices(sessionId, editedDevices)}
        deviceViewRef={deviceViewRef}
        header={
          <BackHeader
            title={`Lab · Level ${item.ticket.level}`}
            onBack={navigation.goBack}
            trailing={
              <IconButton icon={Lightbulb} label="Hints" onPress={() => setAreHintsOpen(true)} />
            }
          />
        }
        actions={
          <TicketActions
            isEdited={item.response !== null}
            onReset={resetNetwork}
            onSubmit={submitTicket}
          />
        }
      />
      {areHintsOpen && (
        <HintSheet
          item={item}
          onReveal={(faultIndex) => revealLabHint(sessionId, faultIndex)}
          onClose={() => setAreHintsOpen(false)}
        />
      )}
    </>
  );
});
