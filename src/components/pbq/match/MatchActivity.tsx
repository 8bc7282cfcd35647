import { useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { assignChoice, findAssignedChoice, unassignChoice } from '../../../domain/pbq/matching';
import type { MatchChoice, MatchTask } from '../../../domain/pbq/task';
import { createSeededRandom, shuffleElements } from '../../../domain/random/random';
import { stripMarkup } from '../../../domain/text/format';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { ActivityProps } from '../activityProps';
import { TaskScenario } from '../TaskScenario';
import { useAutoScroll } from '../useAutoScroll';
import { ChoiceTray } from './ChoiceTray';
import { DragPreview } from './DragPreview';
import { MatchSlot } from './MatchSlot';
import { useChoiceDrag } from './useChoiceDrag';

/** From this window height, the footer is too far from the slots to hold the choices. */
const MIN_INLINE_TRAY_WINDOW_HEIGHT = 1100;

/** The first tap of a pair, which may be on the slot or on the choice. */
type Selection = { slotId?: string; choice?: MatchChoice };

export function MatchActivity({
  task,
  seed,
  value,
  onChange,
  header,
  intro,
  actions,
}: ActivityProps<MatchTask>) {
  const [selection, setSelection] = useState<Selection>({});
  const assignedChoiceIds = task.slots.map(({ id }) => findAssignedChoice(task, value, id)?.id);
  const unassignedChoices = shuffleElements(task.choices, createSeededRandom(seed)).filter(
    ({ id }) => !assignedChoiceIds.includes(id),
  );

  function fillSlot(slotId: string, choice: MatchChoice) {
    setSelection({});
    onChange(assignChoice(value, slotId, choice.id));
    AccessibilityInfo.announceForAccessibility(`${stripMarkup(choice.text)} placed`);
  }

  function selectChoice(choice: MatchChoice) {
    if (selection.slotId) fillSlot(selection.slotId, choice);
    else setSelection(selection.choice?.id === choice.id ? {} : { choice });
  }

  function selectSlot(slotId: string) {
    if (selection.choice) return fillSlot(slotId, selection.choice);
    const assignedChoice = findAssignedChoice(task, value, slotId);
    if (assignedChoice) onChange(unassignChoice(value, assignedChoice.id));
    setSelection(selection.slotId === slotId ? {} : { slotId });
  }

  function dropChoice(choice: MatchChoice, slotId: string | null) {
    if (slotId) fillSlot(slotId, choice);
    else if (assignedChoiceIds.includes(choice.id)) onChange(unassignChoice(value, choice.id));
  }

  const { scroller, attachScrollView, dropAreaRef } = useAutoScroll();
  const { controller, draggedChoice, hoveredSlotId, registerSlot } = useChoiceDrag(
    scroller,
    dropChoice,
  );
  const activeSlotId = draggedChoice ? hoveredSlotId : selection.slotId;
  const isTrayInline = useWindowDimensions().height >= MIN_INLINE_TRAY_WINDOW_HEIGHT;
  const tray = (
    <ChoiceTray
      choices={unassignedChoices}
      selectedChoiceId={selection.choice?.id}
      draggedChoiceId={draggedChoice?.id}
      controller={controller}
      onPress={selectChoice}
    />
  );
  return (
    <Stack gap={0} isFlexible>
      <Screen
        header={header}
        scrollRef={attachScrollView}
        hasTallFooter
        footer={
          <>
            {!isTrayInline && tray}
            {actions}
          </>
        }
      >
        {intro}
        <TaskScenario task={task} />
        <Stack ref={dropAreaRef} collapsable={false} gap={8}>
          {task.slots.map(({ id, text }) => (
            <MatchSlot
              key={id}
              ref={(view) => registerSlot(id, view)}
              text={text}
              choice={findAssignedChoice(task, value, id)}
              isActive={id === activeSlotId}
              draggedChoiceId={draggedChoice?.id}
              controller={controller}
              onPress={() => selectSlot(id)}
            />
          ))}
        </Stack>
        {isTrayInline && tray}
        <Text variant="caption" color="textSecondary" align="center">
          Drag a choice to its box, or tap one and then the other.
        </Text>
      </Screen>
      {draggedChoice && <DragPreview text={draggedChoice.text} pointer={controller.pointer} />}
    </Stack>
  );
}
