import { z } from 'zod';
import { timestampSchema } from '../time/timestamp';

export const drillAttemptSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['port', 'subnet', 'pbq', 'route', 'sizing', 'ipv6', 'acronym']),
  /** Identifies the problem within its kind: a protocol, an address, a task id. */
  itemKey: z.string(),
  correctFieldCount: z.int().nonnegative(),
  fieldCount: z.int().positive(),
  /** True if the solution steps were shown first. Such an attempt leaves the streak unchanged. */
  isAssisted: z.boolean(),
  durationMs: z.number().nonnegative(),
  attemptedAt: timestampSchema,
});

export type DrillAttempt = z.infer<typeof drillAttemptSchema>;
export type DrillKind = DrillAttempt['kind'];
export type DrillResult = Omit<DrillAttempt, 'id' | 'attemptedAt'>;
/** The drills that generate one problem after another and keep a streak. */
export type EndlessDrillKind = Exclude<DrillKind, 'pbq'>;

export const ENDLESS_DRILL_KINDS = drillAttemptSchema.shape.kind.options.filter(
  (kind) => kind !== 'pbq',
);
