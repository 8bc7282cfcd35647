import X from 'lucide-react-native/icons/x';
import type { StudySession } from '../../domain/history/session';
import { getCurrentQuestionId } from '../../domain/study/studySession';
import { BookmarkButton } from '../../flows/BookmarkButton';
import { useAppNavigation } from '../../routes';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function SessionHeader({ session }: { session: StudySession }) {
  const navigation = useAppNavigation();
  const { items, currentIndex } = session;
  const position = currentIndex + 1;
  const positionLabel = `${position} of ${items.length}`;
  useAnnouncement(positionLabel);
  return (
    <Row>
      <IconButton icon={X} label="Close session" onPress={navigation.goBack} />
      <Stack isFlexible>
        <ProgressBar percent={(100 * position) / items.length} height={8} />
      </Stack>
      <Text
        role="heading"
        aria-label={positionLabel}
        variant="control"
        color="textSecondary"
        isTabular
      >
        {position}/{items.length}
      </Text>
      <BookmarkButton questionId={getCurrentQuestionId(session)} />
    </Row>
  );
}
