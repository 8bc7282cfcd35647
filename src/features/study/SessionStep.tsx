import type { ReactNode } from 'react';
import { findQuestion } from '../../catalog/questions';
import { UnavailableItem } from '../../components/question/UnavailableItem';
import { WithheldItem } from '../../components/question/WithheldItem';
import type { Question } from '../../domain/content/question';
import type { StudySession } from '../../domain/history/session';
import { getCurrentQuestionId } from '../../domain/study/studySession';
import { useActions } from '../../state/hooks';
import { useIsQuestionWithheld } from '../../state/useIsWithheld';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SessionHeader } from './SessionHeader';

type Props = { session: StudySession; renderQuestion: (question: Question) => ReactNode };

/**
 * Renders the current question, unless it left the bank or is in the unfinished exam. A session
 * and an exam share questions only after a restore.
 */
export function SessionStep({ session, renderQuestion }: Props) {
  const { advancePastItem } = useActions();
  const questionId = getCurrentQuestionId(session);
  const question = findQuestion(questionId);
  const isWithheld = useIsQuestionWithheld(questionId);
  if (question && !isWithheld) return renderQuestion(question);

  const target = { sessionId: session.id, itemIndex: session.currentIndex };
  return (
    <Screen
      header={<SessionHeader session={session} />}
      footer={<Button label={question ? 'Skip' : 'Next'} onPress={() => advancePastItem(target)} />}
    >
      {question ? <WithheldItem /> : <UnavailableItem />}
    </Screen>
  );
}
