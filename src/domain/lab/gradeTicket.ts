import { z } from 'zod';
import { countWhere, getElement } from '../collections/arrays';
import type { Network } from '../network/network';
import { simulateNetwork } from '../network/simulateNetwork';
import {
  describeRequirement,
  listGradedRequirements,
  listUnmetRequirements,
  type Requirement,
} from './requirement';
import { faultKindSchema, type Fault, type Ticket } from './ticket';

const WITHHELD_DETAIL = 'Counts once something is fixed';

const partSchema = z.strictObject({
  label: z.string(),
  isCorrect: z.boolean(),
  /** The unmet requirements of a group, the repaired ones, or `WITHHELD_DETAIL`. */
  details: z.array(z.string()),
});

export const ticketGradeSchema = z.strictObject({
  parts: z.array(partSchema),
  correctCount: z.int().min(0),
  faults: z.array(z.strictObject({ kind: faultKindSchema, isFixed: z.boolean() })),
});

export type TicketGrade = z.infer<typeof ticketGradeSchema>;
type Part = z.infer<typeof partSchema>;
type GradedTicket = Pick<Ticket, 'network' | 'requirements'> & {
  faults: Pick<Fault, 'kind' | 'requirementIndex'>[];
};

/** Returns no part for an empty group. */
function gradeGroup(label: string, group: Requirement[], unmet: Requirement[]): Part[] {
  const details = group
    .filter((requirement) => unmet.includes(requirement))
    .map((requirement) => describeRequirement(requirement, false));
  return group.length > 0 ? [{ label, isCorrect: details.length === 0, details }] : [];
}

function gradeRepairs(
  graded: Requirement[],
  initiallyUnmet: Requirement[],
  unmet: Requirement[],
): Part[] {
  const related = initiallyUnmet.filter((requirement) => !graded.includes(requirement));
  return [
    ...graded.map((requirement) => ({
      label: describeRequirement(requirement, true),
      isCorrect: !unmet.includes(requirement),
      details: [],
    })),
    ...gradeGroup('Related problems are fixed too', related, unmet).map((part) =>
      part.isCorrect
        ? { ...part, details: related.map((requirement) => describeRequirement(requirement, true)) }
        : part,
    ),
  ];
}

function gradeRegressions(initiallyMet: Requirement[], unmet: Requirement[]): Part[] {
  const working = initiallyMet.filter(({ kind }) => kind !== 'blocked');
  const blocked = initiallyMet.filter(({ kind }) => kind === 'blocked');
  return [
    ...gradeGroup('Everything else still works', working, unmet),
    ...gradeGroup('Blocked traffic stays blocked', blocked, unmet),
  ];
}

/** Without this, submitting an untouched network would earn the regression parts. */
function withholdCredit(part: Part): Part {
  if (!part.isCorrect) return part;
  return { ...part, isCorrect: false, details: [WITHHELD_DETAIL] };
}

export function isCreditWithheld({ details }: Part): boolean {
  return details.includes(WITHHELD_DETAIL);
}

/** Grades the behavior of `repairedNetwork`; it is never compared with the reference fix. */
export function gradeTicket(ticket: GradedTicket, repairedNetwork: Network): TicketGrade {
  const { requirements } = ticket;
  const initiallyUnmet = listUnmetRequirements(simulateNetwork(ticket.network), requirements);
  const initiallyMet = requirements.filter((requirement) => !initiallyUnmet.includes(requirement));
  const unmet = listUnmetRequirements(simulateNetwork(repairedNetwork), requirements);
  const faults = ticket.faults.map(({ kind, requirementIndex }) => ({
    kind,
    graded: listGradedRequirements(getElement(requirements, requirementIndex), initiallyUnmet),
  }));

  const repairParts = gradeRepairs(
    faults.flatMap(({ graded }) => graded),
    initiallyUnmet,
    unmet,
  );
  const regressionParts = gradeRegressions(initiallyMet, unmet);
  const hasRepair = repairParts.some(({ isCorrect }) => isCorrect);
  const parts = [
    ...repairParts,
    ...(hasRepair ? regressionParts : regressionParts.map(withholdCredit)),
  ];
  return {
    parts,
    correctCount: countWhere(parts, ({ isCorrect }) => isCorrect),
    faults: faults.map(({ kind, graded }) => ({
      kind,
      isFixed: graded.every((requirement) => !unmet.includes(requirement)),
    })),
  };
}
