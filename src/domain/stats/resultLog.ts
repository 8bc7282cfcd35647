import { getElement, sortBy } from '../collections/arrays';
import { mergeMaps } from '../collections/maps';
import type { QuestionItem } from '../history/items';
import { isExamSession, type Session } from '../history/session';
import type { Timestamp } from '../time/timestamp';
import { getScoredAt, isCountedSession } from './questionProgress';

/** `countedAt` is the time of a guided answer, or the time at which an exam was submitted. */
export type QuestionResult = { item: QuestionItem; countedAt: Timestamp };

/** Each question's results by question id, oldest first. No list is empty. */
export type ResultLog = ReadonlyMap<string, readonly QuestionResult[]>;

/** Leaves out unfinished and abandoned exams, and exam questions that were never shown. */
export function deriveResultLog(sessions: readonly Session[]): ResultLog {
  const resultLog = new Map<string, QuestionResult[]>();
  // Results arrive out of order only where sessions overlap or the clock was set back.
  const unorderedIds = new Set<string>();
  let latestAt = '';
  for (const session of sessions.filter(isCountedSession)) {
    const submittedAt = isExamSession(session) ? session.submittedAt : null;
    for (const item of session.items) {
      if (item.kind !== 'question' || item.isCorrect === null || !item.wasShown) continue;
      const result = { item, countedAt: submittedAt ?? getScoredAt(item, session) };
      const results = resultLog.get(item.questionId);
      if (results) results.push(result);
      else resultLog.set(item.questionId, [result]);
      if (result.countedAt >= latestAt) latestAt = result.countedAt;
      else unorderedIds.add(item.questionId);
    }
  }
  for (const id of unorderedIds) {
    resultLog.set(
      id,
      sortBy(resultLog.get(id) ?? [], ({ countedAt }) => countedAt),
    );
  }
  return resultLog;
}

function mergeResults(earlier: readonly QuestionResult[], later: readonly QuestionResult[]) {
  const results = earlier.concat(later);
  const isOrdered =
    getElement(earlier, earlier.length - 1).countedAt <= getElement(later, 0).countedAt;
  return isOrdered ? results : sortBy(results, ({ countedAt }) => countedAt);
}

/** Combines the logs of two consecutive ranges of sessions. */
export function mergeResultLogs(earlier: ResultLog, later: ResultLog): ResultLog {
  return mergeMaps(earlier, later, mergeResults);
}
