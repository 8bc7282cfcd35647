import fc from 'fast-check';
import { createRange, replaceElement } from '../domain/collections/arrays';
import { createDependencyCache, memoizeByPrefix } from './memoize';

describe('createDependencyCache', () => {
  test('keeps its result while the dependencies are the same', () => {
    const getResult = createDependencyCache<string>();
    getResult([1, 2], () => 'first');
    expect(getResult([1, 2], () => 'second')).toBe('first');
  });

  test.each([[[1, 3]], [[1]], [[1, 2, 3]]])('recomputes when [1, 2] becomes %j', (dependencies) => {
    const getResult = createDependencyCache<string>();
    getResult([1, 2], () => 'first');
    expect(getResult(dependencies, () => 'second')).toBe('second');
  });
});

describe('memoizeByPrefix', () => {
  function createCopySelector() {
    const derivedLengths: number[] = [];
    const selectCopy = memoizeByPrefix(
      (elements: readonly number[]) => {
        derivedLengths.push(elements.length);
        return [...elements];
      },
      (earlier, later) => [...earlier, ...later],
    );
    return { selectCopy, derivedLengths };
  }

  test('derives only a short suffix after an append', () => {
    const { selectCopy, derivedLengths } = createCopySelector();
    selectCopy(createRange(1000));
    selectCopy(createRange(1001));
    expect(derivedLengths).toEqual([0, 997, 3, 1, 3]);
  });

  test('keeps its prefix when calls alternate with and without the last element', () => {
    const { selectCopy, derivedLengths } = createCopySelector();
    for (const length of [1000, 999, 1000]) selectCopy(createRange(length));
    expect(derivedLengths).toEqual([0, 997, 3, 2, 3]);
  });

  test('equals `derive` after any sequence of truncations and appends', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(30), fc.array(fc.nat(3)))), (edits) => {
        const { selectCopy } = createCopySelector();
        let elements: number[] = [];
        for (const [keptCount, additions] of edits) {
          elements = [...elements.slice(0, keptCount), ...additions];
          expect(selectCopy(elements)).toEqual(elements);
        }
      }),
    );
  });

  test('reflects a change inside the cached prefix', () => {
    const { selectCopy } = createCopySelector();
    selectCopy(createRange(1000));
    const changed = replaceElement(createRange(1000), 5, -1);
    expect(selectCopy(changed)).toEqual(changed);
  });

  test('keeps nothing of a list that was emptied', () => {
    const { selectCopy } = createCopySelector();
    selectCopy(createRange(1000));
    expect(selectCopy([])).toEqual([]);
  });
});
