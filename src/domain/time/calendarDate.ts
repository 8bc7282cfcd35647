import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { Timestamp } from './timestamp';

/** `yyyy-MM-dd`: a day of the local calendar, which stays the same in another time zone. */
export const calendarDateSchema = z.iso.date();

export type CalendarDate = z.infer<typeof calendarDateSchema>;

export function toCalendarDate(time: Date | number): CalendarDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns local midnight, whereas `new Date(date)` returns midnight in UTC. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Local days since 1970-01-01. It is cheap enough for loops, unlike `differenceInCalendarDays`. */
export function getDayNumber(time: Timestamp | Date | number): number {
  const date = new Date(time);
  const localMs = date.getTime() - date.getTimezoneOffset() * millisecondsInMinute;
  return Math.floor(localMs / millisecondsInDay);
}

/** Negative for a date in the past. */
export function countDaysUntil(date: CalendarDate, nowMs: number): number {
  return getDayNumber(parseCalendarDate(date)) - getDayNumber(nowMs);
}
