import { useRef, useState } from 'react';
import { countWhere } from '../../domain/collections/arrays';
import { isFullyCorrect } from '../../domain/drills/drillStats';
import type { DrillResult } from '../../domain/history/drillAttempt';
import { useActions } from '../../state/hooks';
import { useStopwatch } from '../../state/useStopwatch';
import type { Drill } from './useDrill';
import { getRemainingCount } from './useTarget';

/** Times one problem, and records at most one attempt for it. */
export function useRound({ kind, target, countAnswer, startNextRound }: Drill, itemKey: string) {
  const { recordDrillAttempt } = useActions();
  const getElapsedMs = useStopwatch();
  const hasSubmittedRef = useRef(false);
  const [isAssisted, setIsAssisted] = useState(false);
  const [result, setResult] = useState<DrillResult | null>(null);

  /** `fieldResults` has an entry per field. With `fact`, a correct answer starts the next round. */
  function submitResults(fieldResults: readonly boolean[], fact?: string) {
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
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
    if (fact !== undefined && isFullyCorrect(submitted) && !isLastRound)
      startNextRound({ fact, durationMs });
    else setResult(submitted);
  }

  return {
    result,
    isSolutionShown: isAssisted || result !== null,
    showSolution: () => setIsAssisted(true),
    submitResults,
  };
}
