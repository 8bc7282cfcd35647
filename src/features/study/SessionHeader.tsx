import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import type { StudySession } from '../../domain/history/session';
import { getCurrentQuestionId } from '../../domain/study/studySession';
import { BookmarkButton } from '../../flows/BookmarkButton';
import { useAppNavigation } from '../../routes';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

type Props = { position: number; itemCount: number; questionId: string };

const PositionHeader = memo(function PositionHeader({ position, itemCount, questionId }: Props) {
  const navigation = useAppNavigation();
  const positionLabel = `${position} of ${itemCount}`;
  useAnnouncement(positionLabel);
  return (
    <Row>
      <IconButton icon={X} label="Close session" onPress={navigation.goBack} />
      <Stack isFlexible>
        <ProgressBar percent={(100 * position) / itemCount} height={8} />
      </Stack>
      <Text
        role="heading"
        aria-label={positionLabel}
        variant="control"
        color="textSecondary"
        isTabular
      >
        {position}/{itemCount}
      </Text>
      <BookmarkButton questionId={questionId} />
    </Row>
  );
});

export function SessionHeader({ session }: { session: StudySession }) {
  return (
    <PositionHeader
      position={session.currentIndex + 1}
      itemCount={session.items.length}
      questionId={getCurrentQuestionId(session)}
    />
  );
}
