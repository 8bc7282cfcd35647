/** Returns the union of two maps. `mergeValues` combines the values of a key that is in both. */
export function mergeMaps<Key, Value>(
  earlier: ReadonlyMap<Key, Value>,
  later: ReadonlyMap<Key, Value>,
  mergeValues: (earlier: Value, later: Value) => Value,
): ReadonlyMap<Key, Value> {
  if (later.size === 0) return earlier;
  const merged = new Map(earlier);
  later.forEach((value, key) => {
    const earlierValue = earlier.get(key);
    merged.set(key, earlierValue === undefined ? value : mergeValues(earlierValue, value));
  });
  return merged;
}
