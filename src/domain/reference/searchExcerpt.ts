import { countWhere } from '../collections/arrays';
import type { Block } from '../content/note';
import { formatLabeledRow, listPassages } from './blockText';
import { tokenizeContent } from './searchTerms';

function listSearchedPassages(block: Block): string[] {
  if (block.kind === 'table')
    return block.rows.map((cells) => formatLabeledRow(block.columns, cells));
  return block.kind === 'heading' ? [] : listPassages([block]);
}

/** Returns the first block with a passage that has the most `terms`. A table keeps only such rows. */
export function findExcerpt(blocks: readonly Block[], terms: readonly string[]): Block | undefined {
  const listMatchCounts = (block: Block) =>
    listSearchedPassages(block)
      .map(tokenizeContent)
      .map((tokens) => countWhere(terms, (term) => tokens.includes(term)));
  const maxMatchCount = Math.max(1, ...blocks.flatMap(listMatchCounts));
  const block = blocks.find((other) => listMatchCounts(other).includes(maxMatchCount));
  if (block?.kind !== 'table') return block;
  const matchCounts = listMatchCounts(block);
  return { ...block, rows: block.rows.filter((_, index) => matchCounts[index] === maxMatchCount) };
}
