import { sumBy } from '../collections/arrays';
import type { Domain } from '../content/blueprint';
import { EXAM_FORMATS } from '../exam/examFormats';
import { getPredictiveInterval, type RateEstimate } from './betaBinomial';
import type { FreshAnswer } from './freshAnswers';

export const RANGE_COVERAGE = 0.8;

/** An answer's weight halves with each this many later fresh answers. */
const HALF_LIFE_ANSWER_COUNT = 100;
/** The overall rate counts as this many answers in each domain. */
const POOLING_WEIGHT = 20;
/** Weak: it only keeps a short run of equal results from predicting 0% or 100%. */
const OVERALL_PRIOR = { mean: 0.65, weight: 4 };

/** Unrounded. */
export type Forecast = { percent: number; lowPercent: number; highPercent: number };

type WeightedAnswer = { domainId: string; isCorrect: boolean; weight: number };

function getPosterior(answers: readonly WeightedAnswer[], prior: { mean: number; weight: number }) {
  const totalWeight = prior.weight + sumBy(answers, ({ weight }) => weight);
  const correctWeight = sumBy(answers, ({ isCorrect, weight }) => (isCorrect ? weight : 0));
  const mean = (prior.mean * prior.weight + correctWeight) / totalWeight;
  const variance = (mean * (1 - mean)) / (totalWeight + 1);
  return { mean, variance, priorShare: prior.weight / totalWeight };
}

function estimateExamRate(
  answers: readonly WeightedAnswer[],
  domains: readonly Domain[],
): RateEstimate {
  const overall = getPosterior(answers, OVERALL_PRIOR);
  const domainPrior = { mean: overall.mean, weight: POOLING_WEIGHT };
  const posteriors = domains.map(({ id, weightPercent }) => {
    const domainAnswers = answers.filter(({ domainId }) => domainId === id);
    return { ...getPosterior(domainAnswers, domainPrior), share: weightPercent / 100 };
  });
  // An error in the overall rate is common to all domains, so it does not average out.
  const pooledShare = sumBy(posteriors, ({ share, priorShare }) => share * priorShare);
  return {
    mean: sumBy(posteriors, ({ share, mean }) => share * mean),
    variance:
      sumBy(posteriors, ({ share, variance }) => share ** 2 * variance) +
      pooledShare ** 2 * overall.variance,
  };
}

/** The score on a simulation of unseen questions. `freshAnswers` must be newest first. */
export function forecastScore(
  freshAnswers: readonly FreshAnswer[],
  domains: readonly Domain[],
): Forecast {
  const answers = freshAnswers.map(({ domainId, isCorrect }, index) => ({
    domainId,
    isCorrect,
    weight: 0.5 ** (index / HALF_LIFE_ANSWER_COUNT),
  }));
  const rate = estimateExamRate(answers, domains);
  const { questionCount } = EXAM_FORMATS.simulation;
  const { lowCount, highCount } = getPredictiveInterval(rate, questionCount, RANGE_COVERAGE);
  const percent = 100 * rate.mean;
  // Near 0% or 100% the interval can shrink to a single count that excludes the mean.
  return {
    percent,
    lowPercent: Math.min((100 * lowCount) / questionCount, percent),
    highPercent: Math.max((100 * highCount) / questionCount, percent),
  };
}
