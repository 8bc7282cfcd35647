import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import {
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import type { Point } from '../../domain/topology/geometry';
import { SCROLL_MARGIN } from '../../ui/useScrollTo';
import {
  advanceOffset,
  containsPoint,
  getScrollVelocity,
  type ScrollRange,
} from './autoScrollGeometry';
import { measureView, measureViewport, type Bounds } from './measureView';

/** A pointer that crosses an edge zone in less time does not scroll. */
const START_DELAY_MS = 200;

export type AutoScroller = {
  /** The gesture writes its `absoluteX` and `absoluteY` here, on the UI thread. */
  pointer: SharedValue<Point>;
  scrollOffset: SharedValue<number>;
  /** Resolves to the viewport, or to null if it is not mounted. */
  startAutoScroll: () => Promise<Bounds | null>;
  stopAutoScroll: () => void;
};

/** Scrolls through the view of `dropAreaRef` while a drag stays near the viewport's top or bottom. */
export function useAutoScroll() {
  const scrollRef = useAnimatedRef<ScrollView>();
  const dropAreaRef = useRef<View>(null);
  const scrollOffset = useScrollOffset(scrollRef);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const layout = useSharedValue<{ viewport: Bounds; range: ScrollRange } | null>(null);
  // Null until the pointer has entered the viewport, so that a drag in the footer does not scroll.
  const edgeDurationMs = useSharedValue<number | null>(null);

  const scrollOneFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const currentLayout = layout.get();
      if (!currentLayout) return;
      const { viewport, range } = currentLayout;
      if (edgeDurationMs.get() === null && !containsPoint(viewport, pointer.get())) return;

      const frameMs = timeSincePreviousFrame ?? 0;
      const velocity = getScrollVelocity(viewport, pointer.get().y);
      const durationMs = velocity === 0 ? 0 : (edgeDurationMs.get() ?? 0) + frameMs;
      edgeDurationMs.set(durationMs);
      if (durationMs < START_DELAY_MS) return;
      scrollTo(scrollRef, 0, advanceOffset(scrollOffset.get(), velocity * frameMs, range), false);
    },
    [edgeDurationMs, layout, pointer, scrollOffset, scrollRef],
  );
  const frameCallback = useFrameCallback(scrollOneFrame, false);

  async function startAutoScroll() {
    layout.set(null);
    edgeDurationMs.set(null);
    frameCallback.setActive(true);
    const [viewport, dropArea] = await Promise.all([
      measureViewport(scrollRef.current),
      measureView(dropAreaRef.current),
    ]);
    if (!viewport || !dropArea) return null;
    const offset = scrollOffset.get();
    const range = {
      topOffset: offset + dropArea.top - viewport.top - SCROLL_MARGIN,
      bottomOffset: offset + dropArea.bottom - viewport.bottom + SCROLL_MARGIN,
    };
    layout.set({ viewport, range });
    return viewport;
  }

  /** Discards the animated ref's return value, which Unistyles would call as a cleanup function. */
  function attachScrollView(scrollView: ScrollView | null) {
    scrollRef(scrollView);
  }

  const stopAutoScroll = () => frameCallback.setActive(false);
  const scroller: AutoScroller = { pointer, scrollOffset, startAutoScroll, stopAutoScroll };
  return { scroller, attachScrollView, dropAreaRef };
}
