import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SIZES } from './theme/themes';

/** Measures a view. Until its first layout, the width is that of a screen's reading column. */
export function useMeasuredWidth() {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const columnWidth = Math.min(windowWidth - 2 * SIZES.screenMargin, SIZES.readingWidth);
  return {
    width: measuredWidth || columnWidth,
    onLayout: (event: LayoutChangeEvent) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
