import fc from 'fast-check';
import { buildMultiQuestion, buildQuestion } from '../../../testing/builders/questions';
import { createRange } from '../collections/arrays';
import { getItemSeed, scoreQuestion, shuffleOptions, toggleOption } from './answers';

test.each([
  [['a', 'b'], true],
  [['b', 'a'], true],
  [['a'], false],
  [['a', 'c'], false],
  [[], false],
])('with the key a and b, %j scores %s', (selectedIds, expected) => {
  expect(scoreQuestion(buildMultiQuestion(), selectedIds)).toBe(expected);
});

test('a single-answer press replaces the selection', () => {
  expect(toggleOption(buildQuestion(), ['a'], 'b')).toEqual(['b']);
});

test('no sequence of presses selects more than selectCount options', () => {
  const question = buildMultiQuestion();
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'abcde')), (pressedIds) => {
      const selectedIds = pressedIds.reduce((ids, id) => toggleOption(question, ids, id), []);
      expect(selectedIds.length).toBeLessThanOrEqual(2);
    }),
  );
});

test('the items of one session put the key at every position', () => {
  const keyIndexes = createRange(40).map((itemIndex) =>
    shuffleOptions(buildQuestion(), getItemSeed(5, itemIndex)).findIndex(({ id }) => id === 'a'),
  );
  expect(new Set(keyIndexes).size).toBe(4);
});

test('a stored seed gives the option order that it gave in format version 1', () => {
  const options = shuffleOptions(buildMultiQuestion(), getItemSeed(12_345, 3));
  expect(options.map(({ id }) => id).join('')).toBe('cbdea');
});
