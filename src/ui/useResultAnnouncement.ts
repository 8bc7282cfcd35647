import { useEffect } from 'react';
import { useHaptics } from './UiProvider';
import { useAnnouncement } from './useAnnouncement';

/** Plays the haptic of a result and reads `message` aloud, on mount and when an argument changes. */
export function useResultAnnouncement(isCorrect: boolean, message: string): void {
  const playHaptic = useHaptics();
  useEffect(() => {
    playHaptic(isCorrect ? 'success' : 'error');
  }, [playHaptic, isCorrect, message]);
  useAnnouncement(message);
}
