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
import { useKeyedState } from '../../../ui/useKeyedState';
import { useLayout } from '../../../ui/useLayout';
import { SCROLL_MARGIN, useScrollTo } from '../../../ui/useScrollTo';
import { SessionHeader } from '../SessionHeader';
import { GuidedFooter } from './GuidedFooter';

/** Keeps the prompt visible above the feedback, on screens that have the height for it. */
const PROMPT_MARGIN = 68;

export function GuidedQuestion({
  session,
  question,
}: {
  session: GuidedSession;
  question: Question;
}) {
  const { answerQuestion, advancePastItem } = useActions();
  const { currentIndex } = session;
  const getElapsedMs = useStopwatch({ resetKey: currentIndex });
  const { isShort } = useLayout();
  const { scrollRef, scrollToOffset, scrollToLayoutOnce } = useScrollTo(currentIndex);
  const [selectedIds, setSelectedIds] = useKeyedState<string[]>(currentIndex, []);

  const target = { sessionId: session.id, itemIndex: currentIndex };
  const item = getElement(session.items, currentIndex);
  const itemSeed = getItemSeed(session.shuffleSeed, currentIndex);
  const domain = findDomainOfObjective(question.objectiveId);
  const scrollOptions = { margin: isShort ? SCROLL_MARGIN : PROMPT_MARGIN, isAnimated: true };

  function submitAnswer(confidence: Confidence) {
    answerQuestion(target, question, { selectedIds, confidence, durationMs: getElapsedMs() });
  }

  return (
    <Screen
      contentKey={currentIndex}
      scrollRef={scrollRef}
      header={<SessionHeader session={session} />}
      hasTallFooter
      footer={
        <GuidedFooter
          session={session}
          hasSelection={selectedIds.length > 0}
          onSubmit={submitAnswer}
          onNext={() => advancePastItem(target)}
        />
      }
    >
      <Row gap={8} isWrapping>
        {domain && <Badge label={domain.shortName} icon={getDomainAppearance(domain).icon} />}
        {question.type === 'single' && <Badge tone="primary" label="Choose 1" />}
      </Row>
      <QuestionStem question={question} />
      {item.response ? (
        <AnswerFeedback
          question={question}
          itemSeed={itemSeed}
          selectedIds={item.response.selectedIds}
          references={<QuestionReferences question={question} />}
          onLayout={(event) => scrollToLayoutOnce(event, scrollOptions)}
          onExpand={(y) => scrollToOffset(y, { isAnimated: true })}
        />
      ) : (
        <OptionList
          question={question}
          itemSeed={itemSeed}
          selectedIds={selectedIds}
          onToggle={(optionId) => setSelectedIds(toggleOption(question, selectedIds, optionId))}
        />
      )}
    </Screen>
  );
}
