import { z } from 'zod';

/** UTC with milliseconds, so that timestamps order correctly as strings. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export type Timestamp = z.infer<typeof timestampSchema>;

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

/** Sets `updatedAt`, which must increase even if the clock went back: merges compare it. */
export function markUpdated<T extends { updatedAt: Timestamp }>(record: T, nowMs: number): T {
  return { ...record, updatedAt: toTimestamp(Math.max(nowMs, Date.parse(record.updatedAt) + 1)) };
}
