import { buildSearchIndex, type SearchIndex } from '../domain/reference/searchIndex';
import { getObjectiveIdOfTopic } from './blueprint';
import { glossaryEntries } from './glossary';
import { notes } from './notes';
import { portFacts } from './ports';
import { questions } from './questions';
import { sheets } from './sheets';

let indexPromise: Promise<SearchIndex> | undefined;

/** Builds the index on the first call, so that startup does not wait. A rejection is not cached. */
export function loadSearchIndex(): Promise<SearchIndex> {
  indexPromise ??= buildSearchIndex({
    notes: notes.map((note) => ({ ...note, objectiveId: getObjectiveIdOfTopic(note.topic) })),
    sheets,
    glossaryEntries,
    portFacts,
    questions,
  }).catch((error: unknown) => {
    indexPromise = undefined;
    throw error;
  });
  return indexPromise;
}
