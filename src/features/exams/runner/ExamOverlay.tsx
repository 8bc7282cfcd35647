import DoorOpen from 'lucide-react-native/icons/door-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { ExamActor } from '../../../domain/exam/examMachine';
import { isItemAnswered } from '../../../domain/exam/examSession';
import { useActions } from '../../../state/hooks';
import { DestructivePanel } from '../../../ui/DestructiveDialog';
import { DialogPanel } from '../../../ui/Dialog';
import { Overlay } from '../../../ui/Overlay';
import { ItemCounts } from './ItemCounts';
import { NavigatorSheet } from './NavigatorSheet';
import { useExamItems } from './useExamItems';

const PANEL_TITLES = {
  navigator: 'Questions',
  submit: 'Submit the exam?',
  leave: 'Leave the exam?',
  leaveUnapplied: 'Leave without applying?',
  discard: 'Discard the exam?',
  reset: 'Reset this PBQ?',
};

export type ExamPanel = keyof typeof PANEL_TITLES;

type Props = {
  actor: ExamActor;
  panel: ExamPanel;
  onChangePanel: (panel: ExamPanel | null) => void;
  onPauseAndLeave: () => void;
  onItemReset: () => void;
};

export function ExamOverlay({ actor, panel, onChangePanel, onPauseAndLeave, onItemReset }: Props) {
  const { discardExam } = useActions();
  const { items, currentIndex } = useExamItems(actor);
  const closePanel = () => onChangePanel(null);
  const title = PANEL_TITLES[panel];
  const cancelButton = { label: 'Cancel', variant: 'plain', onPress: closePanel } as const;
  const discardAttempt = () => discardExam(actor.getSnapshot().context.session);

  function resetItem() {
    actor.send({ type: 'EDIT', itemIndex: currentIndex, edit: { type: 'reset' } });
    onItemReset();
    closePanel();
  }

  const panels: Record<ExamPanel, ReactElement> = {
    navigator: (
      <NavigatorSheet actor={actor} onSubmit={() => onChangePanel('submit')} onClose={closePanel} />
    ),
    submit: (
      <DialogPanel
        icon={Send}
        title={title}
        message={
          items.every(isItemAnswered)
            ? "You can't change your answers afterward."
            : 'Unanswered questions count as incorrect.'
        }
        buttons={[
          { label: 'Submit', onPress: () => actor.send({ type: 'SUBMIT' }) },
          { ...cancelButton, label: 'Keep working' },
        ]}
      >
        <ItemCounts items={items} />
      </DialogPanel>
    ),
    leave: (
      <DialogPanel
        icon={DoorOpen}
        title={title}
        message="Pause to keep your answers and stop the clock, or discard this attempt."
        buttons={[
          { label: 'Pause and leave', onPress: onPauseAndLeave },
          { label: 'Discard exam', variant: 'danger', onPress: discardAttempt },
          cancelButton,
        ]}
      />
    ),
    leaveUnapplied: (
      <DestructivePanel
        icon={DoorOpen}
        title={title}
        message="A device in the lab has changes that you haven't applied. To keep them, resume the exam and apply them first."
        confirmLabel="Leave anyway"
        onConfirm={onPauseAndLeave}
        onCancel={closePanel}
      />
    ),
    reset: (
      <DestructivePanel
        icon={RotateCcw}
        title={title}
        message="Your work on it will be cleared. The clock keeps running."
        confirmLabel="Reset PBQ"
        onConfirm={resetItem}
        onCancel={closePanel}
      />
    ),
    discard: (
      <DestructivePanel
        icon={Trash}
        title={title}
        message="It won't be scored, and its answers won't count in your statistics."
        confirmLabel="Discard exam"
        onConfirm={discardAttempt}
        onCancel={closePanel}
      />
    ),
  };

  return (
    <Overlay label={title} onClose={closePanel}>
      {panels[panel]}
    </Overlay>
  );
}
