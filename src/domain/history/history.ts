import { z } from 'zod';
import { timestampSchema } from '../time/timestamp';
import type { DrillAttempt } from './drillAttempt';
import type { Session } from './session';

/** A removed bookmark is kept as a tombstone, so restoring an older backup does not recreate it. */
export const bookmarkSchema = z.object({
  questionId: z.string(),
  isBookmarked: z.boolean(),
  updatedAt: timestampSchema,
});

/** The first time that a question's key was shown outside a session: in exam review or search. */
export const keyRevealSchema = z.object({ questionId: z.string(), revealedAt: timestampSchema });

export type Bookmark = z.infer<typeof bookmarkSchema>;
export type KeyReveal = z.infer<typeof keyRevealSchema>;

/** Every user record. All statistics, queues and card states are derived from it. */
export type History = {
  /** Oldest first, by `startedAt`. */
  sessions: readonly Session[];
  /** Oldest first, by `attemptedAt`. */
  drillAttempts: readonly DrillAttempt[];
  bookmarks: readonly Bookmark[];
  keyReveals: readonly KeyReveal[];
};

export const EMPTY_HISTORY: History = {
  sessions: [],
  drillAttempts: [],
  bookmarks: [],
  keyReveals: [],
};

/** The key of a bookmark or a key reveal. */
export function getQuestionId({ questionId }: Bookmark | KeyReveal): string {
  return questionId;
}
