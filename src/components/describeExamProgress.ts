import { countWhere } from '../domain/collections/arrays';
import { isItemAnswered } from '../domain/exam/examSession';
import type { ExamSession } from '../domain/history/session';
import { formatDuration } from '../domain/time/format';

export function describeExamProgress({ items, remainingMs }: ExamSession): string {
  const answeredCount = countWhere(items, isItemAnswered);
  return `${answeredCount}/${items.length} answered · ${formatDuration(remainingMs)} left`;
}
