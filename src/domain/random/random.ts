import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { getElement, sortBy } from '../collections/arrays';

/** Returns a uniformly distributed number in [0, 1). */
export type Random = () => number;

const MAX_SEED = 2 ** 31 - 1;

export function createSeededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, consecutive seeds give nearly equal first outputs.
  generator.jump();
  return () => uniformFloat64(generator);
}

/** Both bounds are inclusive. */
export function drawInteger(min: number, max: number, random: Random): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function drawSeed(random: Random): number {
  return drawInteger(0, MAX_SEED, random);
}

export function drawElement<T>(elements: readonly T[], random: Random): T {
  return getElement(elements, drawInteger(0, elements.length - 1, random));
}

export function shuffleElements<T>(elements: readonly T[], random: Random): T[] {
  // `sortBy` computes each key once.
  return sortBy(elements, random);
}
