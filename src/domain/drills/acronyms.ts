import type { GlossaryEntry } from '../content/glossary';
import type { DrillResult } from '../history/drillAttempt';
import { drawElement, type Random } from '../random/random';
import type { Settings } from '../settings/settings';
import {
  createOptions,
  drawDistractors,
  type ChoiceProblem,
  type OptionContent,
} from './choiceProblem';
import { drawItem } from './drawItem';

const STEM_LENGTH = 4;
/** An acronym, or a word that is long enough to have a stem. */
const KEYWORD_PATTERN = /[A-Za-z]{4,}|[A-Z]{2,}/g;
/** Stems too frequent in the glossary to show that two entries have the same subject. */
const STOP_STEMS = new Set(['that', 'with', 'from', 'whic', 'such', 'each', 'prot', 'netw']);
/** Groups of terms that share no keyword, although the meaning of one also describes another. */
const OVERLAPPING_TERMS = [
  ['BCP', 'DR'],
  ['DCI', 'GRE', 'MPLS', 'VPN', 'VXLAN'],
  ['IIoT', 'OT'],
  ['NAC', 'ZTA'],
  ['SSL', 'VPN'],
];

type Definition = { term: string; expansion: string; meaning: string };

function listStems({ term, senses }: GlossaryEntry): string[] {
  const text = [term, ...senses.flatMap(({ expansion, meaning }) => [expansion, meaning])].join(
    ' ',
  );
  return (text.match(KEYWORD_PATTERN) ?? [])
    .map((word) => word.slice(0, STEM_LENGTH).toLowerCase())
    .filter((stem) => !STOP_STEMS.has(stem));
}

/**
 * The entries that share neither a keyword nor a group of `OVERLAPPING_TERMS` with `entry`. A related
 * entry is not a fair distractor, because one meaning can describe both: SSID and ESSID.
 */
export function listUnrelatedEntries(
  entry: GlossaryEntry,
  entries: readonly GlossaryEntry[],
): GlossaryEntry[] {
  const stems = new Set(listStems(entry));
  const overlappingTerms = OVERLAPPING_TERMS.filter((terms) => terms.includes(entry.term)).flat();
  return entries.filter(
    (other) =>
      !overlappingTerms.includes(other.term) && !listStems(other).some((stem) => stems.has(stem)),
  );
}

/** Omits each semicolon-separated clause of `meaning` that contains `term` and so reveals the key. */
function omitTermClauses(meaning: string, term: string): string {
  const clauses = meaning.replace(/\.$/, '').split('; ');
  return `${clauses.filter((clause) => !clause.split(/\W+/).includes(term)).join('; ')}.`;
}

function drawDefinition({ term, senses }: GlossaryEntry, random: Random): Definition {
  const { expansion, meaning } = drawElement(senses, random);
  return { term, expansion, meaning: omitTermClauses(meaning, term) };
}

function createMeaningOption({ term, expansion, meaning }: Definition): OptionContent {
  return { text: meaning, rationale: `${term}: ${expansion}` };
}

function createTermOption({ term, expansion }: Definition): OptionContent {
  return { text: term, rationale: expansion };
}

type Quiz = Pick<ChoiceProblem, 'prompt' | 'subject' | 'options'>;

function createMeaningQuiz(key: Definition, distractors: Definition[], random: Random): Quiz {
  return {
    prompt: 'What does it mean?',
    subject: { kind: 'name', text: key.term },
    options: createOptions(createMeaningOption(key), distractors.map(createMeaningOption), random),
  };
}

function createTermQuiz(key: Definition, distractors: Definition[], random: Random): Quiz {
  return {
    prompt: 'Which acronym is this?',
    subject: { kind: 'sentence', text: key.meaning },
    options: createOptions(createTermOption(key), distractors.map(createTermOption), random),
  };
}

/** The expansion is shown only after the answer, because its initials would identify the term. */
export function generateAcronymProblem(
  entries: readonly GlossaryEntry[],
  direction: Settings['acronymDirection'],
  attempts: readonly DrillResult[],
  random: Random,
): ChoiceProblem {
  const entry = drawItem(entries, ({ term }) => term, attempts, random);
  const key = drawDefinition(entry, random);
  const isTermShown = direction === 'mixed' ? random() < 0.5 : direction === 'termToMeaning';
  const distractors = drawDistractors(listUnrelatedEntries(entry, entries), random).map((other) =>
    drawDefinition(other, random),
  );
  return {
    ...(isTermShown ? createMeaningQuiz : createTermQuiz)(key, distractors, random),
    itemKey: key.term,
    solution: { kind: 'fact', text: `${key.term} is ${key.expansion}` },
  };
}
