import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import type { RootScreenProps } from '../../routes';

export type Target = { answeredCount: number; targetCount: number };

/** Counts answers toward the route's `targetCount`. `target` is null while the drill is endless. */
export function useTarget() {
  const { targetCount } = useRoute<RootScreenProps<'Drill'>['route']>().params;
  const [target, setTarget] = useState<Target | null>(
    targetCount === undefined ? null : { answeredCount: 0, targetCount },
  );
  return {
    target,
    countAnswer: () => setTarget(target && { ...target, answeredCount: target.answeredCount + 1 }),
    clearTarget: () => setTarget(null),
  };
}

export function getRemainingCount(target: Target | null): number {
  return target ? target.targetCount - target.answeredCount : Infinity;
}
