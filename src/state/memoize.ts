const MIN_SUFFIX_LENGTH = 32;

/** Caches one result for each argument, for as long as that object is reachable. */
export function memoizeByReference<Argument extends object, Result extends object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    const result = results.get(argument) ?? compute(argument);
    results.set(argument, result);
    return result;
  };
}

function hasPrefix<T>(elements: readonly T[], prefix: readonly T[]): boolean {
  return prefix.every((element, index) => element === elements[index]);
}

/** Returns a cache of one result, which is recomputed when an element of `dependencies` changes. */
export function createDependencyCache<Result>() {
  let cached: { dependencies: readonly unknown[]; result: Result } | undefined;
  return (dependencies: readonly unknown[], compute: () => Result): Result => {
    if (
      cached?.dependencies.length !== dependencies.length ||
      !hasPrefix(dependencies, cached.dependencies)
    ) {
      cached = { dependencies, result: compute() };
    }
    return cached.result;
  };
}

/**
 * Memoizes `derive` for a list that mostly changes near its end. It caches the result for a prefix
 * and derives only the remaining `MIN_SUFFIX_LENGTH` to twice as many elements.
 * `merge(derive(a), derive(b))` must equal `derive([...a, ...b])`, and must not mutate its arguments.
 */
export function memoizeByPrefix<Element, Result extends object>(
  derive: (elements: readonly Element[]) => Result,
  merge: (earlier: Result, later: Result) => Result,
): (elements: readonly Element[]) => Result {
  const getPrefixResult = createDependencyCache<Result>();
  return memoizeByReference((elements: readonly Element[]) => {
    const blockCount = Math.max(Math.floor(elements.length / MIN_SUFFIX_LENGTH) - 1, 0);
    const prefix = elements.slice(0, blockCount * MIN_SUFFIX_LENGTH);
    const prefixResult = getPrefixResult(prefix, () => derive(prefix));
    return merge(prefixResult, derive(elements.slice(prefix.length)));
  });
}
