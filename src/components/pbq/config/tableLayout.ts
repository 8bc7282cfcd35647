import { createRange } from '../../../domain/collections/arrays';
import type { ConfigColumn, ConfigRow, ConfigTask } from '../../../domain/pbq/task';
import { estimateTextWidth, getMonospaceWidth } from '../../../domain/text/textWidth';
import { SIZES, themes } from '../../../ui/theme/themes';

export const CELL_GAP = 4;
export const TABLE_PADDING = 12;

const { caption, control } = themes.light.typeScale;
const TEXT_FIELD_INSET = 14;
const CHOICE_INSET = 32;

function getMaxWidth(texts: readonly string[], fontSize: number): number {
  return Math.max(...texts.map((text) => estimateTextWidth(text, fontSize)));
}

function getMinCellWidth(row: ConfigRow, fontSize: number): number {
  if ('options' in row) return getMaxWidth(row.options, fontSize) + CHOICE_INSET;
  const longestText = row.type === 'number' ? '65535' : '255.255.255.255';
  return getMonospaceWidth(longestText, fontSize) + TEXT_FIELD_INSET;
}

/** Labels wrap between words, so the longest word decides. */
function getLabelWidth(entries: readonly { label: string }[], fontSize: number): number {
  const words = entries.flatMap(({ label }) => label.split(' '));
  return getMaxWidth(words, fontSize);
}

/** Splits the columns into the fewest pages that fit a card of `width`. */
export function layoutTable(
  { columns, rows }: ConfigTask,
  width: number,
  textScale: number,
): { labelWidth: number; pages: ConfigColumn[][] } {
  const labelWidth = getLabelWidth(rows, caption.fontSize * textScale);
  const cellWidth = Math.max(
    getLabelWidth(columns, control.fontSize * textScale),
    ...rows.map((row) => getMinCellWidth(row, caption.fontSize * textScale)),
  );
  const availableWidth = width - 2 * (TABLE_PADDING + SIZES.cardBorder) - labelWidth;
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
