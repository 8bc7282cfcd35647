import { z } from 'zod';
import { calendarDateSchema } from '../time/calendarDate';
import { timestampSchema, toTimestamp } from '../time/timestamp';

export const DAILY_MINUTE_COUNTS = [15, 30, 45, 60, 90, 120] as const;

/** A missing or invalid field takes its default, and leaves the other fields as they are. */
export const settingsSchema = z.object({
  examDate: calendarDateSchema.nullable().catch(null),
  dailyMinuteCount: z.literal(DAILY_MINUTE_COUNTS).catch(30),
  isAutoPauseEnabled: z.boolean().catch(true),
  isHapticsEnabled: z.boolean().catch(true),
  textScale: z.literal([0.9, 1, 1.15, 1.3]).catch(1),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  portDirection: z.enum(['portToProtocol', 'protocolToPort', 'mixed']).catch('portToProtocol'),
  hasExtraPorts: z.boolean().catch(false),
  acronymDirection: z.enum(['termToMeaning', 'meaningToTerm', 'mixed']).catch('termToMeaning'),
  minSubnetPrefixLength: z.literal([24, 16, 8]).catch(24),
  includesPbqs: z.boolean().catch(false),
  updatedAt: timestampSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({ updatedAt: toTimestamp(0) });
