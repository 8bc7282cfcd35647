import { useState } from 'react';
import { ConfidenceSelector } from '../../../components/question/ConfidenceSelector';
import { REVIEW_QUEUE_IDENTITIES } from '../../../components/reviewQueueIdentity';
import type { Confidence, QuestionItem } from '../../../domain/history/items';
import { getQueueNames } from '../../../domain/review/reviewQueues';
import { formatList } from '../../../domain/text/format';
import { Button } from '../../../ui/Button';
import { Verdict } from '../../../ui/Verdict';

type AnswerFooterProps = { hasSelection: boolean; onSubmit: (confidence: Confidence) => void };

export function AnswerFooter({ hasSelection, onSubmit }: AnswerFooterProps) {
  const [confidence, setConfidence] = useState<Confidence | null>(null);
  return (
    <>
      <ConfidenceSelector value={confidence} onChange={setConfidence} />
      <Button
        label="Submit"
        isDisabled={!hasSelection || !confidence}
        onPress={() => confidence && onSubmit(confidence)}
      />
    </>
  );
}

export function ResultFooter({ item, onNext }: { item: QuestionItem; onNext: () => void }) {
  const queueTitles = getQueueNames(item).map((name) => REVIEW_QUEUE_IDENTITIES[name].title);
  return (
    <>
      <Verdict
        isCorrect={item.isCorrect === true}
        detail={
          queueTitles.length > 0 ? `Added to ${formatList(queueTitles)}` : 'Nothing to review here'
        }
      />
      <Button label="Next" onPress={onNext} />
    </>
  );
}
