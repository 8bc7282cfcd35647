import { domains } from '../../src/catalog/blueprint';
import { createRange, sumBy } from '../../src/domain/collections/arrays';
import { createSeededRandom } from '../../src/domain/random/random';
import { findFreshAnswers } from '../../src/domain/readiness/freshAnswers';
import { assessReadiness } from '../../src/domain/readiness/readiness';
import { deriveResultLog } from '../../src/domain/stats/resultLog';
import { drawBank, drawCandidate, type Assumptions } from './candidateModel';
import { simulateCandidate } from './simulateCandidate';

type Trial = {
  assumptions: Assumptions;
  answerCount: number;
  candidateCount: number;
  seed: number;
};

/** A candidate for whom the app shows no forecast has no outcome, for either estimator. */
function simulateOutcomes({ assumptions, answerCount, candidateCount, seed }: Trial) {
  const random = createSeededRandom(seed);
  const bank = drawBank(domains, random);
  return createRange(candidateCount).flatMap(() => {
    const candidate = drawCandidate(domains, assumptions, random);
    const { sessions, nowMs, rawAccuracyPercent, trueAbilityPercent, examPercent } =
      simulateCandidate(candidate, bank, answerCount, random);
    const exposure = { resultLog: deriveResultLog(sessions), revealTimes: new Map() };
    const freshAnswers = findFreshAnswers(exposure, nowMs);
    const readiness = assessReadiness({ freshAnswers, freshQuestions: [], domains });
    if (readiness.status !== 'predicted') return [];
    const { percent, lowPercent, highPercent } = readiness.forecast;
    return {
      forecastError: percent - trueAbilityPercent,
      rawError: rawAccuracyPercent - trueAbilityPercent,
      isCovered: lowPercent <= examPercent && examPercent <= highPercent,
    };
  });
}

/** Errors are in percentage points against true ability. */
export function evaluateForecast(trial: Trial) {
  const outcomes = simulateOutcomes(trial);
  const getMean = (getValue: (outcome: (typeof outcomes)[number]) => number) =>
    sumBy(outcomes, getValue) / outcomes.length;
  const forecastMae = getMean(({ forecastError }) => Math.abs(forecastError));
  const rawMae = getMean(({ rawError }) => Math.abs(rawError));
  return {
    forecastCount: outcomes.length,
    forecastMae,
    forecastBias: getMean(({ forecastError }) => forecastError),
    rawMae,
    rawBias: getMean(({ rawError }) => rawError),
    errorRatio: forecastMae / rawMae,
    coveragePercent: getMean(({ isCovered }) => (isCovered ? 100 : 0)),
  };
}
