import type { GlossaryEntry } from '../content/glossary';
import type { Question } from '../content/question';
import { listPassages } from './blockText';

/** The DNS record type, which a pattern cannot distinguish from the article. */
const AMBIGUOUS_TERM = 'A';

/** Matches each term and its plural, case-sensitively, and captures the term. */
export function createTermPattern(entries: readonly GlossaryEntry[]): RegExp {
  const alternatives = entries
    .map(({ term }) => term)
    .filter((term) => term !== AMBIGUOUS_TERM)
    // Longest first, so that LLDP-MED takes precedence over LLDP.
    .sort((a, b) => b.length - a.length)
    .map((term) => term.replace(/[^\w ]/g, '\\$&'));
  return new RegExp(`\\b(${alternatives.join('|')})(?:e?s)?(?!\\w)`, 'g');
}

/** Returns each entry once, in the order of its first occurrence in `text`. */
export function findGlossaryEntries(
  text: string,
  entries: readonly GlossaryEntry[],
): GlossaryEntry[] {
  const terms = new Set(Array.from(text.matchAll(createTermPattern(entries)), ([, term]) => term));
  return [...terms].flatMap((term) => entries.find((entry) => entry.term === term) ?? []);
}

export function getAnsweredQuestionText({
  scenario,
  exhibit,
  prompt,
  options,
  explanation,
}: Question): string {
  return [
    scenario,
    ...(exhibit?.kind === 'table' ? listPassages([exhibit]) : []),
    prompt,
    explanation,
    ...options.flatMap(({ text, rationale }) => [text, rationale]),
  ].join('\n');
}
