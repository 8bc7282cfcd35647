import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SIZES } from './theme/themes';

/** Measures a view. Until its first layout, the width is that of a screen's reading column. */
export function useMeasuredWidth() {
  const windowWidth = useWindowDimensions().width;
  const columnWidth = Math.min(windowWidth - 2 * SIZES.screenMargin, SIZES.readingWidth);
  const [width, setWidth] = useState(columnWidth);
  return {
    width,
    // A hidden view reports a width of 0.
    onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width || width),
  };
}
