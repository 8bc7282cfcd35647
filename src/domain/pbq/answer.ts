import { z } from 'zod';
import { countWhere } from '../collections/arrays';
import { findFieldErrors, getFieldValues, listEmptyFields, listFields } from './fields';
import { getChoiceIds } from './matching';
import type { PbqTask } from './task';

/** Wherever an answer is expected, null stands for an untouched task. */
export const pbqAnswerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('match'), choiceIdsBySlotId: z.record(z.string(), z.string()) }),
  z.object({ kind: z.literal('order'), stepIds: z.array(z.string()) }),
  /** `values` holds the text as typed, indexed by field id. */
  z.object({ kind: z.literal('config'), values: z.record(z.string(), z.string()) }),
]);

export type PbqAnswer = z.infer<typeof pbqAnswerSchema>;

export function getReferenceAnswer(task: PbqTask): PbqAnswer {
  switch (task.kind) {
    case 'match': {
      const entries = task.slots.map(({ id, choiceId }) => [id, choiceId]);
      return { kind: 'match', choiceIdsBySlotId: Object.fromEntries(entries) };
    }
    case 'order':
      return { kind: 'order', stepIds: task.steps.map(({ id }) => id) };
    case 'config':
      return { kind: 'config', values: task.solution };
  }
}

/** True if `answer` shows what the untouched task shows. Any order of steps is an answer. */
export function isInitialAnswer(task: PbqTask, answer: PbqAnswer): boolean {
  switch (task.kind) {
    case 'match':
      return Object.keys(getChoiceIds(answer)).length === 0;
    case 'order':
      return false;
    case 'config': {
      const initialValues = getFieldValues(task, null);
      return Object.entries(getFieldValues(task, answer)).every(
        ([fieldId, text]) => text === initialValues[fieldId],
      );
    }
  }
}

type PbqProgress = { filledCount: number; inputCount: number };

/** Counts the slots, steps or fields that hold well-formed input, correct or not. */
export function getPbqProgress(task: PbqTask, answer: PbqAnswer | null): PbqProgress {
  switch (task.kind) {
    case 'match': {
      const choiceIds = getChoiceIds(answer);
      return {
        filledCount: countWhere(task.slots, ({ id }) => id in choiceIds),
        inputCount: task.slots.length,
      };
    }
    case 'order':
      return { filledCount: answer ? task.steps.length : 0, inputCount: task.steps.length };
    case 'config': {
      const values = getFieldValues(task, answer);
      const inputCount = listFields(task).length;
      const malformedCount = Object.keys(findFieldErrors(task, values)).length;
      return {
        filledCount: inputCount - listEmptyFields(task, values).length - malformedCount,
        inputCount,
      };
    }
  }
}
