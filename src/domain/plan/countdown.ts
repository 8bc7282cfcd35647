import { formatCount } from '../text/format';
import { countDaysUntil, type CalendarDate } from '../time/calendarDate';

export function formatCountdown(examDate: CalendarDate, nowMs: number): string {
  const daysLeft = countDaysUntil(examDate, nowMs);
  if (daysLeft < 0) return 'Your exam date has passed';
  if (daysLeft === 0) return 'Your exam is today';
  if (daysLeft === 1) return 'Your exam is tomorrow';
  return `${formatCount(daysLeft, 'day')} to your exam`;
}
