import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ConfidenceSelector } from '../../../components/question/ConfidenceSelector';
import type { Confidence, QuestionItem } from '../../../domain/history/items';
import { findLastItem } from '../../../domain/stats/questionProgress';
import { useInitialStoreState } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { SIZES } from '../../../ui/theme/themes';
import { useLayout } from '../../../ui/useLayout';
import { Verdict } from '../../../ui/Verdict';
import { describeQueueChange } from './describeQueueChange';

/** The height of a two-line button at the largest text scale. */
const MAX_SUBMIT_HEIGHT = 66;

type AnswerFooterProps = { hasSelection: boolean; onSubmit: (confidence: Confidence) => void };

export function AnswerFooter({ hasSelection, onSubmit }: AnswerFooterProps) {
  const { totalTextScale } = useLayout();
  const [confidence, setConfidence] = useState<Confidence | null>(null);
  return (
    <>
      <ConfidenceSelector value={confidence} onChange={setConfidence} />
      <View style={styles.submitRow(totalTextScale)}>
        <Button
          label="Submit"
          isDisabled={!hasSelection || !confidence}
          disabledReason={hasSelection ? 'Choose your confidence' : 'Choose an answer'}
          isFlexible
          onPress={() => confidence && onSubmit(confidence)}
        />
      </View>
    </>
  );
}

type ResultFooterProps = { sessionId: string; item: QuestionItem; onNext: () => void };

export function ResultFooter({ sessionId, item, onNext }: ResultFooterProps) {
  const previousItem = useInitialStoreState(({ history }) =>
    findLastItem(
      history.sessions.filter(({ id }) => id !== sessionId),
      item.questionId,
    ),
  );
  return (
    <>
      <Verdict
        isCorrect={item.isCorrect === true}
        detail={describeQueueChange(item, previousItem)}
      />
      <Button label="Next" onPress={onNext} />
    </>
  );
}

const styles = StyleSheet.create({
  // Reserves the height of `disabledReason`, which prevents a layout shift when Submit is enabled.
  submitRow: (textScale: number) => ({
    flexDirection: 'row',
    minHeight: textScale > 1 ? MAX_SUBMIT_HEIGHT : SIZES.button,
  }),
});
