import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { Surface } from './Surface';

/** `marginTop` cancels `height`, so that the scroll view does not move. */
const DIVIDER_BOX = { height: 1, marginTop: -1 };

/** `divider` goes directly above a scroll view, and shows while its content is scrolled. */
export function useScrollDivider() {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    divider: isScrolled && <Surface background="border" box={DIVIDER_BOX} />,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
