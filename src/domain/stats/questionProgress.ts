import { mergeMaps } from '../collections/maps';
import { isScoredExam } from '../exam/scoring';
import type { Confidence, QuestionItem } from '../history/items';
import { isStudySession, type Session } from '../history/session';
import type { Timestamp } from '../time/timestamp';
import { addAttempt, createTally, sumTallies, type Tally } from './tally';

export type QuestionStat = Tally & {
  questionId: string;
  /** The most recent scored item. An unanswered exam item is scored, but is not an attempt. */
  lastItem: QuestionItem;
  lastScoredAt: Timestamp;
};

export type QuestionProgress = {
  statsByQuestionId: ReadonlyMap<string, QuestionStat>;
  /** Accuracy by the confidence that the user picked. Default confidence is left out. */
  calibration: Record<Confidence, Tally>;
};

type MutableProgress = QuestionProgress & { statsByQuestionId: Map<string, QuestionStat> };

/** A running, paused or abandoned exam counts in no statistic or queue. */
export function isCountedSession(session: Session): boolean {
  return isStudySession(session) || isScoredExam(session);
}

export function getScoredAt(item: QuestionItem, session: Session): Timestamp {
  return item.response?.answeredAt ?? session.submittedAt ?? session.updatedAt;
}

function addScoredItem(progress: MutableProgress, item: QuestionItem, scoredAt: Timestamp): void {
  const { questionId } = item;
  let stat = progress.statsByQuestionId.get(questionId);
  if (!stat) {
    stat = { questionId, attemptCount: 0, correctCount: 0, lastItem: item, lastScoredAt: scoredAt };
    progress.statsByQuestionId.set(questionId, stat);
  }
  if (scoredAt >= stat.lastScoredAt) {
    stat.lastItem = item;
    stat.lastScoredAt = scoredAt;
  }
  if (!item.response) return;
  addAttempt(stat, item.isCorrect === true);
  if (item.confidence) addAttempt(progress.calibration[item.confidence], item.isCorrect === true);
}

/** Accuracy and the review queues are derived from this per-question result. */
export function deriveQuestionProgress(sessions: readonly Session[]): QuestionProgress {
  const progress: MutableProgress = {
    statsByQuestionId: new Map(),
    calibration: { low: createTally(), medium: createTally(), high: createTally() },
  };
  for (const session of sessions.filter(isCountedSession)) {
    for (const item of session.items) {
      if (item.kind === 'question' && item.isCorrect !== null) {
        addScoredItem(progress, item, getScoredAt(item, session));
      }
    }
  }
  return progress;
}

function mergeStats(earlier: QuestionStat, later: QuestionStat): QuestionStat {
  const latest = later.lastScoredAt >= earlier.lastScoredAt ? later : earlier;
  return { ...latest, ...sumTallies([earlier, later]) };
}

/** Combines the progress of two consecutive ranges of sessions. */
export function mergeQuestionProgress(
  earlier: QuestionProgress,
  later: QuestionProgress,
): QuestionProgress {
  const sumLevel = (level: Confidence) =>
    sumTallies([earlier.calibration[level], later.calibration[level]]);
  return {
    statsByQuestionId: mergeMaps(earlier.statsByQuestionId, later.statsByQuestionId, mergeStats),
    calibration: { low: sumLevel('low'), medium: sumLevel('medium'), high: sumLevel('high') },
  };
}
