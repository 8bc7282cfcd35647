import { useRef } from 'react';
import { countWhere } from '../../domain/collections/arrays';
import { isFullyCorrect } from '../../domain/drills/drillStats';
import type { DrillResult } from '../../domain/history/drillAttempt';
import { useActions } from '../../state/hooks';
import { useStopwatch } from '../../state/useStopwatch';
import { useHaptics } from '../../ui/UiProvider';
import { useKeyedState } from '../../ui/useKeyedState';
import type { Drill } from './useDrill';
import { getRemainingCount } from './useTarget';

/** Times the current problem, and records at most one attempt for it. */
export function useRound(drill: Drill, itemKey: string) {
  const { kind, roundIndex, target, countAnswer, startNextRound } = drill;
  const { recordDrillAttempt } = useActions();
  const playHaptic = useHaptics();
  const getElapsedMs = useStopwatch({ resetKey: roundIndex });
  const submittedIndexRef = useRef<number>(null);
  const [isAssisted, setIsAssisted] = useKeyedState(roundIndex, false);
  const [result, setResult] = useKeyedState<DrillResult | null>(roundIndex, null);

  /** `fieldResults` has an entry per field. With `fact`, a correct answer starts the next round. */
  function submitResults(fieldResults: readonly boolean[], fact?: string) {
    if (submittedIndexRef.current === roundIndex) return;
    submittedIndexRef.current = roundIndex;
    const durationMs = getElapsedMs();
    const submitted = {
      kind,
      itemKey,
      isAssisted,
      durationMs,
      correctFieldCount: countWhere(fieldResults, Boolean),
      fieldCount: fieldResults.length,
    };
    recordDrillAttempt(submitted);
    countAnswer();
    const isLastRound = getRemainingCount(target) === 1;
    if (fact !== undefined && isFullyCorrect(submitted) && !isLastRound) {
      playHaptic('success');
      startNextRound({ fact, durationMs });
    } else {
      setResult(submitted);
    }
  }

  return {
    result,
    isSolutionShown: isAssisted || result !== null,
    showSolution: () => setIsAssisted(true),
    submitResults,
  };
}
