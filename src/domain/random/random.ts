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

/** Draws up to `count` elements without replacement, in random order (partial Fisher–Yates). */
export function drawSample<T>(elements: readonly T[], count: number, random: Random): T[] {
  const pool = [...elements];
  const sample: T[] = [];
  for (let poolSize = pool.length; poolSize > 0 && sample.length < count; poolSize -= 1) {
    const index = drawInteger(0, poolSize - 1, random);
    sample.push(getElement(pool, index));
    pool[index] = getElement(pool, poolSize - 1);
  }
  return sample;
}

/** Stored sessions derive their option order from a seed, so this algorithm must not change. */
export function shuffleElements<T>(elements: readonly T[], random: Random): T[] {
  // `sortBy` computes each key once.
  return sortBy(elements, random);
}
