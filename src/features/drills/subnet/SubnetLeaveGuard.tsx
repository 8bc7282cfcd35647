import { useWatch, type Control } from 'react-hook-form';
import type { SubnetAnswer } from '../../../domain/drills/gradeSubnetField';
import { LeaveGuard } from '../../../flows/LeaveGuard';

/** A separate component, so that a change of `hasText` does not render the round again. */
export function SubnetLeaveGuard({ control }: { control: Control<SubnetAnswer> }) {
  const hasText = useWatch({
    control,
    compute: (answer: SubnetAnswer) => Object.values(answer).some((text) => text !== ''),
  });
  return (
    <LeaveGuard
      isEnabled={hasText}
      title="Leave this problem?"
      message="You haven't checked your answer yet."
    />
  );
}
