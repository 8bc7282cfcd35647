import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends `message` to the screen reader on mount and on each change, unless it is null.
 * `role="alert"` announces nothing on either platform, and `aria-live` nothing on iOS.
 */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
