import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useAppNavigation } from '../routes';
import { Dialog } from '../ui/Dialog';

type Props = { isEnabled: boolean; title: string; message: string };

/** While `isEnabled`, asks for confirmation before the screen closes. */
export function LeaveGuard({ isEnabled, title, message }: Props) {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const closeDialog = () => setPendingAction(null);
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));

  function leaveScreen(action: NavigationAction) {
    closeDialog();
    navigation.dispatch(action);
  }

  if (!pendingAction) return null;
  return (
    <Dialog
      icon={LogOut}
      tone="warning"
      title={title}
      message={message}
      buttons={[
        { label: 'Keep working', onPress: closeDialog },
        { label: 'Leave', variant: 'danger', onPress: () => leaveScreen(pendingAction) },
      ]}
      onClose={closeDialog}
    />
  );
}
