import fc from 'fast-check';
import MiniSearch from 'minisearch';
import { getSearchText } from '../domain/reference/searchEntry';
import { searchEntries } from '../domain/reference/searchIndex';
import { createSnippet } from '../domain/reference/searchSnippet';
import { glossaryEntries } from './glossary';
import { notes } from './notes';
import { loadSearchIndex } from './searchIndex';

async function listTopTitles(query: string) {
  return searchEntries(await loadSearchIndex(), query, new Set())
    .slice(0, 3)
    .map(({ entry }) => getSearchText(entry).title);
}

// Must be the first test, because a built index stays cached.
test('a rejected build is retried on the next call', async () => {
  jest.spyOn(MiniSearch.prototype, 'addAllAsync').mockRejectedValueOnce(new Error('build failed'));
  await expect(loadSearchIndex()).rejects.toThrow('build failed');
  expect(await listTopTitles('3389')).toContain('RDP · port 3389');
});

test.each([
  ['802.1x', 'Network access control'],
  ['dhcp relay', 'DHCP and SLAAC'],
  ['3389', 'RDP · port 3389'],
  ['cat6a', 'Cables and optics'],
  ['spaning tree', 'Spanning tree'],
  ['  SPANNING   Tre', 'Spanning tree'],
  ['dhpc', 'DHCP'],
  ['Cat 6A', 'Cables and optics'],
  ['rj-45', 'Connectors'],
  ['wifi 6', 'Wi-Fi standards'],
  ['What is OSPF?', 'OSPF'],
])('the query "%s" ranks "%s" in the first three', async (query, expectedTitle) => {
  expect(await listTopTitles(query)).toContain(expectedTitle);
});

test("a shared port ranks the exam's protocol first", async () => {
  const [firstTitle] = await listTopTitles('443');
  expect(firstTitle).toBe('HTTPS · port 443');
});

test('every note and glossary entry ranks in the first three for its own title', async () => {
  for (const title of [
    ...notes.map(({ topic }) => topic),
    ...glossaryEntries.map(({ term }) => term),
  ]) {
    expect(await listTopTitles(title)).toContain(title);
  }
});

test('the index is built once', () => {
  expect(loadSearchIndex()).toBe(loadSearchIndex());
});

test('the first results of an arbitrary query each have a snippet', async () => {
  const index = await loadSearchIndex();
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.constantFrom('constructor', '__proto__', 'a', '**')),
      (query) => {
        for (const { entry, matchedTerms } of searchEntries(index, query, new Set()).slice(0, 5)) {
          expect(createSnippet(getSearchText(entry).passages, matchedTerms)).not.toBe('');
        }
      },
    ),
  );
});
