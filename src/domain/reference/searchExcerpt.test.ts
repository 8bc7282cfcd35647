import type { Block } from '../content/note';
import { getSearchText } from './searchEntry';
import { findExcerpt } from './searchExcerpt';

const PARAGRAPH: Block = { kind: 'paragraph', text: 'These run directly on IP.' };
const TABLE: Block = {
  kind: 'table',
  columns: ['Protocol', 'Number'],
  rows: [
    ['ICMP', '1'],
    ['OSPF', '89'],
  ],
};
const BLOCKS = [PARAGRAPH, TABLE];

test('the excerpt of a table has only the matching rows', () => {
  expect(findExcerpt(BLOCKS, ['ospf', 'number'])).toEqual({ ...TABLE, rows: [['OSPF', '89']] });
});

test('a matching paragraph is its own excerpt', () => {
  expect(findExcerpt(BLOCKS, ['directly'])).toBe(PARAGRAPH);
});

test('there is no excerpt without a match', () => {
  expect(findExcerpt(BLOCKS, ['bgp'])).toBeUndefined();
});

test('the passage of a table row names its columns', () => {
  const note = { topic: 'IP', blocks: BLOCKS, confusion: 'A protocol number is not a port.' };
  expect(getSearchText({ kind: 'note', note }).passages).toContain('Protocol: OSPF; Number: 89');
});
