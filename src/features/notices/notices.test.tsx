import { screen } from '@testing-library/react-native';
import { selectAnswer, submitGuidedAnswer } from '../../../testing/answers';
import { buildSmallHistory } from '../../../testing/builders/backup';
import { writeRecords } from '../../../testing/builders/writeRecords';
import { createFakeServices } from '../../../testing/fakes/createFakeServices';
import { createMemoryStorage } from '../../../testing/fakes/createMemoryStorage';
import { rejectCall } from '../../../testing/fakes/rejectCall';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  setAppState,
} from '../../../testing/renderApp';
import { summarizeHistory } from '../../domain/backup/backup';
import * as timeFormat from '../../domain/time/format';

const SAVE_FAILED_TITLE = "Couldn't save progress";
const READ_FAILED_TITLE = "Couldn't read all your history";

/** Holds 4 answers. */
async function createFilledStorage() {
  const storage = createMemoryStorage();
  await writeRecords(createFakeServices({ storage }), buildSmallHistory());
  return { storage, initialValues: new Map(storage.values) };
}

async function expectAnswerCount(answerCount: number) {
  await openTab('Stats');
  expect(screen.getByLabelText(`Answers: ${answerCount}`)).toBeOnTheScreen();
}

test.each([
  ['Retry', () => pressButton('Retry')],
  ['the next change', () => pressButton('Next')],
  ['leaving the app', () => setAppState('background')],
])('the session continues after a failed write, and %s saves it', async (_, triggerRetry) => {
  const { services, readStoredHistory } = await renderApp();
  const setItem = jest.spyOn(services.storage, 'setItem').mockImplementation(rejectCall);
  await pressButton('Start a guided session');
  await submitGuidedAnswer();
  await pressButton('Next');
  await submitGuidedAnswer();
  expect(screen.getByText(SAVE_FAILED_TITLE)).toBeOnTheScreen();

  setItem.mockRestore();
  await triggerRetry();
  await advanceTime(0);
  expect(screen.queryByText(SAVE_FAILED_TITLE)).toBeNull();
  expect(summarizeHistory(await readStoredHistory()).answerCount).toBe(2);
});

test('corrupt data is reported once, and the rest of the history is shown', async () => {
  const { storage } = await createFilledStorage();
  storage.values.set('session:truncated', '{"version":1,"da');
  const { relaunchApp } = await renderApp({ storage });
  expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
  await expectAnswerCount(4);

  await relaunchApp();
  expect(screen.queryByText('Some saved data was damaged')).toBeNull();
});

test('data of a newer format is reported and left untouched', async () => {
  const storage = createMemoryStorage([['session:newer', '{"version":2}']]);
  await renderApp({ storage });
  expect(screen.getByText('Some data needs a newer app')).toBeOnTheScreen();
  await pressButton('OK');

  expect(screen.queryByText('Some data needs a newer app')).toBeNull();
  expect([...storage.values]).toEqual([['session:newer', '{"version":2}']]);
});

test('after a read error, nothing is written until Go on', async () => {
  const { storage, initialValues } = await createFilledStorage();
  const multiGet = jest.spyOn(storage, 'multiGet').mockImplementation(rejectCall);
  const { relaunchApp } = await renderApp({ storage });
  await pressButton('Start a guided session');
  await submitGuidedAnswer();
  expect(screen.getByText(READ_FAILED_TITLE)).toBeOnTheScreen();
  expect(storage.values).toEqual(initialValues);

  await pressButton('Go on');
  multiGet.mockRestore();
  await relaunchApp();
  await expectAnswerCount(5);
});

test('a read that takes 10 s overwrites nothing, and the history is complete', async () => {
  const { storage, initialValues } = await createFilledStorage();
  const multiGet = (keys: readonly string[]) =>
    new Promise((resolve) => setTimeout(resolve, 10_000)).then(() => storage.multiGet(keys));
  await renderApp({ storage: { ...storage, multiGet } });
  await advanceTime(9999);
  expect(screen.getByLabelText('Loading your history')).toBeOnTheScreen();
  await advanceTime(1);

  await expectAnswerCount(4);
  expect(storage.values).toEqual(initialValues);
});

test.each(['getAllKeys', 'multiGet'] as const)(
  'one rejection of %s overwrites nothing, and the history is complete',
  async (methodName) => {
    const { storage, initialValues } = await createFilledStorage();
    jest.spyOn(storage, methodName).mockImplementationOnce(rejectCall);
    await renderApp({ storage });

    expect(screen.queryByText(READ_FAILED_TITLE)).toBeNull();
    await expectAnswerCount(4);
    expect(storage.values).toEqual(initialValues);
  },
);

test('a render error pauses the exam with its answer, and offers a way back', async () => {
  const { readStoredHistory } = await renderApp();
  await openTab('Exams');
  await pressButton(/checkpoint/i);
  await selectAnswer({ isCorrect: true });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const formatDuration = jest.spyOn(timeFormat, 'formatDuration').mockImplementation(() => {
    throw new Error('simulated render failure');
  });
  await advanceTime(1000);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  formatDuration.mockRestore();
  await pressButton('Back to Home');
  const [exam] = (await readStoredHistory()).sessions;
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(exam.status).toBe('paused');
  expect(exam.items[0].response).not.toBeNull();
});
