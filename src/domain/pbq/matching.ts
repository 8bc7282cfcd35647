import type { PbqAnswer } from './answer';
import type { MatchChoice, MatchTask } from './task';

export function getChoiceIds(answer: PbqAnswer | null): Record<string, string> {
  return answer?.kind === 'match' ? answer.choiceIdsBySlotId : {};
}

export function findAssignedChoice(
  task: MatchTask,
  answer: PbqAnswer | null,
  slotId: string,
): MatchChoice | undefined {
  return task.choices.find(({ id }) => id === getChoiceIds(answer)[slotId]);
}

export function unassignChoice(answer: PbqAnswer | null, choiceId: string): PbqAnswer {
  const entries = Object.entries(getChoiceIds(answer)).filter(([, id]) => id !== choiceId);
  return { kind: 'match', choiceIdsBySlotId: Object.fromEntries(entries) };
}

/** A choice that comes from another slot swaps with the one in `slotId`. */
export function assignChoice(
  answer: PbqAnswer | null,
  slotId: string,
  choiceId: string,
): PbqAnswer {
  const choiceIds = getChoiceIds(answer);
  const sourceSlotId = Object.keys(choiceIds).find((id) => choiceIds[id] === choiceId);
  const displacedChoiceId = choiceIds[slotId];
  return {
    kind: 'match',
    choiceIdsBySlotId: {
      ...getChoiceIds(unassignChoice(answer, choiceId)),
      ...(sourceSlotId && displacedChoiceId ? { [sourceSlotId]: displacedChoiceId } : {}),
      [slotId]: choiceId,
    },
  };
}
