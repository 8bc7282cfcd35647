import fc from 'fast-check';
import { countWhere, createRange } from '../collections/arrays';
import { createSeededRandom, drawInteger, shuffleElements } from './random';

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
