import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { findQuestions } from '../../../catalog/questions';
import { countWhere, groupBy } from '../../../domain/collections/arrays';
import { CARD_GRADES, type CardGrade } from '../../../domain/history/items';
import type { FlashcardSession } from '../../../domain/history/session';
import { formatCount } from '../../../domain/text/format';
import { formatRelativeDay } from '../../../domain/time/format';
import { useStudyFlow } from '../../../flows/useStudyFlow';
import { useFocusedHistory } from '../../../state/hooks';
import { selectCardStates } from '../../../state/selectors';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Metrics } from '../../../ui/Metrics';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { SummaryLayout } from '../SummaryLayout';
import { GRADE_BUTTONS } from './gradeButtons';

export function FlashcardSummary({ session }: { session: FlashcardSession }) {
  const { sessions, nowMs } = useFocusedHistory();
  const { startSession } = useStudyFlow();
  const gradedItems = session.items.filter((item) => item.response);
  const skippedCount = session.items.length - gradedItems.length;
  const countGrade = (grade: CardGrade) =>
    countWhere(gradedItems, (item) => item.response?.grade === grade);
  const cardStates = selectCardStates(sessions);
  const dueTimes = gradedItems.flatMap((item) => cardStates.get(item.questionId)?.dueAt ?? []);
  const dueTimesByDay = groupBy(dueTimes.sort(), (dueAt) => formatRelativeDay(dueAt, nowMs));
  const againQuestions = findQuestions(
    gradedItems.flatMap((item) => (item.response?.grade === 'again' ? item.questionId : [])),
  );
  const repeatAction = {
    label: `Repeat ${formatCount(againQuestions.length, 'card')}`,
    onPress: () =>
      startSession({
        mode: 'flashcards',
        questions: againQuestions,
        questionCount: againQuestions.length,
      }),
  };

  return (
    <SummaryLayout
      successCount={gradedItems.length - countGrade('again')}
      totalCount={gradedItems.length}
      successLabel="recalled"
      nextAction={againQuestions.length > 0 ? repeatAction : undefined}
      message={
        skippedCount > 0
          ? `You skipped ${formatCount(skippedCount, 'card')}.`
          : 'The better you know a card, the later it returns.'
      }
    >
      <Card>
        <Metrics
          metrics={CARD_GRADES.map((grade) => ({
            label: GRADE_BUTTONS[grade].label,
            value: String(countGrade(grade)),
          }))}
        />
      </Card>
      {gradedItems.length > 0 && (
        <>
          <SectionHeader title="Next due" />
          <ListCard>
            {[...dueTimesByDay].map(([day, { length }]) => (
              <ListRow
                key={day}
                leading={<IconTile icon={CalendarClock} tone="primary" />}
                title={day}
                trailing={
                  <Text variant="label" color="textSecondary">
                    {formatCount(length, 'card')}
                  </Text>
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </SummaryLayout>
  );
}
