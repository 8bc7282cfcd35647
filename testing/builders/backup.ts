import { questions } from '../../src/catalog/questions';
import type { Backup } from '../../src/domain/backup/backup';
import { EMPTY_HISTORY, type History } from '../../src/domain/history/history';
import { createSeededRandom } from '../../src/domain/random/random';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { toTimestamp } from '../../src/domain/time/timestamp';
import type { RecordChanges } from '../../src/storage/repository';
import { buildDrillAttempts } from './drillAttempts';
import {
  buildFlashcardSession,
  buildGuidedSession,
  buildScoredExam,
  TEST_NOW_MS,
} from './sessions';

const START_MS = TEST_NOW_MS - 86_400_000;

export function buildBackup({ settings = DEFAULT_SETTINGS, ...history }: RecordChanges): Backup {
  return {
    createdAt: toTimestamp(TEST_NOW_MS),
    settings,
    history: { ...EMPTY_HISTORY, ...history },
  };
}

/** A guided session, an exam and a flashcard session of 2 items each, 2 bookmarks and 2 reveals. */
export function buildSmallHistory(drillAttemptCount = 3): History {
  const answers = questions.slice(0, 2).map((question) => ({ question, isCorrect: true }));
  const questionIds = answers.map(({ question }) => question.id);
  const timestamp = toTimestamp(START_MS);
  return {
    sessions: [
      buildGuidedSession(answers, START_MS),
      buildScoredExam(answers, START_MS + 1),
      buildFlashcardSession(
        answers.map(({ question }) => ({ question, grade: 'good' })),
        START_MS + 2,
      ),
    ],
    drillAttempts: buildDrillAttempts(
      drillAttemptCount,
      (progress) => START_MS + progress * 3_600_000,
      createSeededRandom(7),
    ),
    bookmarks: questionIds.map((questionId) => ({
      questionId,
      isBookmarked: true,
      updatedAt: timestamp,
    })),
    keyReveals: questionIds.map((questionId) => ({ questionId, revealedAt: timestamp })),
  };
}
