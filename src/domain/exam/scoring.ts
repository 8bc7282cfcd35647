import { sortBy, sumBy } from '../collections/arrays';
import type { Question } from '../content/question';
import { isExamSession, type ExamItem, type ExamSession, type Session } from '../history/session';
import { scoreLabItem } from '../lab/labItem';
import { scorePbq } from '../pbq/scorePbq';
import type { PbqTask } from '../pbq/task';
import { scoreQuestion } from '../study/answers';
import type { Timestamp } from '../time/timestamp';
import { PBQ_SIMULATION } from './examFormats';

export const PASS_PERCENT = 80;

export type ScoredExam = ExamSession & { scorePercent: number; submittedAt: Timestamp };
export type Points = { earned: number; possible: number };
export type ExamContent = {
  findQuestion: (questionId: string) => Question | undefined;
  findPbqTask: (taskId: string) => PbqTask | undefined;
};

const NO_POINTS: Points = { earned: 0, possible: 0 };

export function isScoredExam(session: Session): session is ScoredExam {
  return (
    isExamSession(session) &&
    session.status !== 'abandoned' &&
    session.scorePercent !== null &&
    session.submittedAt !== null
  );
}

/** Oldest first, by `submittedAt`. */
export function listScoredExams(sessions: readonly Session[]): ScoredExam[] {
  return sortBy(sessions.filter(isScoredExam), (exam) => exam.submittedAt);
}

/** An item whose content no longer exists stays unscored, and is worth no points. */
export function scoreItem(item: ExamItem, content: ExamContent): ExamItem {
  switch (item.kind) {
    case 'question': {
      const question = content.findQuestion(item.questionId);
      if (!question) return item;
      return { ...item, isCorrect: scoreQuestion(question, item.response?.selectedIds ?? []) };
    }
    case 'pbq': {
      const task = content.findPbqTask(item.taskId);
      if (!task) return item;
      const { correctPartCount, partCount } = scorePbq(task, item.response?.answer ?? null);
      return { ...item, score: { correctPartCount, partCount } };
    }
    case 'lab':
      return scoreLabItem(item);
  }
}

function getTaskPoints(correctPartCount: number, partCount: number): Points {
  const possible = PBQ_SIMULATION.taskPoints;
  return { earned: (possible * correctPartCount) / partCount, possible };
}

export function getItemPoints(item: ExamItem): Points {
  switch (item.kind) {
    case 'question':
      return item.isCorrect === null ? NO_POINTS : { earned: Number(item.isCorrect), possible: 1 };
    case 'pbq':
      return item.score
        ? getTaskPoints(item.score.correctPartCount, item.score.partCount)
        : NO_POINTS;
    case 'lab':
      return item.grade
        ? getTaskPoints(item.grade.correctCount, item.grade.parts.length)
        : NO_POINTS;
  }
}

export function sumPoints(items: readonly ExamItem[]): Points {
  const itemPoints = items.map(getItemPoints);
  return {
    // Floating-point error in partial credit must not put an exact 80% below the pass mark.
    earned: Number(sumBy(itemPoints, ({ earned }) => earned).toFixed(9)),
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

/** Rounds for display. A `percent` below `PASS_PERCENT` never rounds to it. */
export function roundPercent(percent: number): number {
  const rounded = Math.round(percent);
  return isLikelyPass(percent) ? rounded : Math.min(rounded, PASS_PERCENT - 1);
}

export function getPointsToPass({ earned, possible }: Points): number {
  return Math.max(0, Math.ceil((possible * PASS_PERCENT) / 100 - earned));
}
