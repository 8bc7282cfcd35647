import { useRef, useState } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { findDomainOfObjective } from '../../../catalog/blueprint';
import { getDomainAppearance } from '../../../components/domainAppearance';
import { AnswerFeedback } from '../../../components/question/AnswerFeedback';
import { OptionList } from '../../../components/question/OptionList';
import { QuestionStem } from '../../../components/question/QuestionStem';
import { getElement } from '../../../domain/collections/arrays';
import type { Question } from '../../../domain/content/question';
import type { Confidence } from '../../../domain/history/items';
import type { GuidedSession } from '../../../domain/history/session';
import { getItemSeed, toggleOption } from '../../../domain/study/answers';
import { QuestionReferences } from '../../../flows/QuestionReferences';
import { useActions } from '../../../state/hooks';
import { useStopwatch } from '../../../state/useStopwatch';
import { Badge } from '../../../ui/Badge';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { useLayout } from '../../../ui/useLayout';
import { SCROLL_MARGIN } from '../../../ui/useScrollTo';
import { SessionHeader } from '../SessionHeader';
import { AnswerFooter, ResultFooter } from './guidedFooters';

/** Keeps the prompt visible above the feedback, on screens that have the height for it. */
const PROMPT_CLEARANCE = 68;

export function GuidedQuestion({
  session,
  question,
}: {
  session: GuidedSession;
  question: Question;
}) {
  const { answerQuestion, advancePastItem } = useActions();
  const getElapsedMs = useStopwatch();
  const isMotionReduced = useReducedMotion();
  const { isShort } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const target = { sessionId: session.id, itemIndex: session.currentIndex };
  const item = getElement(session.items, session.currentIndex);
  const itemSeed = getItemSeed(session.shuffleSeed, session.currentIndex);
  const domain = findDomainOfObjective(question.objectiveId);

  function submitAnswer(confidence: Confidence) {
    answerQuestion(target, question, { selectedIds, confidence, durationMs: getElapsedMs() });
  }

  function scrollToFeedbackOnce({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const y = nativeEvent.layout.y - (isShort ? SCROLL_MARGIN : PROMPT_CLEARANCE);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<SessionHeader session={session} />}
      footer={
        item.response ? (
          <ResultFooter sessionId={session.id} item={item} onNext={() => advancePastItem(target)} />
        ) : (
          <AnswerFooter hasSelection={selectedIds.length > 0} onSubmit={submitAnswer} />
        )
      }
    >
      <Row gap={8} isWrapping>
        {domain && <Badge label={domain.shortName} icon={getDomainAppearance(domain).icon} />}
        {question.type === 'single' && <Badge tone="primary" label="Choose 1" />}
      </Row>
      <QuestionStem question={question} />
      {item.response ? (
        <View onLayout={scrollToFeedbackOnce}>
          <AnswerFeedback
            question={question}
            itemSeed={itemSeed}
            selectedIds={item.response.selectedIds}
            references={<QuestionReferences question={question} />}
          />
        </View>
      ) : (
        <OptionList
          question={question}
          itemSeed={itemSeed}
          selectedIds={selectedIds}
          onToggle={(optionId) => setSelectedIds((ids) => toggleOption(question, ids, optionId))}
        />
      )}
    </Screen>
  );
}
