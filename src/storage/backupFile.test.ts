import fc from 'fast-check';
import { buildBackup, buildSmallHistory } from '../../testing/builders/backup';
import { buildHistory, HISTORY_SIZES } from '../../testing/builders/history';
import { TEST_NOW_MS } from '../../testing/builders/sessions';
import { createPickedFile } from '../../testing/fakes/createPickedFile';
import { decodeBackup, encodeBackup, readBackupFile } from './backupFile';

const BACKUP = buildBackup(buildSmallHistory());

type Edit = (text: string) => string;

const reindentJson = (text: string, indent: string) =>
  JSON.stringify(JSON.parse(text), null, indent);

test.each<[string, Edit]>([
  ['no change', (text) => text],
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['tab indentation', (text) => reindentJson(text, '\t')],
  ['no whitespace', (text) => reindentJson(text, '')],
  [
    'reordered members',
    (text) => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
  ],
])('a file saved again with %s decodes to the same backup', async (_, editText) => {
  const result = await decodeBackup(editText(await encodeBackup(BACKUP)));

  expect(result).toEqual({ status: 'valid', backup: BACKUP });
});

test.each<[string, string, Edit]>([
  ['only whitespace', 'empty', () => ' \n'],
  ["another app's JSON", 'foreign', () => '{"version":1,"sessions":[]}'],
  ['CSV', 'foreign', () => 'question,answer\n1,a\n'],
  ['UTF-16', 'wrongEncoding', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').toString()],
  ['version 2', 'newer', () => '{"format":"network-trainer-backup","version":2}'],
  [
    'an invalid setting',
    'invalidRecord',
    (text) => text.replace(/"examDate":[^,]+/, '"examDate":"01/03/2027"'),
  ],
  ['a missing collection', 'invalidRecord', (text) => text.replace('"bookmarks"', '"other"')],
  [
    'an index out of range',
    'invalidRecord',
    (text) => text.replace('"currentIndex":1', '"currentIndex":2'),
  ],
  [
    'a record too long to store',
    'invalidRecord',
    (text) => text.replace('"itemKey":"', `"itemKey":"${'x'.repeat(10_000)}`),
  ],
])('a file with %s is rejected as %s', async (_, status, editText) => {
  expect(await decodeBackup(editText(await encodeBackup(BACKUP)))).toEqual({ status });
});

test('a file cut at any position is rejected as truncated', async () => {
  const text = reindentJson(await encodeBackup(BACKUP), ' ');
  const statuses = new Set();
  for (let length = 1; length < text.length; length += 1) {
    statuses.add((await decodeBackup(text.slice(0, length))).status);
  }

  expect([...statuses]).toEqual(['truncated']);
});

test.each([
  [50_000_000, 'unreadable'],
  [50_000_001, 'tooLarge'],
])('the size is checked before the read: %i unreadable bytes are %s', async (sizeBytes, status) => {
  const readText = () => Promise.reject(new Error('simulated read failure'));

  expect(await readBackupFile({ sizeBytes, readText })).toEqual({ status });
});

test('a tenfold history takes under half the size limit, and decodes whole', async () => {
  const backup = buildBackup(buildHistory(HISTORY_SIZES.tenfold, TEST_NOW_MS));
  const file = createPickedFile(await encodeBackup(backup));
  const { history } = (await readBackupFile(file)).backup;

  expect(file.sizeBytes).toBeLessThan(25_000_000);
  expect(history.sessions).toHaveLength(backup.history.sessions.length);
  expect(history.drillAttempts).toHaveLength(backup.history.drillAttempts.length);
});

test('timers run while a long backup is decoded', async () => {
  const text = await encodeBackup(buildBackup(buildSmallHistory(2500)));
  const timer = new Promise((resolve) => setTimeout(resolve, 0, 'timer'));
  const decoding = decodeBackup(text);

  expect(await Promise.race([decoding, timer])).toBe('timer');
  await decoding;
});

test('arbitrary text and arbitrary JSON are rejected without throwing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), async (text) => {
      expect((await decodeBackup(text)).status).not.toBe('valid');
    }),
    { numRuns: 1000 },
  );
});
