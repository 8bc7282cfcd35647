import { createContext, use, useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

const VISIBLE_STYLE = { flex: 1 };
const HIDDEN_STYLE = { display: 'none' } as const;

const IsHiddenContext = createContext(false);

/** While `isHidden`, `children` keep their state, but cannot be seen, focused or read aloud. */
export function Hideable({ isHidden, children }: { isHidden: boolean; children: ReactNode }) {
  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={isHidden ? HIDDEN_STYLE : VISIBLE_STYLE}
    >
      <IsHiddenContext value={isHidden}>{children}</IsHiddenContext>
    </View>
  );
}

/** A modal has its own window, so an ancestor's style does not hide it. */
export function useIsHidden(): boolean {
  return use(IsHiddenContext);
}
