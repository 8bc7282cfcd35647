import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import type { FaultKind } from '../domain/lab/ticket';
import { useAppNavigation } from '../routes';
import { useActions, useStoreState } from '../state/hooks';
import type { LabRequest } from '../state/labActions';
import { selectUnfinishedLab } from '../state/labSelectors';
import { Dialog } from '../ui/Dialog';

/** Opens tickets. The caller renders `dialog`, which confirms replacing an unfinished one. */
export function useLabFlow() {
  const navigation = useAppNavigation();
  const { startLab } = useActions();
  const unfinishedId = useStoreState(({ history }) => selectUnfinishedLab(history.sessions)?.id);
  const [pendingRequest, setPendingRequest] = useState<LabRequest | null>(null);
  const closeDialog = () => setPendingRequest(null);

  function openLab(sessionId: string, faultKind?: FaultKind) {
    closeDialog();
    navigation.navigate('Lab', { sessionId, faultKind });
  }

  function openNewLab(request: LabRequest) {
    openLab(startLab(request), 'faultKind' in request ? request.faultKind : undefined);
  }

  function requestLab(request: LabRequest) {
    if (unfinishedId) setPendingRequest(request);
    else openNewLab(request);
  }

  /** Opens the unfinished ticket, or a new one for `request` if there is none. */
  function resumeOrStartLab(request: LabRequest) {
    if (unfinishedId) openLab(unfinishedId);
    else openNewLab(request);
  }

  const dialog = pendingRequest && unfinishedId !== undefined && (
    <Dialog
      icon={TicketIcon}
      title="A ticket is still open"
      message="A new ticket replaces it. The old one won't count in your stats."
      onClose={closeDialog}
      buttons={[
        { label: 'Continue it', onPress: () => openLab(unfinishedId) },
        {
          label: 'Replace it',
          variant: 'danger',
          onPress: () => openNewLab(pendingRequest),
        },
        { label: 'Cancel', variant: 'plain', onPress: closeDialog },
      ]}
    />
  );
  return { requestLab, resumeOrStartLab, openLab, dialog };
}
