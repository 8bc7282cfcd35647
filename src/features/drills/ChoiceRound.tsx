import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';
import { sortBy } from '../../domain/collections/arrays';
import type { ChoiceProblem, DrillOption } from '../../domain/drills/choiceProblem';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { DrillFrame, PreviousAnswerLine } from './DrillFrame';
import { OptionButton, OptionResult } from './optionViews';
import { ProblemCard } from './ProblemCard';
import { SolutionCard } from './SolutionCard';
import type { Drill } from './useDrill';
import { useIsCompact } from './useIsCompact';
import { useRound } from './useRound';
import { useScrollTo } from './useScrollTo';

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
  const { result, isSolutionShown, showSolution, submitMarks } = useRound(drill, itemKey);
  const { scrollRef, scrollToLayout, scrollToOffset } = useScrollTo();
  const isCompact = useIsCompact();
  const [selectedOption, setSelectedOption] = useState<DrillOption | null>(null);
  const markedOptions = options.filter((option) => option.isCorrect || option === selectedOption);

  function submitOption(option: DrillOption) {
    setSelectedOption((earlierOption) => earlierOption ?? option);
    submitMarks([option.isCorrect], solution.kind === 'fact' ? solution.text : undefined);
  }

  return (
    <DrillFrame drill={drill} result={result} modeControl={modeControl} scrollRef={scrollRef}>
      <ProblemCard subject={subject} prompt={prompt} />
      {result ? (
        <Stack
          key="results"
          gap={8}
          onLayout={isCompact ? scrollToLayout : () => scrollToOffset(0)}
        >
          {sortBy(markedOptions, ({ isCorrect }) => Number(isCorrect)).map((option, index) => (
            <OptionResult key={index} option={option} isSelected={option === selectedOption} />
          ))}
        </Stack>
      ) : (
        <Stack key="options" gap={8} role="group" aria-label="Options">
          {options.map((option, index) => (
            <OptionButton key={index} option={option} onPress={() => submitOption(option)} />
          ))}
        </Stack>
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
      {children}
    </DrillFrame>
  );
}
