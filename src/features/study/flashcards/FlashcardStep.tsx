import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { getElement } from '../../../domain/collections/arrays';
import type { Question } from '../../../domain/content/question';
import { getIntervalDays, getNextBox } from '../../../domain/flashcards/schedule';
import { CARD_GRADES } from '../../../domain/history/items';
import type { FlashcardSession } from '../../../domain/history/session';
import { formatCount } from '../../../domain/text/format';
import { useActions, useStoreState } from '../../../state/hooks';
import { selectCardBox } from '../../../state/selectors';
import { useStopwatch } from '../../../state/useStopwatch';
import { Button, type ButtonProps } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useHaptics } from '../../../ui/UiProvider';
import { useLayout } from '../../../ui/useLayout';
import { SessionHeader } from '../SessionHeader';
import { Flashcard } from './Flashcard';
import { GRADE_BUTTONS } from './gradeButtons';

export function FlashcardStep({
  session,
  question,
}: {
  session: FlashcardSession;
  question: Question;
}) {
  const { revealCard, gradeCard, advancePastItem } = useActions();
  const playHaptic = useHaptics();
  const { isLandscapePhone } = useLayout();
  const getElapsedMs = useStopwatch({ resetKey: session.currentIndex });
  const box = useStoreState(({ history }) => selectCardBox(history.sessions, question.id));
  const target = { sessionId: session.id, itemIndex: session.currentIndex };
  const isRevealed = getElement(session.items, session.currentIndex).revealedAt !== null;
  const revealAnswer = () => revealCard(target);
  const skipCard = () => advancePastItem(target);

  const gradeButtons = CARD_GRADES.map((grade) => {
    const dayCount = getIntervalDays(getNextBox(box, grade));
    return {
      ...GRADE_BUTTONS[grade],
      caption: dayCount === 0 ? 'today' : formatCount(dayCount, 'day'),
      onPress: () => {
        playHaptic('selection');
        gradeCard(target, grade, getElapsedMs());
      },
    };
  });
  const cardButtons = isRevealed ? gradeButtons : [{ label: 'Show answer', onPress: revealAnswer }];
  const skipButton: ButtonProps = { label: 'Skip', variant: 'plain', onPress: skipCard };

  return (
    <Screen
      layout="fixed"
      header={<SessionHeader session={session} />}
      footer={<ButtonRow buttons={isLandscapePhone ? [skipButton, ...cardButtons] : cardButtons} />}
    >
      <Stack justify="center" isFlexible>
        <Flashcard
          key={session.currentIndex}
          question={question}
          isRevealed={isRevealed}
          onReveal={revealAnswer}
          onSwipe={skipCard}
        />
        {!isLandscapePhone && (
          <Row>
            <Text variant="caption" color="textSecondary" isFlexible>
              Swipe for the next card
            </Text>
            <Button {...skipButton} trailingIcon={ChevronRight} variant="secondary" isSmall />
          </Row>
        )}
      </Stack>
    </Screen>
  );
}
