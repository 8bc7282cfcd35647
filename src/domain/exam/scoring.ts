import { sumBy } from '../collections/arrays';
import type { Question } from '../content/question';
import { isExamSession, type ExamItem, type ExamSession, type Session } from '../history/session';
import { scoreQuestion } from '../study/answers';
import type { Timestamp } from '../time/timestamp';

export const PASS_PERCENT = 80;

export type ScoredExam = ExamSession & { scorePercent: number; submittedAt: Timestamp };
export type Points = { earned: number; possible: number };
export type ExamContent = { findQuestion: (questionId: string) => Question | undefined };

export function isScoredExam(session: Session): session is ScoredExam {
  return (
    isExamSession(session) &&
    session.status !== 'abandoned' &&
    session.scorePercent !== null &&
    session.submittedAt !== null
  );
}

/** An item whose content no longer exists stays unscored, and is worth no points. */
export function scoreItem(item: ExamItem, content: ExamContent): ExamItem {
  const question = content.findQuestion(item.questionId);
  if (!question) return item;
  return { ...item, isCorrect: scoreQuestion(question, item.response?.selectedIds ?? []) };
}

function getItemPoints(item: ExamItem): Points {
  return { earned: item.isCorrect ? 1 : 0, possible: item.isCorrect === null ? 0 : 1 };
}

export function sumPoints(items: readonly ExamItem[]): Points {
  const itemPoints = items.map(getItemPoints);
  return {
    earned: sumBy(itemPoints, ({ earned }) => earned),
    possible: sumBy(itemPoints, ({ possible }) => possible),
  };
}

export function hasLostPoints(item: ExamItem): boolean {
  const { earned, possible } = getItemPoints(item);
  return earned < possible;
}

export function getScorePercent({ earned, possible }: Points): number {
  return possible === 0 ? 0 : (100 * earned) / possible;
}

export function isLikelyPass(scorePercent: number): boolean {
  return scorePercent >= PASS_PERCENT;
}

/** Rounds for display, but never up to the pass mark: "not yet" must not stand beside 80%. */
export function roundPercent(percent: number): number {
  const rounded = Math.round(percent);
  return isLikelyPass(percent) ? rounded : Math.min(rounded, PASS_PERCENT - 1);
}

export function getPointsToPass({ earned, possible }: Points): number {
  return Math.max(0, Math.ceil((possible * PASS_PERCENT) / 100 - earned));
}
