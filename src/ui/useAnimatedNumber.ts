import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Follows `target` on the UI thread. With Reduce Motion on, Reanimated jumps straight to it. */
export function useAnimatedNumber(
  target: number,
  durationMs: number,
  initialValue = target,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs }));
  }, [value, target, durationMs]);
  return value;
}
