import { memo } from 'react';
import type { Question } from '../../domain/content/question';
import { RichText } from '../../ui/RichText';
import { Stack } from '../../ui/Stack';
import { ExhibitView } from '../ExhibitView';

/** The scenario, the exhibit and the prompt. */
export const QuestionStem = memo(function QuestionStem({ question }: { question: Question }) {
  return (
    <Stack>
      <RichText text={question.scenario} />
      {question.exhibit && <ExhibitView exhibit={question.exhibit} />}
      <RichText role="heading" text={question.prompt} variant="subheading" weight="semibold" />
    </Stack>
  );
});
