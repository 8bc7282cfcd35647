import { getElement, moveElement, replaceElement } from '../collections/arrays';
import { createSeededRandom, shuffleElements } from '../random/random';
import type { PbqAnswer } from './answer';
import type { OrderStep, OrderTask } from './task';

/**
 * A step is in order at its own index, or directly after its predecessor in `task`. One displaced
 * step, which shifts the index of the others, therefore costs only two parts.
 */
export function isStepInOrder(
  task: OrderTask,
  arrangedSteps: readonly OrderStep[],
  step: OrderStep,
): boolean {
  const index = arrangedSteps.indexOf(step);
  const expectedIndex = task.steps.indexOf(step);
  const followsPredecessor =
    index > 0 && arrangedSteps[index - 1] === task.steps[expectedIndex - 1];
  return index === expectedIndex || followsPredecessor;
}

/** Returns a permutation in which no step is in order. */
function shuffleSteps(task: OrderTask, seed: number): OrderStep[] {
  const random = createSeededRandom(seed);
  let shuffledSteps = task.steps;
  while (task.steps.some((step) => isStepInOrder(task, shuffledSteps, step))) {
    shuffledSteps = shuffleElements(task.steps, random);
  }
  return shuffledSteps;
}

export function listAnsweredSteps(task: OrderTask, answer: PbqAnswer | null): OrderStep[] {
  const stepIds = answer?.kind === 'order' ? answer.stepIds : [];
  return stepIds.flatMap((id) => task.steps.find((step) => step.id === id) ?? []);
}

/** Returns the steps as displayed. Steps that `answer` lacks follow in their initial order. */
export function arrangeSteps(task: OrderTask, answer: PbqAnswer | null, seed: number): OrderStep[] {
  return [...new Set([...listAnsweredSteps(task, answer), ...shuffleSteps(task, seed)])];
}

export function moveStep(
  steps: readonly OrderStep[],
  fromIndex: number,
  toIndex: number,
): PbqAnswer {
  const stepIds = steps.map(({ id }) => id);
  return { kind: 'order', stepIds: moveElement(stepIds, fromIndex, toIndex) };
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
