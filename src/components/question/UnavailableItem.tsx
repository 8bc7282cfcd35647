import FileX from 'lucide-react-native/icons/file-x';
import { EmptyState } from '../../ui/EmptyState';

export const UNAVAILABLE_TITLE = 'Question unavailable';

export function UnavailableItem() {
  return (
    <EmptyState
      icon={FileX}
      title={UNAVAILABLE_TITLE}
      message="An update removed it from the bank. Results that you already have stay as they were scored."
    />
  );
}
