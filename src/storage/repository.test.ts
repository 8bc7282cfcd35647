import { buildSmallHistory } from '../../testing/builders/backup';
import { writeRecords } from '../../testing/builders/writeRecords';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { createMemoryStorage } from '../../testing/fakes/createMemoryStorage';
import { rejectCall } from '../../testing/fakes/rejectCall';
import { createFaultyStorage } from '../../testing/faults/createFaultyStorage';
import { createAndroidDisk, createIosDisk, type Disk } from '../../testing/faults/nativeStores';
import { EMPTY_HISTORY } from '../domain/history/history';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import type { KeyValueStorage } from '../services/services';
import { MAX_VALUE_LENGTH } from './guardWrites';
import { openRepository } from './repository';

const HISTORY = buildSmallHistory(250);
const SETTINGS = { ...DEFAULT_SETTINGS, appearance: 'dark' } as const;
const [SESSION] = HISTORY.sessions;
const SESSION_KEY = `session:${SESSION.id}`;

async function launchRepository(storage: KeyValueStorage) {
  const result = await openRepository(createFakeServices({ storage }), () => {});
  await result.repository.retryWrites();
  return result;
}

async function createFilledStorage() {
  const storage = createMemoryStorage();
  await writeRecords(createFakeServices({ storage }), { ...HISTORY, settings: SETTINGS });
  return storage;
}

/** The disk writes whose 1-based numbers are in `failingWriteNumbers` throw. */
function openDisk(disk: Disk, failingWriteNumbers: number[] = []): KeyValueStorage {
  let writeCount = 0;
  const nativeStore = disk.openStore({
    isReadFailing: () => false,
    commitWrite(write) {
      writeCount += 1;
      if (failingWriteNumbers.includes(writeCount)) throw new Error('failed to write');
      write();
    },
  });
  return {
    getAllKeys: async () => nativeStore.getAllKeys(),
    multiGet: async (keys) => nativeStore.multiGet(keys),
    setItem: async (key, value) => nativeStore.setItem(key, value),
    multiRemove: async (keys) => nativeStore.multiRemove(keys),
  };
}

describe('saving', () => {
  test('every record is loaded as it was saved', async () => {
    const { history, settings } = await launchRepository(await createFilledStorage());

    expect({ history, settings }).toEqual({ history: HISTORY, settings: SETTINGS });
  });

  test('drill attempts fill the open chunk of an earlier launch before a new one', async () => {
    const storage = createMemoryStorage();
    const services = createFakeServices({ storage });
    await writeRecords(services, { drillAttempts: HISTORY.drillAttempts.slice(0, 30) });
    await writeRecords(services, { drillAttempts: HISTORY.drillAttempts.slice(30) });

    const chunks = [...storage.values.values()].map((text) => JSON.parse(text).data);
    expect(chunks.map(({ attempts }) => attempts.length)).toEqual([100, 100, 50]);
  });

  test('a value too long for Android to read is refused, and the previous one stays', async () => {
    const storage = await createFilledStorage();
    const { repository } = await launchRepository(storage);
    const scope = { ...SESSION.scope, topics: ['x'.repeat(MAX_VALUE_LENGTH)] };

    expect(await repository.saveRecords({ sessions: [{ ...SESSION, scope }] })).toBe(false);
    expect((await launchRepository(storage)).history).toEqual(HISTORY);
  });

  test('on iOS, a retry after a failed manifest write survives a restart', async () => {
    const disk = createIosDisk();
    const { repository } = await launchRepository(openDisk(disk, [2]));
    expect(await repository.saveRecords({ sessions: [SESSION] })).toBe(false);
    expect(await repository.retryWrites()).toBe(true);

    expect((await launchRepository(openDisk(disk))).history.sessions).toEqual([SESSION]);
  });
});

describe('corrupt and newer values', () => {
  test.each<[string, (text: string) => string]>([
    ['truncated', (text) => text.slice(0, 40)],
    ['empty', () => ''],
    ['null', () => 'null'],
    ['of another shape', () => '{"version":1,"data":[]}'],
    ['given a malformed date', (text) => text.replace(/\dZ"/g, '"')],
  ])(
    'any one value that is %s loses that key alone, and is quarantined',
    async (_, corruptText) => {
      const { values } = await createFilledStorage();
      for (const [key, text] of values) {
        const otherEntries = [...values].filter(([otherKey]) => otherKey !== key);
        const expected = await launchRepository(createMemoryStorage(otherEntries));
        const storage = createMemoryStorage([...otherEntries, [key, corruptText(text)]]);
        const { history, settings, loadReport } = await launchRepository(storage);

        expect([history, settings]).toEqual([expected.history, expected.settings]);
        expect(loadReport.hasCorruptData).toBe(true);
        expect(storage.values).toEqual(
          new Map([...otherEntries, [`quarantine:${key}`, corruptText(text)]]),
        );
      }
    },
  );

  test("a record under another record's key is corrupt", async () => {
    const storage = await createFilledStorage();
    storage.values.set('session:other', storage.values.get(SESSION_KEY));
    const { history, loadReport } = await launchRepository(storage);

    expect(history).toEqual(HISTORY);
    expect(loadReport.hasCorruptData).toBe(true);
  });

  test('a corrupt value is not overwritten while its quarantine copy fails', async () => {
    const storage = createMemoryStorage([[SESSION_KEY, '{"vers']]);
    const { repository } = await launchRepository({
      ...storage,
      setItem: (key, text) =>
        key.startsWith('quarantine:') ? rejectCall() : storage.setItem(key, text),
    });

    expect(await repository.saveRecords({ sessions: [SESSION] })).toBe(false);
    expect(storage.values.get(SESSION_KEY)).toBe('{"vers');
  });

  test('a value of a newer format is reported and never overwritten', async () => {
    const storage = createMemoryStorage([['settings', '{"version":2}']]);
    const { repository, loadReport } = await launchRepository(storage);
    await repository.saveRecords({ settings: SETTINGS });

    expect(loadReport).toEqual({ hasReadError: false, hasCorruptData: false, hasNewerData: true });
    expect([...storage.values]).toEqual([['settings', '{"version":2}']]);
  });
});

describe('read errors', () => {
  test('on Android, one unreadable row hides no other value', async () => {
    const disk = createAndroidDisk(Infinity);
    await writeRecords(createFakeServices({ storage: openDisk(disk) }), HISTORY);
    await openDisk(disk).setItem('session:oversized', 'x'.repeat(3_000_000));
    const { storage, runCalls } = createFaultyStorage(
      disk,
      () => 0.5,
      () => {},
    );
    const [{ history, loadReport }] = await Promise.all([launchRepository(storage), runCalls()]);

    expect(history).toEqual(HISTORY);
    expect(loadReport.hasReadError).toBe(true);
  });

  test('a listed key that reads as missing blocks writes until they are enabled', async () => {
    const storage = createMemoryStorage();
    const { repository } = await launchRepository({
      ...storage,
      getAllKeys: async () => [SESSION_KEY],
    });
    expect(await repository.saveRecords({ settings: SETTINGS })).toBe(false);
    expect(storage.values.size).toBe(0);

    repository.enableWrites();
    await repository.retryWrites();
    expect([...storage.values.keys()]).toEqual(['settings']);
  });
});

describe('deletion', () => {
  test('only the settings remain, without quarantined or newer values', async () => {
    const storage = await createFilledStorage();
    storage.values.set('session:corrupt', '{').set('session:newer', '{"version":2}');
    const { repository } = await launchRepository(storage);

    expect(await repository.deleteHistory()).toBe(true);
    expect([...storage.values.keys()]).toEqual(['settings']);
  });

  test('the next launch finishes an interrupted deletion', async () => {
    const storage = await createFilledStorage();
    const { repository } = await launchRepository({ ...storage, multiRemove: rejectCall });
    expect(await repository.deleteHistory()).toBe(false);

    expect((await launchRepository(storage)).history).toEqual(EMPTY_HISTORY);
    expect([...storage.values.keys()]).toEqual(['settings']);
  });

  test('a marker that the launch could not list does not erase later work', async () => {
    const storage = await createFilledStorage();
    storage.values.set('deletionPending', '{"version":1,"data":true}');
    const unlistableStorage = { ...storage, getAllKeys: rejectCall };
    const { repository } = await launchRepository(unlistableStorage);
    unlistableStorage.getAllKeys = storage.getAllKeys;
    repository.enableWrites();
    await repository.saveRecords({ sessions: [SESSION] });

    expect((await launchRepository(storage)).history).toEqual({
      ...EMPTY_HISTORY,
      sessions: [SESSION],
    });
  });
});
