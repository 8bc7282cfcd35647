import { format } from 'date-fns/format';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { getDayNumber } from './calendarDate';
import type { Timestamp } from './timestamp';

/** Formats as `m:ss`. Rounds up, so a countdown reads 0:00 only when no time is left. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000);
  return `${secondsToMinutes(seconds)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatShortDate(date: Timestamp | Date): string {
  return format(date, 'd MMM');
}

const DAY_NAME_BY_OFFSET: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function formatRelativeDay(timestamp: Timestamp, nowMs: number): string {
  const dayOffset = getDayNumber(timestamp) - getDayNumber(nowMs);
  return DAY_NAME_BY_OFFSET[dayOffset] ?? formatShortDate(timestamp);
}
