import { createRange } from '../../src/domain/collections/arrays';
import type { Question } from '../../src/domain/content/question';

function buildOptions(ids: string) {
  return [...ids].map((id) => ({ id, text: `Option ${id}`, rationale: `Rationale ${id}.` }));
}

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: '1.1-upper-layers-01',
    objectiveId: '1.1',
    topic: 'Upper layers',
    concepts: ['OSI Layer 7 (application)'],
    type: 'single',
    difficulty: 2,
    scenario: 'A technician examines a fault that one user reported this morning.',
    prompt: 'What is the most likely cause?',
    options: buildOptions('abcd'),
    correctIds: ['a'],
    selectCount: 1,
    explanation: 'This sentence has five words. '.repeat(7).trim(),
    ...overrides,
  };
}

export function buildMultiQuestion(overrides: Partial<Question> = {}): Question {
  return buildQuestion({
    type: 'multi',
    prompt: 'Which two causes are likely?',
    options: buildOptions('abcde'),
    correctIds: ['a', 'b'],
    selectCount: 2,
    ...overrides,
  });
}

/** Ids are `<idPrefix>-0`, `<idPrefix>-1` and so on. */
export function buildQuestions(
  count: number,
  idPrefix: string,
  overrides: Partial<Question> = {},
): Question[] {
  return createRange(count).map((index) =>
    buildQuestion({ ...overrides, id: `${idPrefix}-${index}` }),
  );
}
