import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildBackup, buildSmallHistory } from '../../../testing/builders/backup';
import { buildActiveExam, TEST_NOW_MS } from '../../../testing/builders/sessions';
import { createMemoryStorage } from '../../../testing/fakes/createMemoryStorage';
import { createPickedFile } from '../../../testing/fakes/createPickedFile';
import { rejectCall } from '../../../testing/fakes/rejectCall';
import { advanceTime, pressButton, pressRole, renderApp } from '../../../testing/renderApp';
import { questions } from '../../catalog/questions';
import { EMPTY_HISTORY } from '../../domain/history/history';
import { encodeBackup } from '../../storage/backupFile';

const HISTORY = buildSmallHistory();

const pickBackupFile = async (records = HISTORY) =>
  createPickedFile(await encodeBackup(buildBackup(records)));

async function openSettings(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

test('a saved backup restores the history and the settings on another device', async () => {
  const shareJsonFile = jest.fn();
  await openSettings({ records: HISTORY, shareJsonFile });
  await pressRole('radio', 'Largest');
  await pressButton('Save a backup');
  const [[fileName, text]] = shareJsonFile.mock.calls;
  expect(fileName).toMatch(/^network-trainer-2027-01-\d\d-\d{4}\.json$/);
  screen.unmount();

  const { readStoredHistory } = await openSettings({
    pickFile: async () => createPickedFile(text),
  });
  await pressButton('Restore from a backup');
  expect(screen.getByText(/Its settings replace yours/)).toBeOnTheScreen();
  await pressButton('Restore');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  await pressButton('Done');

  expect(await readStoredHistory()).toEqual(HISTORY);
  expect(screen.getByRole('radio', { name: 'Largest' })).toBeChecked();
});

test('the preview shows what the file holds, and Cancel changes nothing', async () => {
  const { readStoredHistory } = await openSettings({ pickFile: pickBackupFile });
  await pressButton('Restore from a backup');
  for (const label of [
    'Answers: 4',
    'Exam results: 1',
    'Flashcard reviews: 2',
    'Drill attempts: 3',
    'Bookmarks: 2',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  await pressButton('Cancel');

  expect(await readStoredHistory()).toEqual(EMPTY_HISTORY);
});

test('a rejected file names its cause, and another can be chosen', async () => {
  const files = [
    createPickedFile('{"format":"network-trainer-backup","version":1,"sess'),
    createPickedFile('{"name":"other"}'),
    createPickedFile('{"format":"network-trainer-backup","version":2}'),
    { sizeBytes: 51_000_000, readText: rejectCall },
  ];
  const { readStoredHistory } = await openSettings({
    records: HISTORY,
    pickFile: async () => files.shift() ?? null,
  });
  await pressButton('Restore from a backup');
  for (const title of [
    'This backup is incomplete',
    "This isn't a backup",
    'This backup needs a newer app',
    'This file is too large',
  ]) {
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressButton('Choose another file');
  }

  expect(await readStoredHistory()).toEqual(HISTORY);
});

test('a slow read that was canceled opens no preview', async () => {
  const file = await pickBackupFile();
  const readText = () => new Promise((resolve) => setTimeout(resolve, 5000)).then(file.readText);
  await openSettings({ pickFile: async () => ({ ...file, readText }) });
  await pressButton('Restore from a backup');
  expect(screen.getByText('Checking the file…')).toBeOnTheScreen();
  await pressButton('Cancel');
  await advanceTime(5000);

  expect(screen.queryByText('Restore this backup?')).toBeNull();
});

test('the preview warns that one of two open exams will be discarded', async () => {
  const buildRecords = (ageMs: number) => ({
    sessions: [buildActiveExam(questions.slice(0, 2), TEST_NOW_MS - ageMs)],
  });
  await openSettings({
    records: buildRecords(2000),
    pickFile: () => pickBackupFile(buildRecords(1000)),
  });
  await pressButton('Restore from a backup');

  expect(screen.getByText('Two open exams')).toBeOnTheScreen();
});

test('a restore whose writes fail shows an error, and Try again completes it', async () => {
  const { services, readStoredHistory } = await openSettings({ pickFile: pickBackupFile });
  const setItem = jest.spyOn(services.storage, 'setItem').mockImplementation(rejectCall);
  await pressButton('Restore from a backup');
  await pressButton('Restore');
  expect(screen.getByText("Couldn't finish restoring")).toBeOnTheScreen();

  setItem.mockRestore();
  await pressButton('Try again');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await readStoredHistory()).toEqual(HISTORY);
});

test('a restore that skips a key of a newer format is reported as partial', async () => {
  const storage = createMemoryStorage([[`session:${HISTORY.sessions[0].id}`, '{"version":99}']]);
  await openSettings({ storage, pickFile: pickBackupFile });
  await pressButton('Restore from a backup');
  await pressButton('Restore');

  expect(screen.getByText('Only partly restored')).toBeOnTheScreen();
});

test('the backup row has a subtitle only after the file was shared', async () => {
  await openSettings({ shareJsonFile: jest.fn().mockImplementationOnce(rejectCall) });
  await pressButton('Save a backup');
  await pressButton('Cancel');
  expect(screen.queryByText(/^File created/)).toBeNull();

  await pressButton('Save a backup');
  expect(
    screen.getByText('File created. It is saved only if you chose a place for it.'),
  ).toBeOnTheScreen();
});

test('a backup that cannot be shared shows an error', async () => {
  await openSettings({ shareJsonFile: rejectCall });
  await pressButton('Save a backup');

  expect(screen.getByText("Couldn't save the backup")).toBeOnTheScreen();
});

test('deleting the history announces its result', async () => {
  await openSettings({ records: HISTORY });
  await pressButton('Delete all history');
  await pressButton('Delete');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('History deleted');
});

describe('after a read error', () => {
  const createStorage = () => ({
    ...createMemoryStorage([['session:unreadable', '']]),
    multiGet: rejectCall,
  });

  test('saving first warns that the backup is incomplete, also after Go on', async () => {
    const shareJsonFile = jest.fn();
    await openSettings({ storage: createStorage(), shareJsonFile });
    await pressButton('Go on');
    await pressButton('Save a backup');
    expect(screen.getByText('This backup will be incomplete')).toBeOnTheScreen();
    expect(shareJsonFile).not.toHaveBeenCalled();

    await pressButton('Save anyway');
    expect(shareJsonFile).toHaveBeenCalledTimes(1);
  });

  test('restoring is refused while nothing can be saved', async () => {
    await openSettings({ storage: createStorage(), pickFile: pickBackupFile });
    await pressButton('Restore from a backup');

    expect(screen.getByText("Can't restore yet")).toBeOnTheScreen();
  });
});
