import { sumBy } from '../collections/arrays';

/**
 * Splits `totalCount` by largest remainder; a tie goes to the greater weight. Weights are
 * integers, because floating-point remainders break ties wrongly.
 */
export function allocateByWeight(weights: readonly number[], totalCount: number): number[] {
  const weightSum = sumBy(weights, (weight) => weight);
  const shares = weights.map((weight) => ({
    weight,
    count: Math.floor((weight * totalCount) / weightSum),
    remainder: (weight * totalCount) % weightSum,
  }));
  const unallocatedCount = totalCount - sumBy(shares, ({ count }) => count);
  const roundedUpShares = [...shares]
    .sort((a, b) => b.remainder - a.remainder || b.weight - a.weight)
    .slice(0, unallocatedCount);
  return shares.map((share) => share.count + (roundedUpShares.includes(share) ? 1 : 0));
}
