import type { QuestionItem } from '../history/items';
import { isExamSession, type Session } from '../history/session';
import type { Timestamp } from '../time/timestamp';
import { getScoredAt, isCountedSession } from './questionProgress';

/** `countedAt` is the time of a guided answer, or the time at which an exam was submitted. */
export type QuestionResult = { item: QuestionItem; countedAt: Timestamp; isFromExam: boolean };

/** Each question's results by question id, oldest first. No list is empty. */
export type ResultLog = ReadonlyMap<string, readonly QuestionResult[]>;

/** Sessions can overlap, but results nearly always arrive in order. */
function insertResult(results: QuestionResult[], result: QuestionResult): void {
  const lastCountedAt = results[results.length - 1]?.countedAt ?? '';
  if (result.countedAt >= lastCountedAt) {
    results.push(result);
    return;
  }
  const laterIndex = results.findIndex(({ countedAt }) => countedAt > result.countedAt);
  results.splice(laterIndex, 0, result);
}

/** Leaves out unfinished and abandoned exams, and exam questions that were never shown. */
export function deriveResultLog(sessions: readonly Session[]): ResultLog {
  const resultLog = new Map<string, QuestionResult[]>();
  for (const session of sessions.filter(isCountedSession)) {
    const isFromExam = isExamSession(session);
    const submittedAt = isFromExam ? session.submittedAt : null;
    for (const item of session.items) {
      if (item.kind !== 'question' || item.isCorrect === null || !item.wasShown) continue;
      const result = { item, countedAt: submittedAt ?? getScoredAt(item, session), isFromExam };
      const results = resultLog.get(item.questionId);
      if (results) insertResult(results, result);
      else resultLog.set(item.questionId, [result]);
    }
  }
  return resultLog;
}
