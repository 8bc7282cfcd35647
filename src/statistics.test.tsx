import { screen, within } from '@testing-library/react-native';
import { buildDrillAttempts } from '../testing/builders/drillAttempts';
import { buildGuidedSession, TEST_NOW_MS } from '../testing/builders/sessions';
import { openTab, pressButton, renderApp } from '../testing/renderApp';
import { questions } from './catalog/questions';
import { createSeededRandom } from './domain/random/random';
import type { RecordChanges } from './storage/repository';
import { themes } from './ui/theme/themes';

function buildCorrectSession(answerCountsByObjectiveId: Record<string, number>) {
  const answered = Object.entries(answerCountsByObjectiveId).flatMap(([id, answerCount]) =>
    questions.filter(({ objectiveId }) => objectiveId === id).slice(0, answerCount),
  );
  return buildGuidedSession(answered.map((question) => ({ question, isCorrect: true })));
}

test.each(['Home', 'Stats'])("on %s, a domain's bar is gray below 5 attempts", async (tabName) => {
  await renderApp({ records: { sessions: [buildCorrectSession({ '1.1': 4, '2.1': 5 })] } });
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
    await openStats({ sessions: [buildCorrectSession({ '1.1': 4, '1.2': 5 })] });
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
