/** Indexes an array where the caller guarantees that `index` is in range. */
export function getElement<T>(elements: readonly T[], index: number): T {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${elements.length}`);
  }
  return element;
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function sumBy<T>(elements: readonly T[], getValue: (element: T) => number): number {
  return elements.reduce((sum, element) => sum + getValue(element), 0);
}

export function countWhere<T>(elements: readonly T[], predicate: (element: T) => boolean): number {
  return elements.filter(predicate).length;
}

/** Returns a stably sorted copy, ascending by key. */
export function sortBy<T>(elements: readonly T[], getKey: (element: T) => number | string): T[] {
  return elements
    .map((element) => ({ element, key: getKey(element) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ element }) => element);
}

export function groupBy<T, Key>(elements: Iterable<T>, getKey: (element: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const element of elements) {
    const key = getKey(element);
    const group = groups.get(key);
    if (group) group.push(element);
    else groups.set(key, [element]);
  }
  return groups;
}

export function replaceElement<T>(elements: readonly T[], index: number, replacement: T): T[] {
  return elements.map((element, elementIndex) => (elementIndex === index ? replacement : element));
}

export function removeElement<T>(elements: readonly T[], index: number): T[] {
  return elements.filter((_, elementIndex) => elementIndex !== index);
}

export function moveElement<T>(elements: readonly T[], fromIndex: number, toIndex: number): T[] {
  const moved = [...elements];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}

export function toggleElement<T>(elements: readonly T[], element: T): T[] {
  return elements.includes(element)
    ? elements.filter((other) => other !== element)
    : [...elements, element];
}

/** Replaces each element that has the key of an update, and appends the other updates. */
export function upsertElements<T>(
  elements: readonly T[],
  updates: readonly T[],
  getKey: (element: T) => string,
): T[] {
  return [...new Map([...elements, ...updates].map((entry) => [getKey(entry), entry])).values()];
}
