import { z } from 'zod';
import { sortBy, upsertElements } from '../domain/collections/arrays';
import { drillAttemptSchema } from '../domain/history/drillAttempt';
import { bookmarkSchema, keyRevealSchema, type History } from '../domain/history/history';
import { sessionSchema } from '../domain/history/session';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings/settings';
import { decodeValue } from './envelope';
import { createKey, hasPrefix, SETTINGS_KEY, type KeyPrefix } from './keys';
import type { StoredEntry } from './readEntries';

const drillChunkSchema = z.object({ id: z.uuid(), attempts: z.array(drillAttemptSchema) });

export type DrillChunk = z.infer<typeof drillChunkSchema>;

/** Validates each entry on its own, so that a bad value costs no other. */
export function decodeEntries(entries: readonly StoredEntry[]) {
  const corruptEntries: StoredEntry[] = [];
  const newerKeys = new Set<string>();

  function decodeEntry<T>(
    entry: StoredEntry,
    schema: z.ZodType<T>,
    getKey: (record: T) => string,
  ): T[] {
    const result = decodeValue(entry.text, schema);
    // A record under another record's key would exist twice after its next save.
    if (result.status === 'valid' && getKey(result.data) === entry.key) return [result.data];
    if (result.status === 'newer') newerKeys.add(entry.key);
    else corruptEntries.push(entry);
    return [];
  }

  function decodeRecords<T>(prefix: KeyPrefix, schema: z.ZodType<T>, getId: (record: T) => string) {
    return entries
      .filter(({ key }) => hasPrefix(key, prefix))
      .flatMap((entry) => decodeEntry(entry, schema, (record) => createKey(prefix, getId(record))));
  }

  const [settings] = entries
    .filter(({ key }) => key === SETTINGS_KEY)
    .flatMap((entry) => decodeEntry(entry, settingsSchema, () => SETTINGS_KEY));
  const sessions = decodeRecords('session', sessionSchema, ({ id }) => id);
  const drillChunks = decodeRecords('drillChunk', drillChunkSchema, ({ id }) => id);
  // A restore stores an attempt a second time if the chunk that holds it could not be read.
  const storedAttempts = drillChunks.flatMap((chunk) => chunk.attempts);
  const drillAttempts = upsertElements([], storedAttempts, ({ id }) => id);
  const history: History = {
    sessions: sortBy(sessions, (session) => session.startedAt),
    drillAttempts: sortBy(drillAttempts, (attempt) => attempt.attemptedAt),
    bookmarks: decodeRecords('bookmark', bookmarkSchema, ({ questionId }) => questionId),
    keyReveals: decodeRecords('keyReveal', keyRevealSchema, ({ questionId }) => questionId),
  };
  return {
    history,
    settings: settings ?? DEFAULT_SETTINGS,
    drillChunks,
    corruptEntries,
    newerKeys,
  };
}
