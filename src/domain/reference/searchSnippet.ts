import { countWhere, getElement } from '../collections/arrays';
import { tokenizeContent } from './searchTerms';

/** A match within this many words of the start is visible without truncating the passage. */
const MAX_LEADING_WORD_COUNT = 7;
const CONTEXT_WORD_COUNT = 3;
const MAX_HEADING_WORD_COUNT = 3;

/** Keeps a spaced compound such as `Cat 6A` in one piece. */
const WORD_PATTERN = /[A-Z][\w-]* \d\w?\b\S*|\S+/g;

/** Prefers more distinct matches, then a sentence to a heading, then the earlier passage. */
function selectPassage(passages: readonly string[], terms: readonly string[]): string {
  const candidates = passages.map((passage) => {
    const tokens = tokenizeContent(passage);
    const matchCount = countWhere(terms, (term) => tokens.includes(term));
    return { passage, matchCount, isHeading: tokens.length <= MAX_HEADING_WORD_COUNT };
  });
  candidates.sort(
    (a, b) => b.matchCount - a.matchCount || Number(a.isHeading) - Number(b.isHeading),
  );
  return getElement(candidates, 0).passage;
}

/** Returns the passage that best matches `terms`, with the matching words in `**` bold markup. */
export function createSnippet(
  passages: readonly string[],
  terms: readonly string[],
  { keepsStart = false } = {},
): string {
  const words = selectPassage(passages, terms).match(WORD_PATTERN) ?? [];
  const matchFlags = words.map((word) =>
    tokenizeContent(word).some((token) => terms.includes(token)),
  );
  const markedWords = words.map((word, index) => (matchFlags[index] ? `**${word}**` : word));
  const firstMatchIndex = matchFlags.indexOf(true);
  if (keepsStart || firstMatchIndex <= MAX_LEADING_WORD_COUNT) return markedWords.join(' ');
  return `…${markedWords.slice(firstMatchIndex - CONTEXT_WORD_COUNT).join(' ')}`;
}
