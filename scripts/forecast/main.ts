import { parseArgs } from 'node:util';
import { BASE_ASSUMPTIONS, type Assumptions } from './candidateModel';
import { evaluateForecast } from './evaluateForecast';

const CANDIDATE_COUNT = 4000;
const SENSITIVITY_CANDIDATE_COUNT = 2000;
const ANSWER_COUNTS = [200, 600];
const MAX_ERROR_RATIO = 0.5;
const MIN_COVERAGE_PERCENT = 75;
const MAX_COVERAGE_PERCENT = 85;

/** Each changes one assumption. They are reported, and do not affect the exit code. */
const VARIANTS: Record<string, Partial<Assumptions>> = {
  'no repeats': { repeatShare: [0, 0] },
  'repeats 10-40%': { repeatShare: [0.1, 0.4] },
  'repeats 60-80%': { repeatShare: [0.6, 0.8] },
  'recall half-life 1-3 days': { recallHalfLifeDays: [1, 3] },
  'no learning': { learningGain: [0, 0] },
  'double learning': { learningGain: [1, 4] },
  'even focus': { focusDeviation: 0 },
  'ability +1 logit': { abilityMean: 1 },
};

const { values: options } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, sensitivity: { type: 'boolean' } },
});
const seed = Number(options.seed);
if (!Number.isInteger(seed)) throw new Error(`--seed must be an integer, got "${options.seed}"`);

function evaluateModel(modelName: string, changes: Partial<Assumptions>, candidateCount: number) {
  const assumptions = { ...BASE_ASSUMPTIONS, ...changes };
  return ANSWER_COUNTS.map((answerCount) => ({
    modelName,
    answerCount,
    ...evaluateForecast({ assumptions, answerCount, candidateCount, seed }),
  }));
}

function printResults(results: ReturnType<typeof evaluateModel>, candidateCount: number): void {
  console.log(`${candidateCount} simulated candidates per row, seed ${seed}`);
  console.table(
    results.map((result) => ({
      model: result.modelName,
      answers: result.answerCount,
      forecasts: result.forecastCount,
      'forecast MAE': result.forecastMae.toFixed(2),
      'forecast bias': result.forecastBias.toFixed(2),
      'raw MAE': result.rawMae.toFixed(2),
      'raw bias': result.rawBias.toFixed(2),
      'coverage %': result.coveragePercent.toFixed(1),
      ratio: result.errorRatio.toFixed(3),
    })),
  );
}

if (options.sensitivity) {
  const variantResults = Object.entries(VARIANTS).flatMap(([modelName, changes]) =>
    evaluateModel(modelName, changes, SENSITIVITY_CANDIDATE_COUNT),
  );
  printResults(variantResults, SENSITIVITY_CANDIDATE_COUNT);
}

const results = evaluateModel('base', {}, CANDIDATE_COUNT);
printResults(results, CANDIDATE_COUNT);
for (const { answerCount, errorRatio, coveragePercent } of results) {
  const isCalibrated =
    coveragePercent >= MIN_COVERAGE_PERCENT && coveragePercent <= MAX_COVERAGE_PERCENT;
  if (errorRatio <= MAX_ERROR_RATIO && isCalibrated) continue;
  console.log(
    `Target missed at ${answerCount} answers: expected ratio <= ${MAX_ERROR_RATIO} and coverage ${MIN_COVERAGE_PERCENT}-${MAX_COVERAGE_PERCENT}%`,
  );
  process.exitCode = 1;
}
const ratios = results.map(
  ({ errorRatio, answerCount }) => `${errorRatio.toFixed(3)} at ${answerCount} answers`,
);
console.log(`MAE ratio, forecast to raw accuracy: ${ratios.join(', ')}`);
