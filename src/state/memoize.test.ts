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
    expect(derivedLengths).toEqual([960, 40, 41]);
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
