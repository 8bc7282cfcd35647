import { z } from 'zod';
import { sortBy } from '../domain/collections/arrays';
import { drillAttemptSchema } from '../domain/history/drillAttempt';
import { bookmarkSchema, keyRevealSchema, type History } from '../domain/history/history';
import { sessionSchema } from '../domain/history/session';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings/settings';
import { decodeValue } from './envelope';
import { hasPrefix, SETTINGS_KEY } from './keys';
import type { StoredEntry } from './readEntries';

const drillChunkSchema = z.object({ id: z.uuid(), attempts: z.array(drillAttemptSchema) });

export type DrillChunk = z.infer<typeof drillChunkSchema>;

/** Validates each entry on its own, so that a bad value costs no other. */
export function decodeEntries(entries: readonly StoredEntry[]) {
  const corruptEntries: StoredEntry[] = [];
  const newerKeys = new Set<string>();

  function decodeMatching<T>(matchesKey: (key: string) => boolean, schema: z.ZodType<T>): T[] {
    const records: T[] = [];
    for (const entry of entries.filter(({ key }) => matchesKey(key))) {
      const result = decodeValue(entry.text, schema);
      if (result.status === 'valid') records.push(result.data);
      else if (result.status === 'newer') newerKeys.add(entry.key);
      else corruptEntries.push(entry);
    }
    return records;
  }

  const [settings] = decodeMatching((key) => key === SETTINGS_KEY, settingsSchema);
  const sessions = decodeMatching((key) => hasPrefix(key, 'session'), sessionSchema);
  const drillChunks = decodeMatching((key) => hasPrefix(key, 'drillChunk'), drillChunkSchema);
  const drillAttempts = drillChunks.flatMap((chunk) => chunk.attempts);
  const history: History = {
    sessions: sortBy(sessions, (session) => session.startedAt),
    drillAttempts: sortBy(drillAttempts, (attempt) => attempt.attemptedAt),
    bookmarks: decodeMatching((key) => hasPrefix(key, 'bookmark'), bookmarkSchema),
    keyReveals: decodeMatching((key) => hasPrefix(key, 'keyReveal'), keyRevealSchema),
  };
  return {
    history,
    settings: settings ?? DEFAULT_SETTINGS,
    drillChunks,
    corruptEntries,
    newerKeys,
  };
}
