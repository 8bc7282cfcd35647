import { shuffleElements, type Random } from '../random/random';

export const DISTRACTOR_COUNT = 3;

/** `text` and `rationale` may hold `RichText` markup. */
export type OptionContent = {
  text: string;
  /** A second line, shown before the answer too. */
  detail?: string;
  /** Shown after the answer, if the option is the key or was selected. */
  rationale?: string;
};

export type DrillOption = OptionContent & { isCorrect: boolean };

export type ChoiceProblem = {
  itemKey: string;
  prompt: string;
  /** What the prompt asks about. `text` may hold line breaks. */
  subject: { kind: 'address' | 'number' | 'name' | 'sentence'; text: string; badge?: string };
  options: DrillOption[];
  /** A recalled answer has one fact, and a calculated answer has steps. */
  solution: { kind: 'fact'; text: string } | { kind: 'steps'; steps: string[] };
};

/** Shuffles `key` in among `distractors`. */
export function createOptions(
  key: OptionContent,
  distractors: readonly OptionContent[],
  random: Random,
): DrillOption[] {
  const options = [key, ...distractors].map((option) => ({ ...option, isCorrect: option === key }));
  return shuffleElements(options, random);
}

export function drawDistractors<T>(candidates: readonly T[], random: Random): T[] {
  return shuffleElements(candidates, random).slice(0, DISTRACTOR_COUNT);
}
