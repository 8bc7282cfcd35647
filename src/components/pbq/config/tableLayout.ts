import { createRange } from '../../../domain/collections/arrays';
import type { ConfigColumn, ConfigRow, ConfigTask } from '../../../domain/pbq/task';

export const CELL_GAP = 4;
export const TABLE_PADDING = 12;

/** Widths in points of caption text at the default size. The proportional ones are averages. */
const CHARACTER_WIDTHS = { monospace: 7.8, label: 8.2, option: 7.2 };
const TEXT_FIELD_INSET = 14;
const CHOICE_INSET = 32;
const CARD_BORDER_WIDTH = 1;

function getMaxLength(texts: readonly string[]): number {
  return Math.max(...texts.map((text) => text.length));
}

function getMinCellWidth(row: ConfigRow, textScale: number): number {
  if ('options' in row)
    return getMaxLength(row.options) * CHARACTER_WIDTHS.option * textScale + CHOICE_INSET;
  const longestText = row.type === 'number' ? '65535' : '255.255.255.255';
  return longestText.length * CHARACTER_WIDTHS.monospace * textScale + TEXT_FIELD_INSET;
}

/** Labels wrap between words, so the longest word decides. */
function getLabelWidth(entries: readonly { label: string }[], textScale: number): number {
  const words = entries.flatMap(({ label }) => label.split(' '));
  return Math.ceil(Math.max(getMaxLength(words), 5) * CHARACTER_WIDTHS.label * textScale);
}

/** Splits the columns into the fewest pages that fit a card of `width`. */
export function layoutTable(
  { columns, rows }: ConfigTask,
  width: number,
  textScale: number,
): { labelWidth: number; pages: ConfigColumn[][] } {
  const labelWidth = getLabelWidth(rows, textScale);
  const cellWidth = Math.max(
    getLabelWidth(columns, textScale),
    ...rows.map((row) => getMinCellWidth(row, textScale)),
  );
  const availableWidth = width - 2 * (TABLE_PADDING + CARD_BORDER_WIDTH) - labelWidth;
  const maxPageSize = Math.max(1, Math.floor(availableWidth / (cellWidth + CELL_GAP)));
  const pageCount = Math.ceil(columns.length / maxPageSize);
  const pageSize = Math.ceil(columns.length / pageCount);
  return {
    labelWidth,
    pages: createRange(pageCount).map((index) =>
      columns.slice(index * pageSize, (index + 1) * pageSize),
    ),
  };
}
