import { useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MatchChoice } from '../../../domain/pbq/task';
import type { Point } from '../../../domain/topology/geometry';
import { useHaptics } from '../../../ui/UiProvider';
import { measureView, measureViewport, type Bounds } from '../measureView';

type DropTarget = Bounds & { slotId: string };

export type DragController = {
  /** Written on the UI thread. */
  pointer: SharedValue<Point>;
  startDrag: (choice: MatchChoice) => void;
  /** `point` is null when the system cancelled the gesture. */
  endDrag: (choice: MatchChoice, point: Point | null) => void;
};

function findSlotId(targets: readonly DropTarget[], { x, y }: Point): string | null {
  'worklet';
  const target = targets.find(
    ({ left, top, right, bottom }) => x >= left && x <= right && y >= top && y <= bottom,
  );
  return target ? target.slotId : null;
}

/** Clips each slot to the viewport, so that one scrolled under the footer takes no drop. */
async function measureTargets(
  slotViews: ReadonlyMap<string, View | null>,
  scrollView: ScrollView | null,
): Promise<DropTarget[]> {
  const viewport = await measureViewport(scrollView);
  const targets = [...slotViews].map(async ([slotId, view]) => {
    const bounds = await measureView(view);
    if (!bounds || !viewport) return [];
    return [
      {
        ...bounds,
        slotId,
        top: Math.max(bounds.top, viewport.top),
        bottom: Math.min(bounds.bottom, viewport.bottom),
      },
    ];
  });
  return (await Promise.all(targets)).flat();
}

/** `onDrop` gets a null `slotId` for a choice released outside every slot. */
export function useChoiceDrag(onDrop: (choice: MatchChoice, slotId: string | null) => void) {
  const playHaptic = useHaptics();
  const scrollRef = useRef<ScrollView>(null);
  const slotViewsRef = useRef(new Map<string, View | null>());
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const targets = useSharedValue<DropTarget[]>([]);
  const [draggedChoice, setDraggedChoice] = useState<MatchChoice | null>(null);
  const [hoveredSlotId, setHoveredSlotId] = useState<string | null>(null);

  useAnimatedReaction(
    () => findSlotId(targets.get(), pointer.get()),
    (slotId, previousSlotId) => {
      if (slotId !== previousSlotId) scheduleOnRN(setHoveredSlotId, slotId);
    },
  );

  async function startDrag(choice: MatchChoice) {
    playHaptic('selection');
    setDraggedChoice(choice);
    targets.set(await measureTargets(slotViewsRef.current, scrollRef.current));
  }

  async function endDrag(choice: MatchChoice, point: Point | null) {
    // A quick drag can end before the first measurement reaches `targets`.
    const currentTargets = await measureTargets(slotViewsRef.current, scrollRef.current);
    setDraggedChoice(null);
    if (point) onDrop(choice, findSlotId(currentTargets, point));
  }

  function registerSlot(slotId: string, view: View | null) {
    slotViewsRef.current.set(slotId, view);
  }

  const controller: DragController = { pointer, startDrag, endDrag };
  return { controller, draggedChoice, hoveredSlotId, scrollRef, registerSlot };
}
