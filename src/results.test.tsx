import { screen, within } from '@testing-library/react-native';
import { buildDrillAttempts } from '../testing/builders/drillAttempts';
import {
  buildActiveExam,
  buildGuidedSession,
  buildScoredExam,
  TEST_NOW_MS,
} from '../testing/builders/sessions';
import { advanceTime, openTab, pressButton, renderApp } from '../testing/renderApp';
import { questions } from './catalog/questions';
import type { Session } from './domain/history/session';
import { createSeededRandom } from './domain/random/random';
import { stripMarkup } from './domain/text/format';
import type { RecordChanges } from './storage/repository';
import { themes } from './ui/theme/themes';

describe('exam results', () => {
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

test.each(['Home', 'Stats'])("on %s, a domain's bar is gray below 5 attempts", async (tabName) => {
  const listQuestions = (id: string) => questions.filter(({ objectiveId }) => objectiveId === id);
  const answered = [...listQuestions('1.1').slice(0, 4), ...listQuestions('2.1').slice(0, 5)];
  const session = buildGuidedSession(answered.map((question) => ({ question, isCorrect: true })));
  await renderApp({ records: { sessions: [session] } });
  await openTab(tabName);
  function hasGrayBar(domainName: string) {
    const row = within(screen.getByLabelText(`Practice ${domainName}, 100%`));
    return row.UNSAFE_queryAllByProps({ fill: themes.light.colors.controlBorder }).length > 0;
  }

  expect(hasGrayBar('Networking Concepts')).toBe(true);
  expect(hasGrayBar('Network Implementation')).toBe(false);
});

describe('Stats', () => {
  async function openStats(records: RecordChanges) {
    await renderApp({ records });
    await openTab('Stats');
  }

  test('an objective has an accuracy from 5 attempts on', async () => {
    const listQuestions = (id: string) => questions.filter(({ objectiveId }) => objectiveId === id);
    const answered = [...listQuestions('1.1').slice(0, 4), ...listQuestions('1.2').slice(0, 5)];
    await openStats({
      sessions: [buildGuidedSession(answered.map((question) => ({ question, isCorrect: true })))],
    });
    await pressButton('Expand Networking Concepts');
    expect(screen.getByLabelText(/^Practice 1\.1 .*, not enough data$/i)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Practice 1\.2 .*, 100%$/)).toBeOnTheScreen();
  });

  test('each calibration bar shows the accuracy at its confidence', async () => {
    const session = buildGuidedSession([
      { question: questions[0], isCorrect: false, confidence: 'low' },
      { question: questions[1], isCorrect: false, confidence: 'high' },
      { question: questions[2], isCorrect: true, confidence: 'high' },
    ]);
    await openStats({ sessions: [session] });
    expect(screen.getByLabelText('Low confidence: 0% of 1 answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('High confidence: 50% of 2 answers')).toBeOnTheScreen();
  });

  test('a drill with decreasing durations is marked as getting faster', async () => {
    const getTimeMs = (progress: number) => TEST_NOW_MS - 60_000 * (1 - progress);
    const drillAttempts = buildDrillAttempts(10, getTimeMs, createSeededRandom(1)).map(
      (attempt, index) => ({
        ...attempt,
        kind: 'port' as const,
        correctFieldCount: attempt.fieldCount,
        durationMs: index < 5 ? 6000 : 3000,
      }),
    );
    await openStats({ drillAttempts });
    expect(screen.getByText(/ each · getting faster$/)).toBeOnTheScreen();
  });
});
