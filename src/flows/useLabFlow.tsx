import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import type { FaultKind } from '../domain/lab/ticket';
import { useAppNavigation } from '../routes';
import { useActions } from '../state/hooks';
import type { LabRequest } from '../state/labActions';
import { Dialog } from '../ui/Dialog';

type Conflict = { request: LabRequest; unfinishedId: string };

/** Opens tickets. The caller renders `dialog`, which confirms replacing an unfinished one. */
export function useLabFlow() {
  const navigation = useAppNavigation();
  // A subscription to the unfinished ticket would render every calling screen, also a covered one.
  const { findUnfinishedLabId, startLab } = useActions();
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const closeDialog = () => setConflict(null);

  function openLab(sessionId: string, faultKind?: FaultKind) {
    closeDialog();
    navigation.navigate('Lab', { sessionId, faultKind });
  }

  function openNewLab(request: LabRequest) {
    openLab(startLab(request), 'faultKind' in request ? request.faultKind : undefined);
  }

  function requestLab(request: LabRequest) {
    const unfinishedId = findUnfinishedLabId();
    if (unfinishedId) setConflict({ request, unfinishedId });
    else openNewLab(request);
  }

  /** Opens the unfinished ticket, or a new one for `request` if there is none. */
  function resumeOrStartLab(request: LabRequest) {
    const unfinishedId = findUnfinishedLabId();
    if (unfinishedId) openLab(unfinishedId);
    else openNewLab(request);
  }

  const dialog = conflict && (
    <Dialog
      icon={TicketIcon}
      title="A ticket is still open"
      message="A new ticket replaces it. The old one won't count in your stats."
      onClose={closeDialog}
      buttons={[
        { label: 'Continue it', onPress: () => openLab(conflict.unfinishedId) },
        {
          label: 'Replace it',
          variant: 'danger',
          onPress: () => openNewLab(conflict.request),
        },
        { label: 'Cancel', variant: 'plain', onPress: closeDialog },
      ]}
    />
  );
  return { requestLab, resumeOrStartLab, openLab, dialog };
}
