import { getElement, sumBy } from '../domain/collections/arrays';
import { estimateTextWidth } from '../domain/text/textWidth';
import { SIZES, themes } from './theme/themes';

export const CARD_PADDING = 12;
export const COLUMN_GAP = 8;
export const NARROW_FONT_SIZE = themes.light.typeScale.badge.fontSize;
export const REGULAR_FONT_SIZE = themes.light.typeScale.caption.fontSize;

/** The width that the card's border and padding and the gaps between columns take. */
export function getTableInset(columnCount: number): number {
  return 2 * (CARD_PADDING + SIZES.cardBorder) + COLUMN_GAP * (columnCount - 1);
}

/**
 * Each column gets the width of its longest word. Free width goes first to the columns whose cells
 * would wrap, and what remains is shared equally.
 */
export function getColumnWidths(
  rows: readonly (readonly string[])[],
  availableWidth: number,
  fontSize: number,
): number[] {
  const getMaxWidth = (texts: string[]) =>
    Math.max(...texts.map((text) => estimateTextWidth(text, fontSize)));
  const columns = getElement(rows, 0).map((_, columnIndex) => {
    const cells = rows.map((row) => getElement(row, columnIndex));
    const minWidth = getMaxWidth(cells.flatMap((cell) => cell.split(' ')));
    return { minWidth, wrappedWidth: getMaxWidth(cells) - minWidth };
  });
  const freeWidth = Math.max(0, availableWidth - sumBy(columns, ({ minWidth }) => minWidth));
  const totalWrappedWidth = sumBy(columns, ({ wrappedWidth }) => wrappedWidth);
  const unwrapRatio = totalWrappedWidth > freeWidth ? freeWidth / totalWrappedWidth : 1;
  const padding = Math.max(0, freeWidth - totalWrappedWidth) / columns.length;
  return columns.map(({ minWidth, wrappedWidth }) =>
    Math.floor(minWidth + wrappedWidth * unwrapRatio + padding),
  );
}
