import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from './UiProvider';

const MIN_WIDE_WIDTH = 700;
const MIN_TALL_HEIGHT = 500;
const MIN_FULL_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 350;

/** Inside one of two `Columns`: the width of a screen with that column's content width. */
export const ColumnWidthContext = createContext<number | null>(null);

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const totalTextScale = useTextScale();
  const isLandscapePhone = height < MIN_TALL_HEIGHT && width > height;
  const isNarrow = (use(ColumnWidthContext) ?? width) / totalTextScale < MIN_REGULAR_WIDTH;
  return {
    /** Two columns fit: a tablet, or a phone in landscape. */
    isWide: width >= MIN_WIDE_WIDTH,
    isTablet: width >= MIN_WIDE_WIDTH && !isLandscapePhone,
    isLandscapePhone,
    /** A small phone, a narrow column or large text: rows of controls should stack. */
    isNarrow,
    /** Narrow because of large text: decorative icons are omitted. */
    isNarrowWithLargeText: isNarrow && totalTextScale > 1,
    /** Large text in a narrow footer, which includes the footer beside the content in landscape. */
    isFooterCompact: (isNarrow || isLandscapePhone) && totalTextScale > 1,
    /** Little height is left beside a keypad or a tall footer. */
    isShort: height < MIN_FULL_HEIGHT,
    totalTextScale,
  };
}
