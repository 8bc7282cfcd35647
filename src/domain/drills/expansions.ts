import { countWhere, sortBy } from '../collections/arrays';
import type { GlossaryEntry } from '../content/glossary';
import { shuffleElements, type Random } from '../random/random';
import { DISTRACTOR_COUNT, type OptionContent } from './choiceProblem';

const FIRST_LETTER_WEIGHT = 2;
const LENGTH_DIFFERENCE_WEIGHT = 0.5;

/** Higher when the initials of `expansion` resemble the letters of `term`. */
function scoreInitials(term: string, expansion: string): number {
  const letters = [...term.toUpperCase().replace(/[^A-Z]/g, '')];
  const initials = expansion
    .toUpperCase()
    .split(/\W+/)
    .map((word) => word.charAt(0));
  return (
    countWhere(letters, (letter) => initials.includes(letter)) +
    FIRST_LETTER_WEIGHT * Number(letters[0] === initials[0]) -
    LENGTH_DIFFERENCE_WEIGHT * Math.abs(letters.length - initials.length)
  );
}

/** Draws the expansions in `glossary` whose initials best fit `entry.term`, except its own. */
export function drawExpansionDistractors(
  entry: GlossaryEntry,
  glossary: readonly GlossaryEntry[],
  random: Random,
): OptionContent[] {
  const candidatesByText = new Map(
    glossary.flatMap(({ term, senses }) =>
      senses.map(({ expansion }) => [
        expansion.toLowerCase(),
        { term, expansion, score: scoreInitials(entry.term, expansion) },
      ]),
    ),
  );
  for (const { expansion } of entry.senses) candidatesByText.delete(expansion.toLowerCase());
  return sortBy(shuffleElements([...candidatesByText.values()], random), ({ score }) => -score)
    .slice(0, DISTRACTOR_COUNT)
    .map(({ term, expansion }) => ({ text: expansion, rationale: `That is ${term}.` }));
}
