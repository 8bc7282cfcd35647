import { z } from 'zod';
import { timestampSchema, toTimestamp } from '../time/timestamp';
import { flashcardItemSchema, labItemSchema, pbqItemSchema, questionItemSchema } from './items';

/** The union of its three lists. An empty scope means the whole bank. */
const scopeSchema = z.object({
  domainIds: z.array(z.string()),
  objectiveIds: z.array(z.string()),
  topics: z.array(z.string()),
});

const sessionFields = {
  id: z.uuid(),
  status: z.enum(['active', 'paused', 'submitted', 'expired', 'abandoned']),
  startedAt: timestampSchema,
  updatedAt: timestampSchema,
  submittedAt: timestampSchema.nullable(),
  currentIndex: z.int().nonnegative(),
  shuffleSeed: z.int(),
};

const guidedSessionSchema = z.object({
  ...sessionFields,
  mode: z.enum(['guided', 'review']),
  scope: scopeSchema,
  items: z.array(questionItemSchema),
});

const flashcardSessionSchema = z.object({
  ...sessionFields,
  mode: z.literal('flashcards'),
  scope: scopeSchema,
  items: z.array(flashcardItemSchema),
});

const examSessionSchema = z.object({
  ...sessionFields,
  mode: z.enum(['simulation', 'checkpoint']),
  items: z.array(z.discriminatedUnion('kind', [questionItemSchema, pbqItemSchema, labItemSchema])),
  timeLimitMs: z.number().positive(),
  /** Null unless the exam is active. */
  deadlineAt: timestampSchema.nullable(),
  /** The time left at the last save. */
  remainingMs: z.number().nonnegative(),
  /** How many questions came from other domains because one had too few. */
  shortfallCount: z.int().nonnegative(),
  /** Unrounded. Null until the exam is scored. */
  scorePercent: z.number().min(0).max(100).nullable(),
});

const labSessionSchema = z.object({
  ...sessionFields,
  mode: z.literal('lab'),
  items: z.array(labItemSchema).length(1),
});

export const sessionSchema = z
  .discriminatedUnion('mode', [
    guidedSessionSchema,
    flashcardSessionSchema,
    examSessionSchema,
    labSessionSchema,
  ])
  .refine(({ currentIndex, items }) => currentIndex < items.length, 'currentIndex is out of range');

export type Scope = z.infer<typeof scopeSchema>;
export type GuidedSession = z.infer<typeof guidedSessionSchema>;
export type FlashcardSession = z.infer<typeof flashcardSessionSchema>;
export type ExamSession = z.infer<typeof examSessionSchema>;
export type LabSession = z.infer<typeof labSessionSchema>;
export type StudySession = GuidedSession | FlashcardSession;
export type Session = z.infer<typeof sessionSchema>;
export type SessionItem = Session['items'][number];
export type ExamMode = ExamSession['mode'];
export type ExamItem = ExamSession['items'][number];

/** The values that a new session takes from the device. */
export type SessionInit = { id: string; nowMs: number; shuffleSeed: number };

export const EMPTY_SCOPE: Scope = { domainIds: [], objectiveIds: [], topics: [] };

export function isExamSession(session: Session): session is ExamSession {
  return session.mode === 'simulation' || session.mode === 'checkpoint';
}

export function isGuidedSession(session: Session): session is GuidedSession {
  return session.mode === 'guided' || session.mode === 'review';
}

export function isFlashcardSession(session: Session): session is FlashcardSession {
  return session.mode === 'flashcards';
}

export function isLabSession(session: Session): session is LabSession {
  return session.mode === 'lab';
}

export function isStudySession(session: Session): session is StudySession {
  return isGuidedSession(session) || isFlashcardSession(session);
}

export function isUnfinished({ status }: Session): boolean {
  return status === 'active' || status === 'paused';
}

export function markItemShown<Item extends { wasShown: boolean }>(
  items: readonly Item[],
  itemIndex: number,
): Item[] {
  return items.map((item, index) => (index === itemIndex ? { ...item, wasShown: true } : item));
}

export function createSessionFields<Item extends { wasShown: boolean }>(
  items: readonly Item[],
  { id, nowMs, shuffleSeed }: SessionInit,
) {
  return {
    id,
    status: 'active' as const,
    startedAt: toTimestamp(nowMs),
    updatedAt: toTimestamp(nowMs),
    submittedAt: null,
    currentIndex: 0,
    shuffleSeed,
    items: markItemShown(items, 0),
  };
}
