import { createRange, sumBy } from '../collections/arrays';

/** A beta distribution over a success rate, given by its moments. */
export type RateEstimate = { mean: number; variance: number };

/** The probability of each success count from 0 to `trialCount`. */
function getCountProbabilities({ mean, variance }: RateEstimate, trialCount: number): number[] {
  const concentration = (mean * (1 - mean)) / variance - 1;
  const alpha = mean * concentration;
  const beta = (1 - mean) * concentration;
  const masses = [1];
  let mass = 1;
  for (const count of createRange(trialCount)) {
    mass *=
      ((trialCount - count) * (count + alpha)) / ((count + 1) * (trialCount - count - 1 + beta));
    masses.push(mass);
  }
  const totalMass = sumBy(masses, (value) => value);
  return masses.map((value) => value / totalMass);
}

/** How many leading outcomes have a total probability nearest to `tailProbability`. */
function countTailOutcomes(probabilities: readonly number[], tailProbability: number): number {
  let cumulativeProbability = 0;
  return probabilities.findIndex((probability) => {
    cumulativeProbability += probability;
    return cumulativeProbability - probability / 2 >= tailProbability;
  });
}

/** The central, inclusive interval of success counts whose probability is about `coverage`. */
export function getPredictiveInterval(rate: RateEstimate, trialCount: number, coverage: number) {
  const probabilities = getCountProbabilities(rate, trialCount);
  const tailProbability = (1 - coverage) / 2;
  return {
    lowCount: countTailOutcomes(probabilities, tailProbability),
    highCount: trialCount - countTailOutcomes([...probabilities].reverse(), tailProbability),
  };
}
