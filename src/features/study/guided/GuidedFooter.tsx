import { ConfidenceSelector } from '../../../components/question/ConfidenceSelector';
import { getElement } from '../../../domain/collections/arrays';
import type { Confidence, QuestionItem } from '../../../domain/history/items';
import type { GuidedSession } from '../../../domain/history/session';
import { useStoreState } from '../../../state/hooks';
import { selectPreviousItem } from '../../../state/selectors';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Stack';
import { SIZES } from '../../../ui/theme/themes';
import { useKeyedState } from '../../../ui/useKeyedState';
import { useLayout } from '../../../ui/useLayout';
import { Verdict } from '../../../ui/Verdict';
import { describeQueueChange } from './describeQueueChange';

/** The height of a two-line button at the largest text scale. */
const MAX_BUTTON_HEIGHT = 66;

function AnswerVerdict({ sessionId, item }: { sessionId: string; item: QuestionItem }) {
  const previousItem = useStoreState(({ history }) =>
    selectPreviousItem(history.sessions, sessionId, item.questionId),
  );
  return (
    <Verdict isCorrect={item.isCorrect === true} detail={describeQueueChange(item, previousItem)} />
  );
}

type Props = {
  session: GuidedSession;
  hasSelection: boolean;
  onSubmit: (confidence: Confidence) => void;
  onNext: () => void;
};

export function GuidedFooter({ session, hasSelection, onSubmit, onNext }: Props) {
  const { totalTextScale } = useLayout();
  const [confidence, setConfidence] = useKeyedState<Confidence | null>(session.currentIndex, null);
  const item = getElement(session.items, session.currentIndex);
  // Reserves the height of `disabledReason`, which prevents a layout shift when Submit is enabled.
  const minButtonHeight = !item.response && totalTextScale > 1 ? MAX_BUTTON_HEIGHT : SIZES.button;
  return (
    <>
      {item.response ? (
        <AnswerVerdict sessionId={session.id} item={item} />
      ) : (
        <ConfidenceSelector value={confidence} onChange={setConfidence} />
      )}
      <Row align="stretch" box={{ minHeight: minButtonHeight }}>
        {item.response ? (
          <Button label="Next" isFlexible onPress={onNext} />
        ) : (
          <Button
            label="Submit"
            isDisabled={!hasSelection || !confidence}
            disabledReason={hasSelection ? 'Choose your confidence' : 'Choose an answer'}
            isFlexible
            onPress={() => confidence && onSubmit(confidence)}
          />
        )}
      </Row>
    </>
  );
}
