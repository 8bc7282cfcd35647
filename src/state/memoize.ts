/** A study session, an exam and a lab can be unfinished at once, and are usually the newest. */
const SUFFIX_LENGTH = 3;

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
 * Memoizes `derive` for a list that mostly changes at its end. It caches the result for all but the
 * last `SUFFIX_LENGTH` elements, and extends it with `merge` as the list grows. A change inside
 * that prefix costs one pass over the whole list.
 * `merge(derive(a), derive(b))` must equal `derive([...a, ...b])`, and must not mutate its arguments.
 */
export function memoizeByPrefix<Element, Result extends object>(
  derive: (elements: readonly Element[]) => Result,
  merge: (earlier: Result, later: Result) => Result,
): (elements: readonly Element[]) => Result {
  let prefix: readonly Element[] = [];
  let prefixResult = derive(prefix);
  return memoizeByReference((elements: readonly Element[]) => {
    const nextPrefix = elements.slice(0, -SUFFIX_LENGTH);
    if (!hasPrefix(elements, prefix)) {
      prefixResult = derive(nextPrefix);
      prefix = nextPrefix;
    } else if (nextPrefix.length > prefix.length) {
      prefixResult = merge(prefixResult, derive(nextPrefix.slice(prefix.length)));
      prefix = nextPrefix;
    }
    return merge(prefixResult, derive(elements.slice(prefix.length)));
  });
}
