import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MatchChoice } from '../../../domain/pbq/task';
import type { Point } from '../../../domain/topology/geometry';
import { useHaptics } from '../../../ui/UiProvider';
import { containsPoint } from '../autoScrollGeometry';
import { measureView, type Bounds } from '../measureView';
import type { AutoScroller } from '../useAutoScroll';

type DropTargets = {
  viewport: Bounds;
  slots: { slotId: string; bounds: Bounds | null }[];
  /** The scroll offset at which `slots` were measured. */
  scrollOffset: number;
};

export type DragController = {
  /** Written on the UI thread. */
  pointer: SharedValue<Point>;
  scrollOffset: SharedValue<number>;
  startDrag: (choice: MatchChoice) => void;
  /** `point` is null when the system cancelled the gesture. */
  endDrag: (choice: MatchChoice, point: Point | null, scrollOffset: number) => void;
};

/** A slot that is scrolled under the header or footer takes no drop. */
function findSlotId(
  targets: DropTargets | null,
  point: Point,
  scrollOffset: number,
): string | null {
  'worklet';
  if (!targets || !containsPoint(targets.viewport, point)) return null;
  const measuredPoint = { x: point.x, y: point.y + scrollOffset - targets.scrollOffset };
  const slot = targets.slots.find(({ bounds }) => bounds && containsPoint(bounds, measuredPoint));
  return slot ? slot.slotId : null;
}

function measureSlots(slotViews: ReadonlyMap<string, View | null>) {
  return Promise.all(
    [...slotViews].map(async ([slotId, view]) => ({ slotId, bounds: await measureView(view) })),
  );
}

/** `onDrop` gets a null `slotId` for a choice released outside every slot. */
export function useChoiceDrag(
  { pointer, scrollOffset, startAutoScroll, stopAutoScroll }: AutoScroller,
  onDrop: (choice: MatchChoice, slotId: string | null) => void,
) {
  const playHaptic = useHaptics();
  const slotViewsRef = useRef(new Map<string, View | null>());
  const measurementRef = useRef<Promise<DropTargets | null>>(null);
  const targets = useSharedValue<DropTargets | null>(null);
  const [draggedChoice, setDraggedChoice] = useState<MatchChoice | null>(null);
  const [hoveredSlotId, setHoveredSlotId] = useState<string | null>(null);

  useAnimatedReaction(
    () => findSlotId(targets.get(), pointer.get(), scrollOffset.get()),
    (slotId, previousSlotId) => {
      if (slotId !== previousSlotId) scheduleOnRN(setHoveredSlotId, slotId);
    },
  );

  async function startDrag(choice: MatchChoice) {
    playHaptic('selection');
    setDraggedChoice(choice);
    measurementRef.current = Promise.all([
      startAutoScroll(),
      measureSlots(slotViewsRef.current),
    ]).then(
      ([viewport, slots]) => viewport && { viewport, slots, scrollOffset: scrollOffset.get() },
    );
    targets.set(await measurementRef.current);
  }

  async function endDrag(choice: MatchChoice, point: Point | null, endScrollOffset: number) {
    stopAutoScroll();
    // A quick drag can end before the measurement reaches `targets`.
    const measuredTargets = await measurementRef.current;
    targets.set(null);
    setDraggedChoice(null);
    if (point) onDrop(choice, findSlotId(measuredTargets, point, endScrollOffset));
  }

  function registerSlot(slotId: string, view: View | null) {
    slotViewsRef.current.set(slotId, view);
  }

  const controller: DragController = { pointer, scrollOffset, startDrag, endDrag };
  return { controller, draggedChoice, hoveredSlotId, registerSlot };
}
