import { createRange, getElement, sumBy } from '../../src/domain/collections/arrays';
import type { Domain } from '../../src/domain/content/blueprint';
import { drawElement, drawInteger, type Random } from '../../src/domain/random/random';

type Interval = readonly [min: number, max: number];

/** Each candidate draws a value uniformly from each interval. Abilities are in logits. */
export type Assumptions = {
  abilityMean: number;
  /** The standard deviation of the log of a domain's share of study, relative to its weight. */
  focusDeviation: number;
  /** The ability that unlimited practice adds. */
  learningGain: Interval;
  /** The share of answers that repeat an earlier question. */
  repeatShare: Interval;
  /** Doubles with each further sight of the key. */
  recallHalfLifeDays: Interval;
};

/** docs/readiness.md gives the grounds. Never adjust these to improve the forecast's figures. */
export const BASE_ASSUMPTIONS: Assumptions = {
  abilityMean: 0,
  focusDeviation: 0.8,
  learningGain: [0.5, 2],
  repeatShare: [0.35, 0.65],
  recallHalfLifeDays: [7, 21],
};

const ITEMS_PER_WEIGHT_PERCENT = 14;
const MULTIPLE_RESPONSE_SHARE = 0.15;
const ABILITY_DEVIATION = 0.8;
const DOMAIN_ABILITY_DEVIATION = 0.5;
/** The answers in one domain that bring 63% of `learningGain`. */
const LEARNING_SCALE_ANSWER_COUNT = 200;

export type BankItem = {
  id: string;
  objectiveId: string;
  domainIndex: number;
  difficulty: number;
  discrimination: number;
  guessProbability: number;
};

/** The items of each domain, in blueprint order. */
export type Bank = BankItem[][];
export type Candidate = ReturnType<typeof drawCandidate>;

/** The Box-Muller transform. */
function drawNormal(deviation: number, random: Random): number {
  return deviation * Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

function drawUniform([min, max]: Interval, random: Random): number {
  return min + (max - min) * random();
}

export function drawBank(domains: readonly Domain[], random: Random): Bank {
  return domains.map((domain, domainIndex) =>
    createRange(domain.weightPercent * ITEMS_PER_WEIGHT_PERCENT).map((index) => ({
      id: `${domain.id}-${index}`,
      objectiveId: drawElement(domain.objectives, random).id,
      domainIndex,
      difficulty: drawNormal(1, random),
      discrimination: Math.exp(drawNormal(0.3, random)),
      guessProbability: random() < MULTIPLE_RESPONSE_SHARE ? 0.1 : 0.25,
    })),
  );
}

export function drawCandidate(
  domains: readonly Domain[],
  assumptions: Assumptions,
  random: Random,
) {
  const ability = assumptions.abilityMean + drawNormal(ABILITY_DEVIATION, random);
  return {
    learningGain: drawUniform(assumptions.learningGain, random),
    repeatShare: drawUniform(assumptions.repeatShare, random),
    recallHalfLifeDays: drawUniform(assumptions.recallHalfLifeDays, random),
    dailyAnswerCount: drawInteger(20, 60, random),
    domainStates: domains.map(({ weightPercent }) => ({
      initialAbility: ability + drawNormal(DOMAIN_ABILITY_DEVIATION, random),
      focus: weightPercent * Math.exp(drawNormal(assumptions.focusDeviation, random)),
      answerCount: 0,
    })),
  };
}

/** The three-parameter logistic model, for an item whose key the candidate does not recall. */
export function getSolveProbability(candidate: Candidate, item: BankItem): number {
  const { initialAbility, answerCount } = getElement(candidate.domainStates, item.domainIndex);
  const learnedShare = 1 - Math.exp(-answerCount / LEARNING_SCALE_ANSWER_COUNT);
  const ability = initialAbility + candidate.learningGain * learnedShare;
  const knowProbability = 1 / (1 + Math.exp(-item.discrimination * (ability - item.difficulty)));
  return item.guessProbability + (1 - item.guessProbability) * knowProbability;
}

export function getRecallProbability(
  candidate: Candidate,
  elapsedDays: number,
  exposureCount: number,
): number {
  return 0.5 ** (elapsedDays / (candidate.recallHalfLifeDays * 2 ** (exposureCount - 1)));
}

/** The expected score without recall. Domain sizes in the bank are proportional to their weights. */
export function getTrueAbilityPercent(candidate: Candidate, bank: Bank): number {
  const solvedCount = sumBy(bank, (items) =>
    sumBy(items, (item) => getSolveProbability(candidate, item)),
  );
  return (100 * solvedCount) / sumBy(bank, (items) => items.length);
}
