import { useEffect } from 'react';
import { findQuestion } from '../../catalog/questions';
import { AnswerFeedback } from '../../components/question/AnswerFeedback';
import { QuestionStem } from '../../components/question/QuestionStem';
import { UnavailableItem } from '../../components/question/UnavailableItem';
import { WithheldItem } from '../../components/question/WithheldItem';
import type { QuestionItem } from '../../domain/history/items';
import { QuestionReferences } from '../../flows/QuestionReferences';
import { useActions } from '../../state/hooks';
import { useIsQuestionWithheld } from '../../state/useIsWithheld';

type Props = { item: QuestionItem; itemSeed: number; onExpand: (y: number) => void };

export function QuestionReview({ item, itemSeed, onExpand }: Props) {
  const { questionId } = item;
  const { recordKeyReveal } = useActions();
  const isWithheld = useIsQuestionWithheld(questionId);
  useEffect(() => {
    if (!isWithheld) recordKeyReveal(questionId);
  }, [isWithheld, questionId, recordKeyReveal]);

  const question = findQuestion(questionId);
  if (!question) return <UnavailableItem />;
  if (isWithheld) return <WithheldItem />;
  return (
    <>
      <QuestionStem question={question} />
      <AnswerFeedback
        question={question}
        itemSeed={itemSeed}
        selectedIds={item.response?.selectedIds ?? []}
        references={<QuestionReferences question={question} />}
        onExpand={onExpand}
      />
    </>
  );
}
