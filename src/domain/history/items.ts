import { z } from 'zod';
import type { Question } from '../content/question';
import { ticketGradeSchema } from '../lab/gradeTicket';
import { ticketSchema } from '../lab/ticket';
import { deviceSchema } from '../network/network';
import { pbqAnswerSchema } from '../pbq/answer';
import type { PbqTask } from '../pbq/task';
import { timestampSchema } from '../time/timestamp';

export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'] as const;
export const CARD_GRADES = ['again', 'good', 'easy'] as const;

const itemFields = {
  /** Copied from the content, so that a result keeps its breakdown when the content changes. */
  objectiveId: z.string(),
  wasShown: z.boolean(),
  durationMs: z.number().nonnegative(),
};

const responseSchema = z.object({
  selectedIds: z.array(z.string()).min(1),
  answeredAt: timestampSchema,
});

export const questionItemSchema = z.object({
  ...itemFields,
  kind: z.literal('question'),
  questionId: z.string(),
  response: responseSchema.nullable(),
  /** Null until the user picks a level. An exam answer then has the default, Medium. */
  confidence: z.enum(CONFIDENCE_LEVELS).nullable(),
  isFlagged: z.boolean(),
  struckIds: z.array(z.string()),
  /** Null until scored. */
  isCorrect: z.boolean().nullable(),
});

export const flashcardItemSchema = z.object({
  ...itemFields,
  kind: z.literal('flashcard'),
  questionId: z.string(),
  revealedAt: timestampSchema.nullable(),
  response: z.object({ grade: z.enum(CARD_GRADES), gradedAt: timestampSchema }).nullable(),
});

export const pbqItemSchema = z.object({
  ...itemFields,
  kind: z.literal('pbq'),
  taskId: z.string(),
  response: z.object({ answer: pbqAnswerSchema, answeredAt: timestampSchema }).nullable(),
  isFlagged: z.boolean(),
  /** Null until scored. */
  score: z
    .object({ correctPartCount: z.int().nonnegative(), partCount: z.int().positive() })
    .nullable(),
});

export const labItemSchema = z.object({
  ...itemFields,
  kind: z.literal('lab'),
  ticket: ticketSchema,
  /** Holds only the devices that differ from the ticket's. Null while none does. */
  response: z
    .object({ editedDevices: z.array(deviceSchema).min(1), answeredAt: timestampSchema })
    .nullable(),
  /** The number of hints shown for each of the ticket's faults. */
  hintCounts: z.array(z.int().nonnegative()),
  isFlagged: z.boolean(),
  /** Null until scored. */
  grade: ticketGradeSchema.nullable(),
});

export type Confidence = (typeof CONFIDENCE_LEVELS)[number];
export type CardGrade = (typeof CARD_GRADES)[number];
export type QuestionItem = z.infer<typeof questionItemSchema>;
export type PbqItem = z.infer<typeof pbqItemSchema>;
export type LabItem = z.infer<typeof labItemSchema>;
type FlashcardItem = z.infer<typeof flashcardItemSchema>;

export function createQuestionItem({ id, objectiveId }: Question): QuestionItem {
  return {
    kind: 'question',
    questionId: id,
    objectiveId,
    wasShown: false,
    durationMs: 0,
    response: null,
    confidence: null,
    isFlagged: false,
    struckIds: [],
    isCorrect: null,
  };
}

export function createFlashcardItem({ id, objectiveId }: Question): FlashcardItem {
  return {
    kind: 'flashcard',
    questionId: id,
    objectiveId,
    wasShown: false,
    durationMs: 0,
    revealedAt: null,
    response: null,
  };
}

export function createPbqItem({ id, objectiveId }: PbqTask): PbqItem {
  return {
    kind: 'pbq',
    taskId: id,
    objectiveId,
    wasShown: false,
    durationMs: 0,
    response: null,
    isFlagged: false,
    score: null,
  };
}

/** The level that the user picked, or the default that an answer gets without one. */
export function getDisplayedConfidence(item: QuestionItem): Confidence | null {
  return item.confidence ?? (item.response ? 'medium' : null);
}
