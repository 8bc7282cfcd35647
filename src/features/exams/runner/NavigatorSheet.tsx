import type { ExamActor } from '../../../domain/exam/examMachine';
import { findNextUnansweredIndex } from '../../../domain/exam/examSession';
import { ButtonRow } from '../../../ui/ButtonRow';
import { SheetPanel, useSheetContentWidth } from '../../../ui/SheetPanel';
import { useLayout } from '../../../ui/useLayout';
import { ExamTimerBadge } from './ExamTimer';
import { ItemCounts } from './ItemCounts';
import { getScrollOffset, NavigatorGrid } from './NavigatorGrid';
import { useExamItems } from './useExamItems';

type Props = { actor: ExamActor; onSubmit: () => void; onClose: () => void };

export function NavigatorSheet({ actor, onSubmit, onClose }: Props) {
  const { items, currentIndex, openItem } = useExamItems(actor);
  const { isNarrow } = useLayout();
  const width = useSheetContentWidth();
  const unansweredIndex = findNextUnansweredIndex(items, currentIndex);
  const submitButton = { label: 'Submit exam', onPress: onSubmit };

  function openItemAndClose(itemIndex: number) {
    openItem(itemIndex);
    onClose();
  }

  return (
    <SheetPanel
      title="Questions"
      trailing={!isNarrow && <ExamTimerBadge actor={actor} />}
      onClose={onClose}
      centeredOffset={getScrollOffset(currentIndex, width)}
      footer={
        <ButtonRow
          buttons={
            unansweredIndex === null
              ? [submitButton]
              : [
                  { ...submitButton, variant: 'secondary' },
                  { label: 'Next unanswered', onPress: () => openItemAndClose(unansweredIndex) },
                ]
          }
        />
      }
    >
      <ItemCounts items={items} />
      <NavigatorGrid
        items={items}
        currentIndex={currentIndex}
        width={width}
        onOpen={openItemAndClose}
      />
    </SheetPanel>
  );
}
