import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps a scroll target clear of the header's divider. */
export const SCROLL_MARGIN = 8;

/** A new `resetKey` makes the next layout event count as the first. */
export function useScrollTo(resetKey = 0) {
  const scrollRef = useRef<ScrollView>(null);
  const scrolledKeyRef = useRef<number>(null);
  const isMotionReduced = useReducedMotion();

  /** Not animated, because focusing a text input cancels a scroll animation. */
  function scrollToOffset(y: number) {
    scrollRef.current?.scrollTo({ y: Math.max(y - SCROLL_MARGIN, 0), animated: false });
  }

  /** An `onLayout` handler for a direct child of the screen's content. */
  function scrollToLayout({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      y: Math.max(nativeEvent.layout.y - SCROLL_MARGIN, 0),
      animated: !isMotionReduced,
    });
  }

  /** Like `scrollToLayout`, but not animated, and only for the first layout event. */
  function scrollToLayoutOnce({ nativeEvent }: LayoutChangeEvent) {
    if (scrolledKeyRef.current === resetKey) return;
    scrolledKeyRef.current = resetKey;
    scrollToOffset(nativeEvent.layout.y);
  }

  return { scrollRef, scrollToOffset, scrollToLayout, scrollToLayoutOnce };
}
