import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function useScrollTo() {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToOffset(y: number) {
    scrollRef.current?.scrollTo({ y: Math.max(y, 0), animated: !isMotionReduced });
  }

  /** An `onLayout` handler for a direct child of the screen's content. */
  function scrollToLayout({ nativeEvent }: LayoutChangeEvent) {
    scrollToOffset(nativeEvent.layout.y);
  }

  return { scrollRef, scrollToOffset, scrollToLayout };
}
