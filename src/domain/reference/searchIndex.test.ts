import { buildQuestion } from '../../../testing/builders/questions';
import type { Note } from '../content/note';
import { buildSearchIndex, searchEntries } from './searchIndex';

const NOTE: Note = {
  topic: 'Trunks',
  blocks: [{ kind: 'paragraph', text: 'An uplink carries 802.1Q tags.' }],
  confusion: 'The native VLAN is untagged.',
};
const QUESTION = buildQuestion({
  topic: 'Spanning tree',
  concepts: ['Root bridge'],
  scenario: 'A second uplink is connected.',
  prompt: 'Why does the uplink saturate?',
  options: [{ id: 'a', text: 'Broadcast storm', rationale: 'Frames circulate.' }],
  explanation: 'There is a loop.',
});
const CONTENT = {
  notes: [{ ...NOTE, objectiveId: '2.2' }],
  sheets: [],
  glossaryEntries: [],
  portFacts: [],
  questions: [QUESTION],
};

async function listResultKinds(query: string, withheldIds: string[] = []) {
  const results = searchEntries(await buildSearchIndex(CONTENT), query, new Set(withheldIds));
  return results.map(({ entry }) => entry.kind);
}

test('reference entries precede questions with a higher score', async () => {
  expect(await listResultKinds('uplink')).toEqual(['note', 'question']);
});

test('a note is indexed by its objective id', async () => {
  expect(await listResultKinds('2.2')).toEqual(['note']);
});

test('a withheld question is excluded', async () => {
  expect(await listResultKinds('uplink', [QUESTION.id])).toEqual(['note']);
});

test.each([
  ['option', 'storm'],
  ['rationale', 'circulate'],
  ['explanation', 'loop'],
  ['concept', 'bridge'],
])('a question is not indexed by its %s', async (_, query) => {
  expect(await listResultKinds(query)).toEqual([]);
});

test('a question is indexed by its topic', async () => {
  expect(await listResultKinds('spanning')).toEqual(['question']);
});

test('a term with a digit has no fuzzy match', async () => {
  expect(await listResultKinds('802.1x')).toEqual([]);
});

test('a query without words has no results', async () => {
  expect(await listResultKinds('?!')).toEqual([]);
});

test('a pending timer fires before the build finishes', async () => {
  const timer = new Promise((resolve) => setTimeout(() => resolve('timer'), 0));
  const build = buildSearchIndex({ ...CONTENT, notes: Array.from({ length: 10 }, () => NOTE) });
  expect(await Promise.race([timer, build])).toBe('timer');
  await build;
});
