import { z } from 'zod';
import type { Backup } from '../domain/backup/backup';
import { drillAttemptSchema } from '../domain/history/drillAttempt';
import { bookmarkSchema, keyRevealSchema } from '../domain/history/history';
import { sessionSchema } from '../domain/history/session';
import { settingsSchema } from '../domain/settings/settings';
import { timestampSchema } from '../domain/time/timestamp';
import type { PickedFile } from '../services/services';
import { encodeValue, FORMAT_VERSION, parseJson } from './envelope';
import { MAX_VALUE_LENGTH } from './guardWrites';
import { mapInBatches } from './mapInBatches';
import { DRILL_CHUNK_SIZE } from './repository';

export const MAX_BACKUP_MEGABYTES = 50;

const FORMAT_NAME = 'network-trainer-backup';
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;
const INSPECTED_PREFIX_LENGTH = 200;

/** `maxLength` keeps every restored record within what storage accepts. */
type RecordLimits = { batchSize: number; maxLength: number };

const SESSION_LIMITS: RecordLimits = { batchSize: 20, maxLength: MAX_VALUE_LENGTH };
const SMALL_RECORD_LIMITS: RecordLimits = {
  batchSize: 1000,
  maxLength: MAX_VALUE_LENGTH / DRILL_CHUNK_SIZE,
};

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().catch(0) });

/** `settingsSchema` replaces an invalid field with its default, which a restore would then save. */
function hasValidFields(fields: Record<string, unknown>): boolean {
  const entries = Object.entries(settingsSchema.safeParse(fields).data ?? {});
  return entries.every(([name, value]) => !(name in fields) || fields[name] === value);
}

const bodySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  settings: z.record(z.string(), z.unknown()).refine(hasValidFields).pipe(settingsSchema),
  sessions: z.array(z.unknown()),
  drillAttempts: z.array(z.unknown()),
  bookmarks: z.array(z.unknown()),
  keyReveals: z.array(z.unknown()),
});

export type BackupError =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'wrongEncoding'
  | 'truncated'
  | 'foreign'
  | 'newer'
  | 'invalidRecord';

type BackupReadResult = { status: 'valid'; backup: Backup } | { status: BackupError };

/** Returns JSON with one record on each line. */
export async function encodeBackup({ createdAt, settings, history }: Backup): Promise<string> {
  const header = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, settings };
  const members = Object.entries(header).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)}`,
  );
  for (const [name, records] of Object.entries<readonly object[]>(history)) {
    const { batchSize } = name === 'sessions' ? SESSION_LIMITS : SMALL_RECORD_LIMITS;
    const lines = await mapInBatches(records, batchSize, (record) => `\n${JSON.stringify(record)}`);
    members.push(`"${name}":[${lines.join(',')}]`);
  }
  return `{${members.join(',\n')}}\n`;
}

function diagnoseMalformedJson(text: string): BackupError {
  if (text.trim() === '') return 'empty';
  const prefix = text.trimStart().slice(0, INSPECTED_PREFIX_LENGTH).replace(/\s/g, '');
  if (FILE_PREFIX.startsWith(prefix) || text.includes(`"${FORMAT_NAME}"`)) return 'truncated';
  // UTF-16 that is decoded as UTF-8 has a NUL beside each ASCII character.
  return prefix.replaceAll('\0', '').includes(FORMAT_NAME) ? 'wrongEncoding' : 'foreign';
}

/** Returns null if any of `values` is invalid. */
async function decodeRecords<T>(values: unknown[], schema: z.ZodType<T>, limits: RecordLimits) {
  const records = await mapInBatches(values, limits.batchSize, (value) => {
    const result = schema.safeParse(value);
    return result.success && encodeValue(result.data).length <= limits.maxLength
      ? result.data
      : null;
  });
  return records.every((record) => record !== null) ? records : null;
}

async function decodeBody(json: unknown): Promise<Backup | null> {
  const { data: body } = bodySchema.safeParse(json);
  if (!body) return null;
  const sessions = await decodeRecords(body.sessions, sessionSchema, SESSION_LIMITS);
  const drillAttempts = await decodeRecords(
    body.drillAttempts,
    drillAttemptSchema,
    SMALL_RECORD_LIMITS,
  );
  const bookmarks = await decodeRecords(body.bookmarks, bookmarkSchema, SMALL_RECORD_LIMITS);
  const keyReveals = await decodeRecords(body.keyReveals, keyRevealSchema, SMALL_RECORD_LIMITS);
  if (!sessions || !drillAttempts || !bookmarks || !keyReveals) return null;
  const { createdAt, settings } = body;
  return { createdAt, settings, history: { sessions, drillAttempts, bookmarks, keyReveals } };
}

export async function decodeBackup(text: string): Promise<BackupReadResult> {
  // `trimStart` also removes a byte-order mark, which `JSON.parse` rejects.
  const json = parseJson(text.trimStart());
  if (json === undefined) return { status: diagnoseMalformedJson(text) };
  const { data: header } = headerSchema.safeParse(json);
  if (!header) return { status: 'foreign' };
  if (header.version > FORMAT_VERSION) return { status: 'newer' };
  const backup = await decodeBody(json);
  return backup ? { status: 'valid', backup } : { status: 'invalidRecord' };
}

/** Never rejects. A file above the size limit is not read. */
export async function readBackupFile(file: PickedFile): Promise<BackupReadResult> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * 1_000_000) return { status: 'tooLarge' };
  const text = await file.readText().catch(() => null);
  return text === null ? { status: 'unreadable' } : decodeBackup(text);
}
