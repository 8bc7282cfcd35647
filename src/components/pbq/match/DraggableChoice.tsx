import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { MatchChoice } from '../../../domain/pbq/task';
import { DRAG_HOLD_DURATION_MS, DRAG_OFFSETS } from '../dragActivation';
import type { DragController } from './useChoiceDrag';

const DRAGGED_STYLE = { opacity: 0.3 };

/** A drag starts only on input that the surrounding scroll view does not use. */
const ACTIVATIONS = {
  anyMove: {
    touchAction: 'none',
    createPan: () => Gesture.Pan().activeOffsetX(DRAG_OFFSETS).activeOffsetY(DRAG_OFFSETS),
  },
  verticalMove: {
    touchAction: 'pan-x',
    createPan: () => Gesture.Pan().activeOffsetY(DRAG_OFFSETS),
  },
  horizontalMove: {
    touchAction: 'pan-y',
    createPan: () => Gesture.Pan().activeOffsetX(DRAG_OFFSETS),
  },
  longPress: {
    touchAction: 'none',
    createPan: () => Gesture.Pan().activateAfterLongPress(DRAG_HOLD_DURATION_MS),
  },
} as const;

export type DragActivation = keyof typeof ACTIVATIONS;

type Props = {
  choice: MatchChoice;
  activation: DragActivation;
  controller: DragController;
  isDragged: boolean;
  children: ReactNode;
};

/** Reports the gesture and stays where it is. `DragPreview` draws what follows the finger. */
export function DraggableChoice({ choice, activation, controller, isDragged, children }: Props) {
  const { pointer, scrollOffset, startDrag, endDrag } = controller;
  const { touchAction, createPan } = ACTIVATIONS[activation];
  const pan = createPan()
    .onStart(({ absoluteX, absoluteY }) => {
      'worklet';
      pointer.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(startDrag, choice);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      pointer.set({ x: absoluteX, y: absoluteY });
    })
    .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
      'worklet';
      const point = isCompleted ? { x: absoluteX, y: absoluteY } : null;
      scheduleOnRN(endDrag, choice, point, scrollOffset.get());
    });
  return (
    <GestureDetector gesture={pan} touchAction={touchAction}>
      <View collapsable={false} style={isDragged ? DRAGGED_STYLE : undefined}>
        {children}
      </View>
    </GestureDetector>
  );
}
