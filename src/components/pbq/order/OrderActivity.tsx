import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { arrangeSteps, moveStep, swapSteps } from '../../../domain/pbq/ordering';
import type { OrderStep, OrderTask } from '../../../domain/pbq/task';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { ActivityProps } from '../activityProps';
import { TaskScenario } from '../TaskScenario';
import { useAutoScroll, type AutoScroller } from '../useAutoScroll';
import { ROW_GAP } from './dragGeometry';
import { StepRow, type StepDrag } from './StepRow';

type ListProps = {
  steps: readonly OrderStep[];
  scroller: AutoScroller;
  onSwap: (firstIndex: number, secondIndex: number) => void;
  onDrop: (fromIndex: number, toIndex: number) => void;
};

function StepList({ steps, scroller, onSwap, onDrop }: ListProps) {
  const drag = useSharedValue<StepDrag>(null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const rowHeights = steps.map(({ id }) => heightsById[id] ?? 0);

  function selectStep(index: number) {
    setSelectedIndex(selectedIndex === null ? index : null);
    if (selectedIndex === null || selectedIndex === index) return;
    onSwap(selectedIndex, index);
    AccessibilityInfo.announceForAccessibility(`Swapped ${selectedIndex + 1} and ${index + 1}`);
  }

  return (
    <Stack gap={ROW_GAP}>
      {steps.map(({ id, text }, index) => (
        <StepRow
          key={id}
          text={text}
          index={index}
          rowHeights={rowHeights}
          drag={drag}
          scroller={scroller}
          isSelected={index === selectedIndex}
          onPress={() => selectStep(index)}
          onDrop={(toIndex) => onDrop(index, toIndex)}
          onMeasure={(height) => setHeightsById((heights) => ({ ...heights, [id]: height }))}
        />
      ))}
    </Stack>
  );
}

export function OrderActivity({
  task,
  seed,
  value,
  onChange,
  header,
  intro,
  actions,
}: ActivityProps<OrderTask>) {
  const steps = arrangeSteps(task, value, seed);
  const { scroller, attachScrollView, dropAreaRef } = useAutoScroll();
  // A drop remounts the list, so the new order and the cleared offsets appear in the same frame.
  const [dropCount, setDropCount] = useState(0);

  function dropStep(fromIndex: number, toIndex: number) {
    setDropCount((count) => count + 1);
    if (fromIndex !== toIndex) onChange(moveStep(steps, fromIndex, toIndex));
  }

  return (
    <Screen header={header} footer={actions} scrollRef={attachScrollView}>
      {intro}
      <TaskScenario task={task} />
      <Stack ref={dropAreaRef} collapsable={false}>
        <StepList
          key={dropCount}
          steps={steps}
          scroller={scroller}
          onSwap={(firstIndex, secondIndex) => onChange(swapSteps(steps, firstIndex, secondIndex))}
          onDrop={dropStep}
        />
      </Stack>
      <Text variant="caption" color="textSecondary" align="center">
        Drag a step, or tap two to swap them.
      </Text>
    </Screen>
  );
}
