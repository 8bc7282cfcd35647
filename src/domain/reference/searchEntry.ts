import type { GlossaryEntry } from '../content/glossary';
import type { Block, Note, Sheet } from '../content/note';
import { formatPorts, formatTransport, type PortFact } from '../content/port';
import type { Question } from '../content/question';
import { stripMarkup } from '../text/format';
import { formatLabeledRow, listPassages } from './blockText';

/** Omits the options, explanation and concepts, which reveal the key. `topic` is never displayed. */
type QuestionStem = Pick<Question, 'id' | 'topic' | 'scenario' | 'prompt'>;

type ObjectiveNote = Note & { objectiveId: string };

export type SearchContent = {
  notes: readonly ObjectiveNote[];
  sheets: readonly Sheet[];
  glossaryEntries: readonly GlossaryEntry[];
  portFacts: readonly PortFact[];
  questions: readonly QuestionStem[];
};

export type SearchEntry =
  | { kind: 'note'; note: ObjectiveNote }
  | { kind: 'sheet'; sheet: Sheet }
  | { kind: 'glossary'; glossaryEntry: GlossaryEntry }
  | { kind: 'port'; portFact: PortFact }
  | { kind: 'question'; question: QuestionStem };

/** All the text that is indexed for an entry, or shown in its result row. */
type SearchText = { title: string; keywords: string[]; passages: string[] };

export function listSearchEntries(content: SearchContent): SearchEntry[] {
  return [
    ...content.notes.map((note): SearchEntry => ({ kind: 'note', note })),
    ...content.sheets.map((sheet): SearchEntry => ({ kind: 'sheet', sheet })),
    ...content.glossaryEntries.map((glossaryEntry): SearchEntry => ({
      kind: 'glossary',
      glossaryEntry,
    })),
    ...content.portFacts.map((portFact): SearchEntry => ({ kind: 'port', portFact })),
    ...content.questions.map((question): SearchEntry => ({ kind: 'question', question })),
  ];
}

function listBoldSpans(text: string): string[] {
  return text.match(/\*\*[^*]+\*\*/g) ?? [];
}

/** Headings, row headers and bold spans name what a block defines. */
function listBlockKeywords(block: Block): string[] {
  if (block.kind === 'heading') return [block.text];
  if (block.kind === 'connector') return [block.name];
  if (block.kind === 'table') return block.rows.flatMap((cells) => cells.slice(0, 1));
  if (block.kind === 'paragraph') return listBoldSpans(block.text);
  return 'items' in block ? block.items.flatMap(listBoldSpans) : [];
}

function labelTableCells(block: Block): Block {
  if (block.kind !== 'table') return block;
  return { kind: 'list', items: block.rows.map((cells) => formatLabeledRow(block.columns, cells)) };
}

export function getSearchText(entry: SearchEntry): SearchText {
  switch (entry.kind) {
    case 'note': {
      const { topic, objectiveId, blocks, confusion } = entry.note;
      return {
        title: topic,
        keywords: [objectiveId, ...blocks.flatMap(listBlockKeywords)],
        passages: [...listPassages(blocks.map(labelTableCells)), stripMarkup(confusion)],
      };
    }
    case 'sheet': {
      const { title, summary, blocks } = entry.sheet;
      return {
        title,
        keywords: blocks.flatMap(listBlockKeywords),
        passages: [summary, ...listPassages(blocks.map(labelTableCells))],
      };
    }
    case 'glossary': {
      const { term, senses } = entry.glossaryEntry;
      return {
        title: term,
        keywords: senses.map(({ expansion }) => expansion),
        passages: senses.map(({ expansion, meaning }) => stripMarkup(`${expansion}. ${meaning}`)),
      };
    }
    case 'port': {
      const { portFact } = entry;
      return {
        title: `${portFact.protocol} · port ${formatPorts(portFact)}`,
        keywords: [portFact.fullName],
        passages: [
          stripMarkup(`${portFact.fullName}, on ${formatTransport(portFact)}. ${portFact.note}`),
        ],
      };
    }
    case 'question': {
      const { prompt, scenario, topic } = entry.question;
      return { title: stripMarkup(prompt), keywords: [topic], passages: [stripMarkup(scenario)] };
    }
  }
}
