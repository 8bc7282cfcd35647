import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { DeviceViewHandle } from '../../components/lab/DeviceView';
import { isLabSession } from '../../domain/history/session';
import { getLabItem } from '../../domain/lab/labItem';
import { useLabFlow } from '../../flows/useLabFlow';
import type { RootScreenProps } from '../../routes';
import { useSession } from '../../state/hooks';
import { ActiveTicket } from './ActiveTicket';
import { ClosedTicket } from './ClosedTicket';

export function LabScreen({ route }: RootScreenProps<'Lab'>) {
  const { requestLab, dialog } = useLabFlow();
  const { sessionId, faultKind } = route.params;
  const session = useSession(sessionId, isLabSession);
  const [deviceView, setDeviceView] = useState<DeviceViewHandle | null>(null);
  usePreventRemove(deviceView !== null, () => deviceView?.requestClose());

  if (!session) return null;
  const item = getLabItem(session);
  if (!item.grade) {
    return (
      <ActiveTicket
        key={sessionId}
        sessionId={sessionId}
        item={item}
        deviceViewRef={setDeviceView}
      />
    );
  }
  const nextRequest = faultKind ? { faultKind } : { level: item.ticket.level };
  return (
    <>
      <ClosedTicket item={item} onNextTicket={() => requestLab(nextRequest)} />
      {dialog}
    </>
  );
}
