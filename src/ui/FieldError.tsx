import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Shows and announces `message`. `fieldLabel` precedes it in the announcement only. */
export function FieldError({ message, fieldLabel }: { message: string; fieldLabel?: string }) {
  useAnnouncement(fieldLabel === undefined ? message : `${fieldLabel}: ${message}`);
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
