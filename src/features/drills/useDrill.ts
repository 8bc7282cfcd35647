import { useState } from 'react';
import type { EndlessDrillKind } from '../../domain/history/drillAttempt';
import type { Settings } from '../../domain/settings/settings';
import type { GeneratorInput } from '../../state/drillActions';
import { useActions } from '../../state/hooks';
import { getRemainingCount, useTarget, type Target } from './useTarget';

/** A correct recalled answer, which is confirmed under the next problem instead of on its own. */
export type PreviousAnswer = { fact: string; durationMs: number };

export type Drill = {
  kind: EndlessDrillKind;
  target: Target | null;
  countAnswer: () => void;
  /** The key of all state that belongs to one problem. */
  roundIndex: number;
  previousAnswer?: PreviousAnswer;
  /** Once `target` is reached, the drill continues without one. */
  startNextRound: (previousAnswer?: PreviousAnswer) => void;
  /** Saves a changed `value`, and replaces the problem with one that follows it. */
  changeSetting: <Name extends keyof Settings>(name: Name, value: Settings[Name]) => void;
};

type DrillState<Problem> = Pick<Drill, 'roundIndex' | 'previousAnswer'> & { problem: Problem };

/** Runs an endless sequence of generated problems. */
export function useDrill<Problem>(
  kind: EndlessDrillKind,
  generateProblem: (input: GeneratorInput) => Problem,
  onNextRound?: () => void,
): { drill: Drill; problem: Problem } {
  const { getGeneratorInput, updateSettings } = useActions();
  const { target, countAnswer, clearTarget } = useTarget();
  const [{ problem, roundIndex, previousAnswer }, setState] = useState<DrillState<Problem>>(() => ({
    roundIndex: 0,
    problem: generateProblem(getGeneratorInput(kind)),
  }));

  function startNextRound(answer?: PreviousAnswer) {
    onNextRound?.();
    if (getRemainingCount(target) === 0) clearTarget();
    setState({
      roundIndex: roundIndex + 1,
      problem: generateProblem(getGeneratorInput(kind)),
      previousAnswer: answer,
    });
  }

  function changeSetting<Name extends keyof Settings>(name: Name, value: Settings[Name]) {
    if (getGeneratorInput(kind).settings[name] === value) return;
    updateSettings({ [name]: value });
    startNextRound();
  }

  return {
    problem,
    drill: { kind, target, countAnswer, roundIndex, previousAnswer, startNextRound, changeSetting },
  };
}
