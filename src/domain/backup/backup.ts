import { countWhere } from '../collections/arrays';
import { isScoredExam } from '../exam/scoring';
import type { History } from '../history/history';
import { isFlashcardSession, isLabSession } from '../history/session';
import type { Settings } from '../settings/settings';
import { deriveQuestionProgress } from '../stats/questionProgress';
import { sumTallies } from '../stats/tally';
import type { Timestamp } from '../time/timestamp';

export type UserData = { history: History; settings: Settings };
export type Backup = UserData & { createdAt: Timestamp };
export type HistorySummary = ReturnType<typeof summarizeHistory>;

/** Counts as Stats does, so that the user can recognize a backup by its figures. */
export function summarizeHistory({ sessions, drillAttempts, bookmarks }: History) {
  const { statsByQuestionId } = deriveQuestionProgress(sessions);
  const cards = sessions.filter(isFlashcardSession).flatMap(({ items }) => items);
  return {
    answerCount: sumTallies(statsByQuestionId.values()).attemptCount,
    examCount: countWhere(sessions, isScoredExam),
    cardReviewCount: countWhere(cards, ({ response }) => response !== null),
    drillAttemptCount: drillAttempts.length,
    labCount: countWhere(sessions.filter(isLabSession), ({ status }) => status === 'submitted'),
    bookmarkCount: countWhere(bookmarks, ({ isBookmarked }) => isBookmarked),
  };
}
