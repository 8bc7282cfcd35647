import { useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { measureView, measureViewport } from '../measureView';

const ROW_MARGIN = 24;

/** Keeps the active row visible: the editor in the footer shrinks the viewport when it opens. */
export function useScrollToField(activeFieldId: string | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeRowRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (activeFieldId === undefined) return;
    const frameId = requestAnimationFrame(async () => {
      const [viewport, content, row] = await Promise.all([
        measureViewport(scrollRef.current),
        measureView(contentRef.current),
        measureView(activeRowRef.current),
      ]);
      if (!viewport || !content || !row) return;
      if (row.top >= viewport.top && row.bottom <= viewport.bottom) return;
      const y = row.bottom - content.top + ROW_MARGIN - (viewport.bottom - viewport.top);
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    });
    return () => cancelAnimationFrame(frameId);
  }, [activeFieldId, isMotionReduced]);

  return { scrollRef, contentRef, activeRowRef };
}
