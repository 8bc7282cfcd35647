/** Like `Array.map`, but yields to the event loop between batches, so that input is handled. */
export async function mapInBatches<T, Result>(
  elements: readonly T[],
  batchSize: number,
  transform: (element: T) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < elements.length; startIndex += batchSize) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const batch = elements.slice(startIndex, startIndex + batchSize);
    results.push(...batch.map((element) => transform(element)));
  }
  return results;
}
