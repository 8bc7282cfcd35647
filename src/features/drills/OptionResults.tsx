import type { ViewProps } from 'react-native';
import { getResultCaption } from '../../components/question/resultCaption';
import { sortBy } from '../../domain/collections/arrays';
import type { DrillOption } from '../../domain/drills/choiceProblem';
import { ResultCard } from '../../ui/ResultCard';
import { Stack } from '../../ui/Stack';

type Props = Pick<ViewProps, 'onLayout'> & {
  options: readonly DrillOption[];
  selectedOption: DrillOption | null;
};

/** The selected option and the key, each with its rationale. */
export function OptionResults({ options, selectedOption, onLayout }: Props) {
  const markedOptions = options.filter((option) => option.isCorrect || option === selectedOption);
  return (
    <Stack gap={8} onLayout={onLayout}>
      {sortBy(markedOptions, ({ isCorrect }) => Number(isCorrect)).map((option, index) => (
        <ResultCard
          key={index}
          isCorrect={option.isCorrect}
          caption={getResultCaption(option.isCorrect, option === selectedOption)}
          text={option.text}
          detail={[option.detail, option.rationale].filter(Boolean).join('\n') || undefined}
        />
      ))}
    </Stack>
  );
}
