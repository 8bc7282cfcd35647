import fc from 'fast-check';

/** Asserts the contract of `memoizeByPrefix` on three lists, so that a merged result is merged again. */
export function expectMergeToEqualOnePass<Element, Result>(
  lists: fc.Arbitrary<Element[]>,
  derive: (elements: readonly Element[]) => Result,
  merge: (earlier: Result, later: Result) => Result,
  runCount = 100,
): void {
  fc.assert(
    fc.property(fc.tuple(lists, lists, lists), (ranges) => {
      const results = ranges.map((range) => derive(range));
      expect(results.reduce((earlier, later) => merge(earlier, later))).toEqual(
        derive(ranges.flat()),
      );
      expect(results).toEqual(ranges.map((range) => derive(range)));
    }),
    { numRuns: runCount },
  );
}
