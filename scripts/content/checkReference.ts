import { z } from 'zod';
import { objectives } from '../../src/catalog/blueprint';
import { findNote } from '../../src/catalog/notes';
import { countWhere } from '../../src/domain/collections/arrays';
import { glossaryEntrySchema } from '../../src/domain/content/glossary';
import {
  noteSchema,
  SHEET_IDS,
  sheetSchema,
  type Block,
  type Note,
} from '../../src/domain/content/note';
import { countNoteWords, listNotePassages } from '../../src/domain/reference/blockText';
import { createTermPattern } from '../../src/domain/reference/glossaryTerms';
import { isConceptCovered } from './conceptCoverage';
import { checkExhibit } from './exhibitRules';
import { findUndefinedAcronyms } from './findAcronyms';
import {
  applyRules,
  checkRange,
  checkUnique,
  listJsonFiles,
  readEntries,
  readEntryFiles,
  readJsonFile,
  type Rules,
  type Violation,
} from './violation';

const NOTE_DIRECTORY = 'content/notes';
const SHEET_FILE = 'content/sheets.json';
const GLOSSARY_FILE = 'content/glossary.json';
const ACRONYM_FILE = 'content/acronyms.json';
const MIN_NOTE_WORD_COUNT = 150;
const MAX_NOTE_WORD_COUNT = 300;

const topics = objectives.flatMap((objective) => objective.topics);

function checkExhibits({ blocks }: { blocks: readonly Block[] }): string[] {
  return blocks.flatMap(
    (block) => ((block.kind === 'table' || block.kind === 'topology') && checkExhibit(block)) || [],
  );
}

function checkConcepts(note: Note): string | string[] {
  const topic = topics.find(({ name }) => name === note.topic);
  if (!topic) return 'the topic is not in the blueprint';
  const text = [note.topic, ...listNotePassages(note)].join('\n');
  return topic.concepts
    .filter((concept) => !isConceptCovered(concept, text))
    .map((concept) => `concept "${concept}" is not covered`);
}

function checkSingleOccurrence(
  expectedKeys: readonly string[],
  actualKeys: readonly string[],
): string[] {
  return expectedKeys.flatMap((key) => {
    const count = countWhere(actualKeys, (actualKey) => actualKey === key);
    return count === 1 ? [] : `"${key}" has ${count} entries, expected 1`;
  });
}

const NOTE_RULES: Rules<Note> = {
  bundled: ({ topic }) => !findNote(topic) && 'the file is not listed in src/catalog/notes.ts',
  length: (note) =>
    checkRange('word count', countNoteWords(note), MIN_NOTE_WORD_COUNT, MAX_NOTE_WORD_COUNT),
  concepts: checkConcepts,
  exhibit: checkExhibits,
};

export function checkNotes(): Violation[] {
  const files = readEntryFiles(NOTE_DIRECTORY, noteSchema, 'topic');
  const topicNames = topics.map(({ name }) => name);
  const noteTopics = files.flatMap(({ entries }) => entries.map(({ topic }) => topic));
  const coverageRules: Rules<string[]> = {
    'one-per-topic': (keys) => checkSingleOccurrence(topicNames, keys),
  };
  return [
    ...files.flatMap(({ file, entries, violations }) => [
      ...violations,
      ...entries.flatMap((note) => applyRules(NOTE_RULES, note, { file, id: note.topic })),
    ]),
    ...applyRules(coverageRules, noteTopics, { file: NOTE_DIRECTORY, id: 'notes' }),
  ];
}

export function checkSheets(): Violation[] {
  const { entries, violations } = readEntries(SHEET_FILE, sheetSchema);
  const sheetIds = entries.map(({ id }) => id);
  const coverageRules: Rules<string[]> = {
    'one-per-id': (keys) => checkSingleOccurrence(SHEET_IDS, keys),
  };
  return [
    ...violations,
    ...entries.flatMap((sheet) =>
      applyRules({ exhibit: checkExhibits }, sheet, { file: SHEET_FILE, id: sheet.id }),
    ),
    ...applyRules(coverageRules, sheetIds, { file: SHEET_FILE, id: 'sheets' }),
  ];
}

export function checkGlossary(): Violation[] {
  const { entries, violations } = readEntries(GLOSSARY_FILE, glossaryEntrySchema, 'term');
  const terms = entries.map(({ term }) => term);
  const termPattern = createTermPattern(entries);
  const examAcronyms = z.array(z.string()).parse(readJsonFile(ACRONYM_FILE));
  const termRules: Rules<string[]> = {
    'unique-term': (keys) => checkUnique('term', keys),
    'exam-acronyms': (keys) => checkSingleOccurrence(examAcronyms, keys),
  };
  const proseRules: Rules<unknown> = {
    'defined-acronyms': (json) =>
      findUndefinedAcronyms(json, termPattern).map(
        (acronym) => `"${acronym}" has no entry in ${GLOSSARY_FILE}`,
      ),
  };
  return [
    ...violations,
    ...applyRules(termRules, terms, { file: GLOSSARY_FILE, id: 'glossary' }),
    ...listJsonFiles('content').flatMap((file) =>
      applyRules(proseRules, readJsonFile(file), { file, id: 'prose' }),
    ),
  ];
}
