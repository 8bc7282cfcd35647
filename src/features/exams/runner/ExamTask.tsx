import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { findPbqTask } from '../../../catalog/pbqTasks';
import type { DeviceViewHandle } from '../../../components/lab/DeviceView';
import { LabView } from '../../../components/lab/LabView';
import { PBQ_KINDS } from '../../../components/pbq/pbqKinds';
import { PbqView } from '../../../components/pbq/PbqView';
import { UnavailableItem } from '../../../components/question/UnavailableItem';
import type { ItemEdit } from '../../../domain/exam/examEdits';
import type { LabItem, PbqItem } from '../../../domain/history/items';
import { getEditedDevices } from '../../../domain/lab/labItem';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';

type Props = {
  item: PbqItem | LabItem;
  itemSeed: number;
  header: ReactNode;
  actions: ReactNode;
  /** Stays visible while a lab device's header replaces `header`. */
  timer: ReactNode;
  deviceViewRef: Ref<DeviceViewHandle>;
  onEdit: (edit: ItemEdit) => void;
  onReset: () => void;
};

export function ExamTask({
  item,
  itemSeed,
  header,
  actions,
  timer,
  deviceViewRef,
  onEdit,
  onReset,
}: Props) {
  function renderIntro({ label, icon }: ComponentProps<typeof Badge>) {
    return (
      <Row gap={8} justify="space-between" isWrapping>
        <Badge tone="primary" icon={icon} label={`PBQ · ${label}`} />
        <Button
          label="Reset"
          icon={RotateCcw}
          variant="secondary"
          isSmall
          isDisabled={!item.response}
          onPress={onReset}
        />
      </Row>
    );
  }

  if (item.kind === 'lab') {
    return (
      <LabView
        ticket={item.ticket}
        value={getEditedDevices(item)}
        onChange={(editedDevices) => onEdit({ type: 'setLabDevices', editedDevices })}
        header={header}
        intro={renderIntro({ label: 'Troubleshooting', icon: SquareTerminal })}
        actions={actions}
        deviceHeaderAccessory={timer}
        deviceViewRef={deviceViewRef}
      />
    );
  }

  const task = findPbqTask(item.taskId);
  if (!task) {
    return (
      <Screen header={header} footer={actions}>
        <UnavailableItem />
      </Screen>
    );
  }
  return (
    <PbqView
      task={task}
      seed={itemSeed}
      value={item.response?.answer ?? null}
      onChange={(answer) => onEdit({ type: 'setPbqAnswer', task, answer })}
      header={header}
      intro={renderIntro(PBQ_KINDS[task.kind])}
      actions={actions}
    />
  );
}
