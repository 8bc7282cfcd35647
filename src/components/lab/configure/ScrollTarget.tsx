import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

/** Provides the function that scrolls a view of the form into the viewport. */
export const ScrollToViewContext = createContext<(view: View) => void>(() => {});

/** Scrolls its children into the viewport when `isActive` becomes true. */
export function ScrollTarget({ isActive, children }: { isActive: boolean; children: ReactNode }) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (!isActive) return;
    // The keypad or the expanded entry changes the scroll range, which takes effect in the next frame.
    const frameId = requestAnimationFrame(() => viewRef.current && scrollToView(viewRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [isActive, scrollToView]);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
