import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps a scroll target clear of the header's divider. */
export const SCROLL_MARGIN = 8;

type ScrollOptions = {
  /** The distance from the top of the viewport to the target. */
  margin?: number;
  /** False by default, because focusing a text input cancels a scroll animation. */
  isAnimated?: boolean;
};

/** A new `resetKey` makes the next layout event count as the first. */
export function useScrollTo(resetKey = 0) {
  const scrollRef = useRef<ScrollView>(null);
  const scrolledKeyRef = useRef<number>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToOffset(
    y: number,
    { margin = SCROLL_MARGIN, isAnimated = false }: ScrollOptions = {},
  ) {
    scrollRef.current?.scrollTo({
      y: Math.max(y - margin, 0),
      animated: isAnimated && !isMotionReduced,
    });
  }

  /** An `onLayout` handler for a direct child of the screen's content. It scrolls with animation. */
  function scrollToLayout({ nativeEvent }: LayoutChangeEvent) {
    scrollToOffset(nativeEvent.layout.y, { isAnimated: true });
  }

  /** An `onLayout` handler that scrolls on the first layout event only. */
  function scrollToLayoutOnce({ nativeEvent }: LayoutChangeEvent, options?: ScrollOptions) {
    if (scrolledKeyRef.current === resetKey) return;
    scrolledKeyRef.current = resetKey;
    scrollToOffset(nativeEvent.layout.y, options);
  }

  return { scrollRef, scrollToOffset, scrollToLayout, scrollToLayoutOnce };
}
