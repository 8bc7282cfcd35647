import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { SubnetAnswer } from '../../../domain/drills/gradeSubnetField';
import { useAppNavigation } from '../../../routes';
import { DestructiveDialog } from '../../../ui/DestructiveDialog';

/** Asks for confirmation before the screen closes while a field has text. */
export function LeaveGuard({ control }: { control: Control<SubnetAnswer> }) {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const hasText = useWatch({
    control,
    compute: (answer: SubnetAnswer) => Object.values(answer).some((text) => text !== ''),
  });
  usePreventRemove(hasText, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;
  return (
    <DestructiveDialog
      icon={DoorOpen}
      title="Leave this problem?"
      message="You haven't checked your answer yet."
      confirmLabel="Leave"
      cancelLabel="Keep working"
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
