import { getElement } from '../collections/arrays';
import { getDomainId, type Domain } from '../content/blueprint';
import type { Question } from '../content/question';
import { allocateByWeight } from '../exam/allocation';
import { EXAM_FORMATS } from '../exam/examFormats';
import { SIMULATION_LEAD_DAYS } from './examSchedule';

type WeightedDomain = Pick<Domain, 'id' | 'weightPercent'>;

const SIMULATION_COUNT = SIMULATION_LEAD_DAYS.length;

/** The unseen questions that the plan and checkpoints leave for the last simulations. */
export const RESERVE_COUNT = SIMULATION_COUNT * EXAM_FORMATS.simulation.questionCount;

/** Each domain's share of `RESERVE_COUNT`, in the order of `domains`. */
export function allocateReserve(domains: readonly WeightedDomain[]): number[] {
  const weights = domains.map(({ weightPercent }) => weightPercent);
  const counts = allocateByWeight(weights, EXAM_FORMATS.simulation.questionCount);
  return counts.map((count) => SIMULATION_COUNT * count);
}

/** Takes each domain's share of the reserve from the start of `unseenQuestions`. */
export function takeReserve(
  unseenQuestions: readonly Question[],
  domains: readonly WeightedDomain[],
): Question[] {
  const counts = allocateReserve(domains);
  return domains.flatMap((domain, index) =>
    unseenQuestions
      .filter(({ objectiveId }) => getDomainId(objectiveId) === domain.id)
      .slice(0, getElement(counts, index)),
  );
}
