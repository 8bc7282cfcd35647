export const ROW_GAP = 8;

/** Returns the index that a row takes once dragged by `offset`: it passes a neighbor at half its height. */
export function getDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  'worklet';
  const direction = offset < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offset);
  let index = fromIndex;
  let neighborHeight = rowHeights[index + direction];
  while (neighborHeight !== undefined && remainingDistance > (neighborHeight + ROW_GAP) / 2) {
    remainingDistance -= neighborHeight + ROW_GAP;
    index += direction;
    neighborHeight = rowHeights[index + direction];
  }
  return index;
}

/** Returns how far the row at `index` moves aside for a row dragged from `fromIndex` to `toIndex`. */
export function getRowShift(
  rowHeights: readonly number[],
  index: number,
  fromIndex: number,
  toIndex: number,
): number {
  'worklet';
  const distance = (rowHeights[fromIndex] ?? 0) + ROW_GAP;
  if (index > fromIndex && index <= toIndex) return -distance;
  if (index < fromIndex && index >= toIndex) return distance;
  return 0;
}
