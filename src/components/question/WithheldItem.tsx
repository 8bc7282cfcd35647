import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '../../ui/EmptyState';

export function WithheldItem() {
  return (
    <EmptyState
      icon={Lock}
      title="In your paused exam"
      message="The answer stays hidden until you finish or discard that exam."
    />
  );
}
