import { useState } from 'react';
import { findQuestion } from '../../../catalog/questions';
import { AnswerFeedback } from '../../../components/question/AnswerFeedback';
import { OptionList } from '../../../components/question/OptionList';
import { QuestionStem } from '../../../components/question/QuestionStem';
import { UnavailableItem } from '../../../components/question/UnavailableItem';
import { WithheldItem } from '../../../components/question/WithheldItem';
import type { Question } from '../../../domain/content/question';
import { drawSeed } from '../../../domain/random/random';
import { toggleOption } from '../../../domain/study/answers';
import { BookmarkButton } from '../../../flows/BookmarkButton';
import { QuestionReferences } from '../../../flows/QuestionReferences';
import { useAppNavigation, type ReferenceScreenProps } from '../../../routes';
import { useActions, useServices } from '../../../state/hooks';
import { useIsQuestionWithheld } from '../../../state/useIsWithheld';
import { Button } from '../../../ui/Button';
import { BackHeader } from '../../../ui/headers';
import { Screen } from '../../../ui/Screen';
import { useScrollTo } from '../../../ui/useScrollTo';
import { ReferenceHeader } from '../ReferenceHeader';

/** A selection is marked when the key is revealed, but is not recorded as a response. */
function QuestionPreview({ question }: { question: Question }) {
  const navigation = useAppNavigation();
  const { random } = useServices();
  const { recordKeyReveal } = useActions();
  const { scrollRef, scrollToLayoutOnce, scrollToOffset } = useScrollTo();
  const [itemSeed] = useState(() => drawSeed(random));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isRevealed, setIsRevealed] = useState(false);
  const answerProps = { question, itemSeed, selectedIds };

  function revealAnswer() {
    recordKeyReveal(question.id);
    setIsRevealed(true);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <BackHeader
          title="Question"
          onBack={navigation.goBack}
          trailing={<BookmarkButton questionId={question.id} />}
        />
      }
      footer={
        !isRevealed && <Button label="Show answer" caption="Not scored" onPress={revealAnswer} />
      }
    >
      <QuestionStem question={question} />
      {isRevealed ? (
        <AnswerFeedback
          {...answerProps}
          references={<QuestionReferences question={question} />}
          onLayout={scrollToLayoutOnce}
          onExpand={(y) => scrollToOffset(y, { isAnimated: true })}
        />
      ) : (
        <OptionList
          {...answerProps}
          onToggle={(optionId) => setSelectedIds((ids) => toggleOption(question, ids, optionId))}
        />
      )}
    </Screen>
  );
}

export function QuestionPreviewScreen({ route }: ReferenceScreenProps<'QuestionPreview'>) {
  const { questionId } = route.params;
  const question = findQuestion(questionId);
  // An exam can draw the question while this screen is mounted in the Study tab.
  const isWithheld = useIsQuestionWithheld(questionId);
  if (question && !isWithheld) return <QuestionPreview question={question} />;
  return (
    <Screen header={<ReferenceHeader title="Question" />}>
      {isWithheld ? <WithheldItem /> : <UnavailableItem />}
    </Screen>
  );
}
