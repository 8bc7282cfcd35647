import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export function useScrollTo() {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  /** Not animated, because focusing a text input cancels a scroll animation. */
  function scrollToOffset(y: number) {
    scrollRef.current?.scrollTo({ y: Math.max(y, 0), animated: false });
  }

  /** An `onLayout` handler for a direct child of the screen's content. */
  function scrollToLayout({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return { scrollRef, scrollToOffset, scrollToLayout };
}
