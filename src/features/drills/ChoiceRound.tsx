import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import type { ChoiceProblem, DrillOption } from '../../domain/drills/choiceProblem';
import { Button } from '../../ui/Button';
import { useKeyedState } from '../../ui/useKeyedState';
import { useScrollTo } from '../../ui/useScrollTo';
import { DrillFrame } from './DrillFrame';
import { OptionButtons } from './OptionButtons';
import { OptionResults } from './OptionResults';
import { PreviousAnswerLine } from './PreviousAnswerLine';
import { ProblemCard } from './ProblemCard';
import { SolutionCard } from './SolutionCard';
import type { Drill } from './useDrill';
import { useIsCompact } from './useIsCompact';
import { useRound } from './useRound';

type Props = {
  drill: Drill;
  problem: ChoiceProblem;
  modeControl?: ReactNode;
  /** Further settings, after the problem. */
  children?: ReactNode;
};

/** A multiple-choice problem, which one press answers. */
export function ChoiceRound({ drill, problem, modeControl, children }: Props) {
  const { itemKey, subject, prompt, options, solution } = problem;
  const { result, isSolutionShown, showSolution, submitResults } = useRound(drill, itemKey);
  const { scrollRef, scrollToLayout, scrollToOffset } = useScrollTo();
  const isCompact = useIsCompact();
  const [selectedOption, setSelectedOption] = useKeyedState<DrillOption | null>(
    drill.roundIndex,
    null,
  );

  function submitOption(option: DrillOption) {
    setSelectedOption((earlierOption) => earlierOption ?? option);
    submitResults([option.isCorrect], solution.kind === 'fact' ? solution.text : undefined);
  }

  return (
    <DrillFrame
      drill={drill}
      problemText={`${subject.text}. ${prompt}`}
      result={result}
      modeControl={modeControl}
      scrollRef={scrollRef}
    >
      <ProblemCard subject={subject} prompt={prompt} isAnswered={result !== null} />
      {result ? (
        <OptionResults
          options={options}
          selectedOption={selectedOption}
          onLayout={isCompact ? scrollToLayout : () => scrollToOffset(0)}
        />
      ) : (
        <OptionButtons options={options} onSelect={submitOption} />
      )}
      {!result && drill.previousAnswer && <PreviousAnswerLine {...drill.previousAnswer} />}
      {solution.kind === 'steps' &&
        (isSolutionShown ? (
          <SolutionCard steps={solution.steps} onLayout={result ? undefined : scrollToLayout} />
        ) : (
          <Button
            label="Show working"
            icon={Lightbulb}
            variant="secondary"
            isSmall
            onPress={showSolution}
          />
        ))}
      {!result && children}
    </DrillFrame>
  );
}
