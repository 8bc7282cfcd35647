import fc from 'fast-check';
import { countWhere, createRange, groupBy } from '../collections/arrays';
import { createSeededRandom, drawInteger, drawSample, shuffleElements } from './random';

test('equal seeds give equal values', () => {
  expect(createSeededRandom(7)()).toBe(createSeededRandom(7)());
});

test('first values of consecutive seeds are evenly spread', () => {
  const lowerHalfCount = countWhere(createRange(1000), (seed) => createSeededRandom(seed)() < 0.5);
  expect(Math.abs(lowerHalfCount - 500)).toBeLessThan(60);
});

test('drawInteger includes both bounds', () => {
  expect([0, 0.999].map((value) => drawInteger(3, 5, () => value))).toEqual([3, 5]);
});

test('shuffleElements returns a permutation', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), fc.nat(), (elements, seed) => {
      const shuffled = shuffleElements(elements, createSeededRandom(seed));
      expect(shuffled.sort()).toEqual([...elements].sort());
    }),
  );
});

test('drawSample returns `count` distinct elements, or all of them', () => {
  fc.assert(
    fc.property(fc.nat(20), fc.nat(20), fc.nat(), (length, count, seed) => {
      const sample = drawSample(createRange(length), count, createSeededRandom(seed));
      expect(sample).toHaveLength(Math.min(length, count));
      expect(new Set(sample).size).toBe(sample.length);
    }),
  );
});

test('drawSample draws each ordered pair equally often', () => {
  const random = createSeededRandom(1);
  const groups = groupBy(createRange(6000), () => drawSample(['a', 'b', 'c'], 2, random).join());
  expect(groups.size).toBe(6);
  for (const { length } of groups.values()) expect(Math.abs(length - 1000)).toBeLessThan(100);
});
