import { buildBackup, buildSmallHistory } from '../../testing/builders/backup';
import { buildActiveExam, TEST_NOW_MS } from '../../testing/builders/sessions';
import { writeRecords } from '../../testing/builders/writeRecords';
import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { createMemoryStorage } from '../../testing/fakes/createMemoryStorage';
import { rejectCall } from '../../testing/fakes/rejectCall';
import { questions } from '../catalog/questions';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { toTimestamp } from '../domain/time/timestamp';
import type { RecordChanges } from '../storage/repository';
import { loadAppStore } from './appStore';

const HISTORY = buildSmallHistory(150);
const BACKUP = buildBackup(HISTORY);
const HISTORY_KEY_COUNT = 9;

const buildExam = (ageMs: number) => buildActiveExam(questions.slice(0, 3), TEST_NOW_MS - ageMs);

async function launchStore(records: RecordChanges = {}, storage = createMemoryStorage()) {
  const services = createFakeServices({ storage });
  await writeRecords(services, records);
  return { ...(await loadAppStore(services)), storage };
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW_MS });
});

test('a second restore changes no stored value', async () => {
  const { actions, storage } = await launchStore({ sessions: [buildExam(1000)] });
  const backup = buildBackup({ ...HISTORY, sessions: [...HISTORY.sessions, buildExam(2000)] });
  expect(await actions.restoreBackup(backup)).toBe('restored');
  const expectedValues = new Map(storage.values);
  jest.advanceTimersByTime(60_000);

  expect(await actions.restoreBackup(backup)).toBe('unchanged');
  expect(storage.values).toEqual(expectedValues);
});

test('restored drill attempts are interleaved with local ones by time', async () => {
  const drillAttempts = HISTORY.drillAttempts.filter((_, index) => index % 2 === 1);
  const { actions, store, storage } = await launchStore({ drillAttempts });
  await actions.restoreBackup(BACKUP);

  expect(store.getState().history).toEqual(HISTORY);
  expect((await launchStore({}, storage)).store.getState().history).toEqual(HISTORY);
});

test.each([
  ['local', 2000, 1000],
  ['restored', 1000, 2000],
])('of two unfinished exams, the older %s one is abandoned', async (_, localAgeMs, backupAgeMs) => {
  const { actions, store } = await launchStore({ sessions: [buildExam(localAgeMs)] });
  await actions.restoreBackup(buildBackup({ sessions: [buildExam(backupAgeMs)] }));
  store.getState().examActor.send({ type: 'RESUME' });

  expect(store.getState().history.sessions.map(({ status }) => status)).toEqual([
    'abandoned',
    'active',
  ]);
});

test('the exam resumes from the later copy in the backup', async () => {
  const exam = buildExam(1000);
  const { actions, store } = await launchStore({ sessions: [exam] });
  const laterCopy = { ...exam, currentIndex: 2, updatedAt: toTimestamp(TEST_NOW_MS + 5000) };
  await actions.restoreBackup(buildBackup({ sessions: [laterCopy] }));
  store.getState().examActor.send({ type: 'RESUME' });

  expect(store.getState().history.sessions).toMatchObject([{ status: 'active', currentIndex: 2 }]);
});

test('a running exam does not overwrite its finished copy from the backup', async () => {
  const [, finishedExam] = HISTORY.sessions;
  const { actions, store } = await launchStore({
    sessions: [{ ...buildExam(0), id: finishedExam.id }],
  });
  store.getState().examActor.send({ type: 'RESUME' });
  await actions.restoreBackup(buildBackup({ sessions: [finishedExam] }));
  jest.advanceTimersByTime(60_000);

  expect(store.getState().history.sessions).toEqual([finishedExam]);
});

test('a restored exam past its deadline is paused, even with auto-pause off', async () => {
  const { actions, store } = await launchStore({
    settings: { ...DEFAULT_SETTINGS, isAutoPauseEnabled: false },
  });
  await actions.restoreBackup(buildBackup({ sessions: [buildExam(86_400_000)] }));

  expect(store.getState().history.sessions).toMatchObject([
    { status: 'paused', remainingMs: 1_800_000 },
  ]);
});

test('a restore that stops at any write is unsaved, and completes when run again', async () => {
  for (let keyLimit = 0; keyLimit < HISTORY_KEY_COUNT; keyLimit += 1) {
    const storage = createMemoryStorage();
    const setItem = (key: string, text: string) =>
      storage.values.size < keyLimit
        ? storage.setItem(key, text)
        : Promise.reject(new Error('disk is full'));
    const interrupted = await launchStore({}, { ...storage, setItem });
    expect(await interrupted.actions.restoreBackup(BACKUP)).toBe('unsaved');

    await (await launchStore({}, storage)).actions.restoreBackup(BACKUP);
    expect((await launchStore({}, storage)).store.getState().history).toEqual(HISTORY);
  }
});

describe('with a stored value of a newer format', () => {
  const SESSION_KEY = `session:${HISTORY.sessions[0].id}`;
  const launchWithNewerKey = (key: string) =>
    launchStore({}, createMemoryStorage([[key, '{"version":99}']]));

  test.each([
    ['session', SESSION_KEY],
    ['bookmark', `bookmark:${HISTORY.bookmarks[0].questionId}`],
    ['key reveal', `keyReveal:${HISTORY.keyReveals[0].questionId}`],
    ['settings', 'settings'],
  ])('a restore that skips a %s record is partial', async (_, key) => {
    const { actions } = await launchWithNewerKey(key);
    expect(await actions.restoreBackup(BACKUP)).toBe('partial');
  });

  test('a restore that has no record for that key is complete', async () => {
    const { actions } = await launchWithNewerKey('session:other');
    expect(await actions.restoreBackup(BACKUP)).toBe('restored');
  });

  test('a repeated restore is still partial', async () => {
    const { actions } = await launchWithNewerKey(SESSION_KEY);
    await actions.restoreBackup(BACKUP);
    expect(await actions.restoreBackup(BACKUP)).toBe('partial');
  });

  test('a retry after failed writes is still partial', async () => {
    const { actions, storage } = await launchWithNewerKey(SESSION_KEY);
    const setItem = jest.spyOn(storage, 'setItem').mockImplementation(rejectCall);
    expect(await actions.restoreBackup(BACKUP)).toBe('unsaved');
    setItem.mockRestore();
    expect(await actions.retryRestore()).toBe('partial');
  });
});
