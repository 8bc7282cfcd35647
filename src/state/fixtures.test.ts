import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { TEST_NOW_MS } from '../../testing/builders/sessions';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { createMemoryStorage } from '../../testing/fakes/createMemoryStorage';
import { summarizeHistory } from '../domain/backup/backup';
import { decodeBackup } from '../storage/backupFile';
import { loadAppStore } from './appStore';

type JsonPath = string[];

const readFixture = (name: string) =>
  readFileSync(require.resolve(`../../testing/fixtures/${name}`), 'utf8');

const BACKUP_TEXT = readFixture('backup-v1.json');
const STORED_VALUES: Record<string, string> = JSON.parse(readFixture('storage-v1.json'));

// Both fixtures hold the same records. No schema is applied here, so a dropped field is a failure.
const { settings, sessions, drillAttempts, bookmarks, keyReveals } = JSON.parse(BACKUP_TEXT);
const EXPECTED_STATE = {
  settings,
  history: { sessions, drillAttempts, bookmarks, keyReveals },
  notices: [],
};

async function restoreAndRelaunch(text: string) {
  const result = await decodeBackup(text);
  if (result.status !== 'valid') return null;
  summarizeHistory(result.backup.history);
  const services = createFakeServices();
  await (await loadAppStore(services)).actions.restoreBackup(result.backup);
  return (await loadAppStore(services)).store.getState();
}

function listPaths(value: unknown, maxDepth: number): JsonPath[] {
  if (maxDepth === 0 || typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child, maxDepth - 1).map((path) => [key, ...path]),
  ]);
}

function replaceBackupValue(path: JsonPath, replacement: unknown): string {
  const json = JSON.parse(BACKUP_TEXT);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], json);
  parent[path.at(-1)] = replacement;
  return JSON.stringify(json);
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
});

test('the stored keys of version 1 open without loss', async () => {
  const storage = createMemoryStorage(Object.entries(STORED_VALUES));
  const { store } = await loadAppStore(createFakeServices({ storage }));

  expect(store.getState()).toMatchObject(EXPECTED_STATE);
});

test('a backup of version 1 restores without loss', async () => {
  expect(await restoreAndRelaunch(BACKUP_TEXT)).toMatchObject(EXPECTED_STATE);
});

test('a backup with any value replaced is rejected, or restores and loads again', async () => {
  const pathArbitrary = fc.constantFrom(...listPaths(JSON.parse(BACKUP_TEXT), 6));
  const replacementArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, null, '', [], 0, -1, 1e308, 'active', 'paused', 'submitted'),
    fc.constantFrom('0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'),
  );
  await fc.assert(
    fc.asyncProperty(pathArbitrary, replacementArbitrary, async (path, replacement) => {
      const state = await restoreAndRelaunch(replaceBackupValue(path, replacement));
      expect(state?.notices ?? []).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
