import MiniSearch, { type Query } from 'minisearch';
import { getElement, sortBy } from '../collections/arrays';
import {
  getSearchText,
  listSearchEntries,
  type SearchContent,
  type SearchEntry,
} from './searchEntry';
import { listTranspositions, tokenizeContent, tokenizeQuery } from './searchTerms';

const FIELD_BOOSTS = { title: 3, keywords: 2, passages: 1 };

/** For a protocol outside the exam's port list, so that DoH ranks below HTTPS for 443. */
const EXTRA_PORT_BOOST = 0.5;

/** Documents indexed in one task. A note or sheet is about five times as long as a question. */
const ARTICLE_CHUNK_SIZE = 3;
const SHORT_ENTRY_CHUNK_SIZE = 20;

/** A shorter term has too many completions and near matches to search for in every passage. */
const MIN_LONG_TERM_LENGTH = 4;

/** Bounds the time that pasted text takes to search. */
const MAX_QUERY_TERM_COUNT = 8;

type SearchDocument = { id: number; entry: SearchEntry };

export type SearchIndex = {
  engine: MiniSearch<SearchDocument>;
  documents: readonly SearchDocument[];
};
export type SearchResult = SearchDocument & { matchedTerms: string[] };

/** Text is extracted during indexing, so that this work is also divided into chunks. */
function extractField({ id, entry }: SearchDocument, fieldName: string): string | number {
  if (fieldName === 'id') return id;
  const { title, keywords, passages } = getSearchText(entry);
  if (fieldName === 'title') return title;
  return (fieldName === 'keywords' ? keywords : passages).join('\n');
}

function getEntryBoost(entry: SearchEntry): number {
  return entry.kind === 'port' && !entry.portFact.isInObjectives ? EXTRA_PORT_BOOST : 1;
}

/** Yields to the event loop between chunks. */
export async function buildSearchIndex(content: SearchContent): Promise<SearchIndex> {
  const documents = listSearchEntries(content).map((entry, id) => ({ id, entry }));
  const engine = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    storeFields: ['title'],
    extractField,
    tokenize: tokenizeContent,
    searchOptions: {
      boost: FIELD_BOOSTS,
      boostDocument: (id: number) => getEntryBoost(getElement(documents, id).entry),
      tokenize: tokenizeQuery,
    },
  });
  const isArticle = ({ entry }: SearchDocument) => entry.kind === 'note' || entry.kind === 'sheet';
  const shortDocuments = documents.filter((document) => !isArticle(document));
  await engine.addAllAsync(documents.filter(isArticle), { chunkSize: ARTICLE_CHUNK_SIZE });
  await engine.addAllAsync(shortDocuments, { chunkSize: SHORT_ENTRY_CHUNK_SIZE });
  return { engine, documents };
}

function createPrefixQuery(term: string): Query {
  if (term.length >= MIN_LONG_TERM_LENGTH) return { queries: [term], prefix: true };
  return {
    combineWith: 'OR',
    queries: [
      { queries: [term], fields: ['title', 'keywords'], prefix: term.length > 1 },
      { queries: [term], fields: ['passages'] },
    ],
  };
}

/** Allows one edit or transposition. A term with a digit stays exact: 802.1Q is not 802.1X. */
function createFuzzyQuery(term: string): Query {
  if (term.length < MIN_LONG_TERM_LENGTH || /\d/.test(term)) return createPrefixQuery(term);
  return {
    combineWith: 'OR',
    queries: [{ queries: [term], prefix: true, fuzzy: 1 }, ...listTranspositions(term)],
  };
}

/** Every term must match, or their concatenation (`rj 45`). Typos are tried only if nothing does. */
function findMatches({ engine }: SearchIndex, terms: string[]) {
  const concatenations = terms.length > 1 ? [terms.join('')] : [];
  const matches = engine.search({
    combineWith: 'OR',
    queries: [{ combineWith: 'AND', queries: terms.map(createPrefixQuery) }, ...concatenations],
  });
  if (matches.length > 0) return matches;
  return engine.search({ combineWith: 'AND', queries: terms.map(createFuzzyQuery) });
}

/** Returns exact title matches, other reference entries, then questions, each by relevance. */
export function searchEntries(
  index: SearchIndex,
  query: string,
  withheldQuestionIds: ReadonlySet<string>,
): SearchResult[] {
  const queryTerms = tokenizeQuery(query).slice(0, MAX_QUERY_TERM_COUNT);
  const isExactTitle = (title: string) => tokenizeQuery(title).join('') === queryTerms.join('');
  const results = sortBy(findMatches(index, queryTerms), ({ title }) =>
    Number(!isExactTitle(String(title))),
  )
    .map(({ id, terms }) => ({ ...getElement(index.documents, Number(id)), matchedTerms: terms }))
    .filter(
      ({ entry }) => entry.kind !== 'question' || !withheldQuestionIds.has(entry.question.id),
    );
  return sortBy(results, ({ entry }) => Number(entry.kind === 'question'));
}
