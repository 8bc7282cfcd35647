import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pause from 'lucide-react-native/icons/pause';
import { getElement } from '../../../domain/collections/arrays';
import type { ExamActor } from '../../../domain/exam/examMachine';
import { hasPbqs } from '../../../domain/exam/examSession';
import { useActions } from '../../../state/hooks';
import { IconButton } from '../../../ui/IconButton';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { ExamTimer } from './ExamTimer';
import { useExamItems } from './useExamItems';

type Props = { actor: ExamActor; onToggleFlag: () => void; onOpenNavigator?: () => void };

export function ExamHeader({ actor, onToggleFlag, onOpenNavigator }: Props) {
  const { pauseExam } = useActions();
  const { items, currentIndex } = useExamItems(actor);
  const { isFlagged } = getElement(items, currentIndex);
  const itemNoun = hasPbqs(items) ? 'Item' : 'Question';
  useAnnouncement(`${itemNoun} ${currentIndex + 1} of ${items.length}`);
  return (
    <>
      <Row gap={8}>
        <IconButton icon={Pause} label="Pause" onPress={pauseExam} />
        <Stack gap={0} isFlexible>
          <ExamTimer actor={actor} />
          <Text variant="caption" color="textSecondary">
            {itemNoun} {currentIndex + 1}/{items.length}
          </Text>
        </Stack>
        <IconButton
          icon={Flag}
          label={isFlagged ? 'Remove flag' : 'Flag'}
          tone={isFlagged ? 'warning' : undefined}
          isFilled={isFlagged}
          isSelection
          onPress={onToggleFlag}
        />
        {onOpenNavigator && (
          <IconButton icon={LayoutGrid} label="Question navigator" onPress={onOpenNavigator} />
        )}
      </Row>
      <ProgressBar percent={(100 * (currentIndex + 1)) / items.length} height={4} />
    </>
  );
}
