import fc from 'fast-check';
import type { ChoiceProblem, DrillOption } from '../src/domain/drills/choiceProblem';
import type { DrillResult } from '../src/domain/history/drillAttempt';
import { createSeededRandom, type Random } from '../src/domain/random/random';
import { stripMarkup } from '../src/domain/text/format';

const RUN_COUNT = 300;

export function assertForAllSeeds(runAssertions: (random: Random) => void): void {
  fc.assert(
    fc.property(fc.nat(), (seed) => runAssertions(createSeededRandom(seed))),
    { numRuns: RUN_COUNT },
  );
}

/** Asserts that the options are distinct, and that the oracle `isAccepted` accepts only the key. */
export function expectUniqueKey(
  { options }: ChoiceProblem,
  isAccepted: (text: string, option: DrillOption) => boolean,
): void {
  const keys = options.filter(({ isCorrect }) => isCorrect);
  expect(keys).toHaveLength(1);
  expect(options.filter((option) => isAccepted(stripMarkup(option.text), option))).toEqual(keys);
  expect(new Set(options.map(({ text, detail }) => `${text} ${detail}`)).size).toBe(options.length);
}

export function buildDrillResult(overrides: Partial<DrillResult> = {}): DrillResult {
  return {
    kind: 'port',
    itemKey: 'ssh',
    correctFieldCount: 1,
    fieldCount: 1,
    isAssisted: false,
    durationMs: 2000,
    ...overrides,
  };
}
