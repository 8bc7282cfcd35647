import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { findQuestion } from '../../catalog/questions';
import { AnswerFeedback } from '../../components/question/AnswerFeedback';
import { CONFIDENCE_LABELS } from '../../components/question/ConfidenceSelector';
import { getItemVerdict } from '../../components/question/QuestionResultRow';
import { QuestionStem } from '../../components/question/QuestionStem';
import { UnavailableItem, WithheldItem } from '../../components/question/UnavailableItem';
import type { QuestionItem } from '../../domain/history/items';
import { formatDuration } from '../../domain/time/format';
import { QuestionReferences } from '../../flows/QuestionReferences';
import { useActions, useStoreState } from '../../state/hooks';
import { selectWithheldQuestionIds } from '../../state/selectors';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';

export function QuestionReview({ item, itemSeed }: { item: QuestionItem; itemSeed: number }) {
  const { questionId, confidence } = item;
  const { recordKeyReveal } = useActions();
  const isWithheld = useStoreState(({ history }) =>
    selectWithheldQuestionIds(history.sessions).has(questionId),
  );
  useEffect(() => {
    if (!isWithheld) recordKeyReveal(questionId);
  }, [isWithheld, questionId, recordKeyReveal]);

  const question = findQuestion(questionId);
  if (!question) return <UnavailableItem />;
  if (isWithheld) return <WithheldItem />;
  return (
    <>
      <Row gap={8} isWrapping>
        <Badge {...getItemVerdict(item)} />
        {confidence && <Badge label={`${CONFIDENCE_LABELS[confidence]} confidence`} />}
        <Badge icon={Timer} label={formatDuration(item.durationMs)} />
        {item.isFlagged && <Badge icon={Flag} tone="warning" label="Flagged" />}
      </Row>
      <QuestionStem question={question} />
      <AnswerFeedback
        question={question}
        itemSeed={itemSeed}
        selectedIds={item.response?.selectedIds ?? []}
        references={<QuestionReferences question={question} />}
      />
    </>
  );
}
