import { getElement, replaceElement } from '../collections/arrays';
import { createSeededRandom, shuffleElements } from '../random/random';
import type { PbqAnswer } from './answer';
import type { OrderStep, OrderTask } from './task';

/** Returns a derangement: no step is at its correct index. */
function shuffleSteps({ steps }: OrderTask, seed: number): OrderStep[] {
  const random = createSeededRandom(seed);
  let shuffledSteps = steps;
  while (shuffledSteps.some((step, index) => step === steps[index])) {
    shuffledSteps = shuffleElements(steps, random);
  }
  return shuffledSteps;
}

/** Returns the steps as displayed. Steps that `answer` lacks follow in their initial order. */
export function arrangeSteps(task: OrderTask, answer: PbqAnswer | null, seed: number): OrderStep[] {
  const stepIds = answer?.kind === 'order' ? answer.stepIds : [];
  const answeredSteps = stepIds.flatMap((id) => task.steps.find((step) => step.id === id) ?? []);
  return [...new Set([...answeredSteps, ...shuffleSteps(task, seed)])];
}

export function moveStep(
  steps: readonly OrderStep[],
  fromIndex: number,
  toIndex: number,
): PbqAnswer {
  const stepIds = steps.map(({ id }) => id);
  stepIds.splice(toIndex, 0, ...stepIds.splice(fromIndex, 1));
  return { kind: 'order', stepIds };
}

export function swapSteps(
  steps: readonly OrderStep[],
  firstIndex: number,
  secondIndex: number,
): PbqAnswer {
  const swappedSteps = replaceElement(steps, firstIndex, getElement(steps, secondIndex));
  swappedSteps[secondIndex] = getElement(steps, firstIndex);
  return { kind: 'order', stepIds: swappedSteps.map(({ id }) => id) };
}
