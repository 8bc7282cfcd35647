import { screen } from '@testing-library/react-native';
import { getOptionElement, listOptionLabels, selectAnswer } from '../../../testing/answers';
import {
  buildActiveExam,
  buildGuidedSession,
  buildScoredExam,
} from '../../../testing/builders/sessions';
import {
  advanceTime,
  openTab,
  pressButton,
  pressButtonTwice,
  pressRole,
  pressSystemBack,
  renderApp,
  setAppState,
} from '../../../testing/renderApp';
import { questions } from '../../catalog/questions';
import type { Session } from '../../domain/history/session';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { stripMarkup } from '../../domain/text/format';

const MINUTE_MS = 60_000;
const WITHOUT_AUTO_PAUSE = {
  records: { settings: { ...DEFAULT_SETTINGS, isAutoPauseEnabled: false } },
};

async function startCheckpoint(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('Start checkpoint');
  return app;
}

test('inactive, active, inactive does not pause', async () => {
  await startCheckpoint();
  for (const status of ['inactive', 'active', 'inactive']) await setAppState(status);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('a paused exam hides its question', async () => {
  await startCheckpoint();
  const question = await selectAnswer({ isCorrect: true });
  await pressButton('Pause');
  expect(screen.queryByText(stripMarkup(question.scenario))).toBeNull();
});

test('a double press on Next moves one step', async () => {
  await startCheckpoint();
  await pressButtonTwice('Next');
  expect(screen.getByText('Question 2/30')).toBeOnTheScreen();
});

test('choosing an answer shows Medium confidence', async () => {
  await startCheckpoint();
  await selectAnswer({ isCorrect: true });
  expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
});

test('striking out the selected option deselects it', async () => {
  await startCheckpoint();
  const question = await selectAnswer({ isCorrect: false });
  const { id, text } = question.options.find((option) => !question.correctIds.includes(option.id));
  await pressButton(`Strike out ${stripMarkup(text)}`);
  expect(screen.getByRole('button', { name: `Restore ${stripMarkup(text)}` })).toBeOnTheScreen();
  expect(getOptionElement(question, id)).not.toBeChecked();
});

test('the screen stays awake only while the exam runs', async () => {
  const setKeepAwake = jest.fn();
  await startCheckpoint({ setKeepAwake });
  await pressButton('Pause');
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('system Back offers to pause, which returns to the previous screen', async () => {
  await startCheckpoint();
  await pressSystemBack();
  await pressButton('Pause and leave');
  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.getByText('Checkpoint paused')).toBeOnTheScreen();
});

test('starting another exam can discard the unfinished one', async () => {
  const { readStoredHistory } = await startCheckpoint();
  await pressButton('Pause');
  await pressButton('Finish later');
  await pressButton('Start checkpoint');
  await pressButton('Discard and start');
  expect((await readStoredHistory()).sessions.map(({ status }) => status)).toEqual([
    'abandoned',
    'active',
  ]);
});

test('the submit dialog lists the unanswered and flagged counts', async () => {
  await startCheckpoint();
  await selectAnswer({ isCorrect: true });
  await pressButton('Flag');
  await pressButton('Question navigator');
  await pressButton('Submit exam');
  expect(screen.getByText('29 unanswered')).toBeOnTheScreen();
  expect(screen.getByText('1 flagged')).toBeOnTheScreen();
});

test('expiry closes an open dialog', async () => {
  await startCheckpoint();
  await pressButton('Question navigator');
  await pressButton('Submit exam');
  jest.setSystemTime(Date.now() + 30 * MINUTE_MS);
  await advanceTime(1000);
  expect(screen.queryByText('Submit the exam?', { includeHiddenElements: true })).toBeNull();
});

test('a shortfall is noted on the first question', async () => {
  await renderApp({
    records: { sessions: [{ ...buildActiveExam(questions.slice(0, 30)), shortfallCount: 2 }] },
  });
  await pressButton('Resume');
  expect(screen.getByText(/2 questions came from the others/)).toBeOnTheScreen();
});

test("a review session leaves out an unfinished exam's questions", async () => {
  const misses = questions.slice(0, 3).map((question) => ({ question, isCorrect: false }));
  await renderApp({
    records: { sessions: [buildGuidedSession(misses), buildActiveExam(questions.slice(0, 2))] },
  });
  await pressButton('Review weak areas');
  expect(screen.getByRole('button', { name: 'Review 1 question' })).toBeOnTheScreen();
});

describe('after the process dies', () => {
  test('with auto-pause on, the exam is paused with the time of its last save', async () => {
    const { relaunchApp } = await startCheckpoint();
    await advanceTime(25_000);
    await relaunchApp(60 * MINUTE_MS);
    expect(screen.getByText('0/30 answered · 29:40 left')).toBeOnTheScreen();
  });

  test('the options keep their order', async () => {
    const { relaunchApp } = await startCheckpoint();
    const expectedLabels = listOptionLabels();
    await relaunchApp();
    await pressButton('Resume');
    expect(listOptionLabels()).toEqual(expectedLabels);
  });

  test('with auto-pause off, the deadline stands', async () => {
    const { relaunchApp } = await startCheckpoint(WITHOUT_AUTO_PAUSE);
    await relaunchApp(10 * MINUTE_MS);
    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  });

  test('with auto-pause off, an exam that expired meanwhile opens on its results', async () => {
    const { relaunchApp } = await startCheckpoint(WITHOUT_AUTO_PAUSE);
    await relaunchApp(31 * MINUTE_MS);
    await advanceTime(500);
    expect(screen.getByText('Time expired')).toBeOnTheScreen();
  });

  test('with auto-pause off and 10 s left, the exam expires exactly once', async () => {
    const { relaunchApp, services } = await startCheckpoint(WITHOUT_AUTO_PAUSE);
    const setItem = jest.spyOn(services.storage, 'setItem');
    await relaunchApp(30 * MINUTE_MS - 10_000);
    await advanceTime(30_000);
    await relaunchApp();
    expect(
      setItem.mock.calls.filter(([, value]) => value.includes('"status":"expired"')),
    ).toHaveLength(1);
  });
});

describe('Include PBQs', () => {
  async function enablePbqs() {
    const app = await renderApp();
    await openTab('Exams');
    await pressRole('switch', /^Include PBQs/);
    return app;
  }

  test('is remembered across a relaunch', async () => {
    const { relaunchApp } = await enablePbqs();
    await relaunchApp();
    await openTab('Exams');
    expect(screen.getByRole('switch', { name: /^Include PBQs/ })).toBeChecked();
  });

  test('gives a simulation 5 PBQs, then 75 questions', async () => {
    const { readStoredHistory } = await enablePbqs();
    await pressButton('Start simulation');
    const [{ items }] = (await readStoredHistory()).sessions;
    expect(items.map(({ kind }) => kind === 'question')).toEqual([
      ...Array(5).fill(false),
      ...Array(75).fill(true),
    ]);
  });

  test('shows the weighting note', async () => {
    await enablePbqs();
    expect(screen.getByText(/^A PBQ is worth 3 points.*our own\.$/)).toBeOnTheScreen();
  });

  test('leaves the checkpoint as it is', async () => {
    await enablePbqs();
    await pressButton('Start checkpoint');
    expect(screen.getByText('Question 1/30')).toBeOnTheScreen();
  });
});

describe('results', () => {
  async function openResults(laterSessions: Session[] = []) {
    const answers = questions
      .slice(0, 3)
      .map((question) => ({ question, isCorrect: false, confidence: null }));
    const app = await renderApp({
      records: { sessions: [buildScoredExam(answers), ...laterSessions] },
    });
    await openTab('Exams');
    await pressButton(/^Checkpoint, 0%/);
    await advanceTime(500);
    return app;
  }

  test('reviewing an item shows its explanation', async () => {
    await openResults();
    await pressButton(/^Question 2, Incorrect/);
    expect(screen.getByText(stripMarkup(questions[1].explanation))).toBeOnTheScreen();
  });

  test('only a reviewed item counts as revealed', async () => {
    const { readStoredHistory } = await openResults();
    await pressButton(/^Question 2, Incorrect/);
    expect((await readStoredHistory()).keyReveals).toMatchObject([{ questionId: questions[1].id }]);
  });

  test('an answer without a picked confidence is reviewed as Medium', async () => {
    await openResults();
    await pressButton(/^Question 2, Incorrect/);
    expect(screen.getByText('Medium confidence')).toBeOnTheScreen();
  });

  test('item review withholds a question of the paused exam', async () => {
    await openResults([buildActiveExam([questions[1]])]);
    await pressButton(/^Question 2, Incorrect/);
    expect(screen.getByText('In your paused exam')).toBeOnTheScreen();
    expect(screen.queryByText(stripMarkup(questions[1].explanation))).toBeNull();
  });

  test('the objective with the most lost points is listed', async () => {
    await openResults();
    expect(screen.getByText('Where you lost the most')).toBeOnTheScreen();
    expect(screen.getByText('Lost 3 of 3 points')).toBeOnTheScreen();
  });

  test('the misses can be practiced', async () => {
    await openResults();
    await pressButton('Practice 3 missed questions');
    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });

  test('a discarded result leaves the review queues', async () => {
    await openResults();
    await pressButton('Discard this result');
    await pressButton('Discard result');
    await openTab('Home');
    expect(screen.getByRole('button', { name: 'Missed: 0' })).toBeOnTheScreen();
  });
});
