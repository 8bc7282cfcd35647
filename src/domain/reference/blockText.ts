import type { Block, Note } from '../content/note';
import { stripMarkup } from '../text/format';

const WORDS_PER_MINUTE = 150;

/** One string for each paragraph, list item or table row, with its markup. */
function listBlockPassages(block: Block): string[] {
  switch (block.kind) {
    case 'paragraph':
    case 'heading':
    case 'terminal':
      return [block.text];
    case 'list':
    case 'steps':
      return block.items;
    case 'table':
      return [block.columns, ...block.rows].map((cells) => cells.filter(Boolean).join(', '));
    case 'connector':
      return [`${block.name}: ${block.text}`];
    case 'topology':
    case 'ports':
      return [];
  }
}

export function listPassages(blocks: readonly Block[]): string[] {
  return blocks.flatMap(listBlockPassages).map(stripMarkup);
}

/** Formats a row as `Protocol: OSPF; IP protocol number: 89`, to be read without its table. */
export function formatLabeledRow(columns: readonly string[], cells: readonly string[]): string {
  return cells
    .flatMap((cell, index) => (cell ? [columns[index], cell].filter(Boolean).join(': ') : []))
    .join('; ');
}

export function listNotePassages({ blocks, confusion }: Note): string[] {
  return [...listPassages(blocks), stripMarkup(confusion)];
}

export function countWords(text: string): number {
  return text.trim().split(/\s+/).length;
}

/** Counts prose and tables. Terminal output and diagrams are excluded. */
export function countNoteWords(note: Note): number {
  const blocks = note.blocks.filter(({ kind }) => kind !== 'terminal');
  return countWords(listNotePassages({ ...note, blocks }).join(' '));
}

export function getReadingMinutes(note: Note): number {
  return Math.ceil(countNoteWords(note) / WORDS_PER_MINUTE);
}
