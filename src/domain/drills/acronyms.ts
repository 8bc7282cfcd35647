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
import { drawExpansionDistractors } from './expansions';

const MASK = '___';
const STEM_LENGTH = 4;
/** An acronym, or a word that is long enough to have a stem. */
const KEYWORD_PATTERN = /[A-Za-z]{4,}|[A-Z]{2,}/g;
/** Stems too frequent in the glossary to show that two entries have the same subject. */
const STOP_STEMS = new Set(['that', 'with', 'from', 'whic', 'such', 'each', 'prot', 'netw']);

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
 * The entries that share no keyword with any sense of `entry`. A related entry is not a fair
 * distractor, because one meaning can describe both: SSID and ESSID, or SSL and TLS.
 */
export function listUnrelatedEntries(
  entry: GlossaryEntry,
  entries: readonly GlossaryEntry[],
): GlossaryEntry[] {
  const stems = new Set(listStems(entry));
  return entries.filter((other) => !listStems(other).some((stem) => stems.has(stem)));
}

/** Masks `term` inside its own meaning, where it would reveal the key. */
function drawDefinition({ term, senses }: GlossaryEntry, random: Random): Definition {
  const { expansion, meaning } = drawElement(senses, random);
  return {
    term,
    expansion,
    meaning: meaning.replace(/\w+/g, (word) => (word === term ? MASK : word)),
  };
}

function isMasked({ meaning }: Definition): boolean {
  return meaning.includes(MASK);
}

function createMeaningOption({ term, expansion, meaning }: Definition): OptionContent {
  return { text: meaning, rationale: `${term}: ${expansion}` };
}

function createTermOption({ term, expansion }: Definition): OptionContent {
  return { text: term, rationale: expansion };
}

type Quiz = Pick<ChoiceProblem, 'prompt' | 'subject' | 'options'>;

function createExpansionQuiz(key: Definition, distractors: OptionContent[], random: Random): Quiz {
  const rationale = key.meaning.replaceAll(MASK, key.term);
  return {
    prompt: 'What does it stand for?',
    subject: { kind: 'name', text: key.term },
    options: createOptions({ text: key.expansion, rationale }, distractors, random),
  };
}

function createMeaningQuiz(key: Definition, candidates: Definition[], random: Random): Quiz {
  const distractors = drawDistractors(
    candidates.filter((other) => !isMasked(other)),
    random,
  );
  return {
    prompt: 'What does it mean?',
    subject: { kind: 'name', text: key.term },
    options: createOptions(createMeaningOption(key), distractors.map(createMeaningOption), random),
  };
}

function createTermQuiz(key: Definition, candidates: Definition[], random: Random): Quiz {
  const distractors = drawDistractors(candidates, random);
  return {
    prompt: 'Which acronym is this?',
    subject: { kind: 'sentence', text: key.meaning },
    options: createOptions(createTermOption(key), distractors.map(createTermOption), random),
  };
}

/**
 * Draws a term from `entries`. A shown term asks equally often for its meaning and its expansion,
 * whose distractors come from `glossary`. A masked meaning is never an option, as it stands out.
 */
export function generateAcronymProblem(
  entries: readonly GlossaryEntry[],
  glossary: readonly GlossaryEntry[],
  direction: Settings['acronymDirection'],
  attempts: readonly DrillResult[],
  random: Random,
): ChoiceProblem {
  const entry = drawItem(entries, ({ term }) => term, attempts, random);
  const key = drawDefinition(entry, random);
  const isTermShown = direction === 'mixed' ? random() < 0.5 : direction === 'termToMeaning';

  function drawQuiz(): Quiz {
    if (isTermShown && (isMasked(key) || random() < 0.5)) {
      return createExpansionQuiz(key, drawExpansionDistractors(entry, glossary, random), random);
    }
    const candidates = listUnrelatedEntries(entry, entries).map((other) =>
      drawDefinition(other, random),
    );
    return (isTermShown ? createMeaningQuiz : createTermQuiz)(key, candidates, random);
  }

  return {
    ...drawQuiz(),
    itemKey: key.term,
    solution: { kind: 'fact', text: `${key.term} is ${key.expansion}` },
  };
}
