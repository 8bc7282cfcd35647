import { createFakeServices } from '../../testing/fakes/createFakeServices';
import { createMemoryStorage } from '../../testing/fakes/createMemoryStorage';
import { rejectCall } from '../../testing/fakes/rejectCall';
import { findQuestions, questions } from '../catalog/questions';
import { loadAppStore } from './appStore';
import { selectVisibleNotice } from './notices';
import { selectWithheldQuestionIds } from './selectors';

beforeEach(() => {
  jest.useFakeTimers();
});

test("deleting the history deletes the app's copy of the last backup", async () => {
  const deleteSharedFiles = jest.fn();
  const { actions } = await loadAppStore(createFakeServices({ deleteSharedFiles }));
  await actions.deleteHistory();
  expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
});

test('if deleteSharedFiles throws, deleteHistory removes the keys and resolves to false', async () => {
  const storage = createMemoryStorage();
  function deleteSharedFiles() {
    throw new Error('the directory is locked');
  }
  const { actions } = await loadAppStore(createFakeServices({ storage, deleteSharedFiles }));
  actions.toggleBookmark('q');
  await actions.retryWrites();

  expect(await actions.deleteHistory()).toBe(false);
  expect(storage.values.has('bookmark:q')).toBe(false);
});

test('a skipped write to a key of a newer format shows the newerData notice again', async () => {
  const storage = createMemoryStorage([['settings', '{"version":99,"data":{}}']]);
  const { actions, store } = await loadAppStore(createFakeServices({ storage }));
  actions.dismissNotice('newerData');
  actions.updateSettings({ includesPbqs: true });

  expect(selectVisibleNotice(store.getState())).toBe('newerData');
});

test('an exam draws no question of the open study session', async () => {
  const { actions, store } = await loadAppStore(createFakeServices());
  actions.startStudySession({
    mode: 'guided',
    questions: questions.slice(30),
    questionCount: Infinity,
  });
  actions.startExam('checkpoint');

  expect(selectWithheldQuestionIds(store.getState().history.sessions)).toEqual(
    new Set(questions.slice(0, 30).map(({ id }) => id)),
  );
});

describe('the noQuestions notice', () => {
  async function requestWithheldQuestions(storage = createMemoryStorage()) {
    const { actions, store } = await loadAppStore(createFakeServices({ storage }));
    actions.startExam('checkpoint');
    actions.pauseExam();
    await actions.retryWrites();
    const withheldIds = selectWithheldQuestionIds(store.getState().history.sessions);
    actions.startStudySession({
      mode: 'review',
      questions: findQuestions([...withheldIds]),
      questionCount: 10,
    });
    return store;
  }

  test('is shown when every requested question is in the paused exam', async () => {
    const store = await requestWithheldQuestions();
    expect(selectVisibleNotice(store.getState())).toBe('noQuestions');
  });

  test.each(['RESUME', 'DISCARD'] as const)('is cleared by %s', async (type) => {
    const store = await requestWithheldQuestions();
    store.getState().examActor?.send({ type });
    expect(store.getState().notices).toEqual([]);
  });

  test('does not hide an earlier saveFailed notice', async () => {
    const store = await requestWithheldQuestions({ ...createMemoryStorage(), setItem: rejectCall });
    expect(selectVisibleNotice(store.getState())).toBe('saveFailed');
  });
});
