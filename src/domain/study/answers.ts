import { toggleElement } from '../collections/arrays';
import type { Question, QuestionOption } from '../content/question';
import { createSeededRandom, shuffleElements } from '../random/random';

/** True only when the selected set equals the key: there is no partial credit. */
export function scoreQuestion(question: Question, selectedIds: readonly string[]): boolean {
  return (
    selectedIds.length === question.correctIds.length &&
    question.correctIds.every((id) => selectedIds.includes(id))
  );
}

/** Applies a press on `optionId`. At `selectCount`, a further option does not select. */
export function toggleOption(
  question: Question,
  selectedIds: string[],
  optionId: string,
): string[] {
  if (question.type === 'single') return [optionId];
  const toggledIds = toggleElement(selectedIds, optionId);
  return toggledIds.length > question.selectCount ? selectedIds : toggledIds;
}

/** Each item of a session has its own seed, so its order holds on resume and in review. */
export function getItemSeed(shuffleSeed: number, itemIndex: number): number {
  return shuffleSeed ^ itemIndex;
}

export function shuffleOptions(question: Question, itemSeed: number): QuestionOption[] {
  return shuffleElements(question.options, createSeededRandom(itemSeed));
}
