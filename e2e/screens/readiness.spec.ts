import { addDays } from 'date-fns/addDays';
import { TEST_NOW_MS } from '../../testing/builders/sessions';
import { submitGuidedAnswer } from '../support/answers';
import { setExamDate } from '../support/examDate';
import { test } from '../support/fixtures';

// The plan depends on the date.
test.beforeEach(({ page }) => page.clock.install({ time: TEST_NOW_MS }));

test('predicted score and plan settings', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await app.tapButton(/Predicted score/);
  await app.captureScreen('forecast-sheet');
  await app.tapButton('Close');
  await setExamDate(app, 23);
  await app.tapButton('Settings');
  await app.tapButton(/^Exam date/);
  await app.captureScreen('exam-date-sheet');
  await app.tapButton('Close');
  await app.tapButton(/^Daily time/);
  await app.captureScreen('daily-time-sheet');
});

test('plan on the exam day', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await setExamDate(app, 0);
  await app.tapButton(/flashcards due/);
  await app.tapButton('Show answer');
  await app.tapButton(/^Good/);
  await app.tapButton('Close session');
  await app.getByText(/light warm-up/).scrollIntoViewIfNeeded();
  await app.captureScreen('plan-exam-day');
});

test('plan with a completed row and an extra exam, before there is a prediction', async ({
  app,
  page,
}) => {
  await app.launchPreview();
  await app.tapButton('Start a guided session');
  await submitGuidedAnswer(app, { isCorrect: false });
  await app.tapButton('Close session');
  await setExamDate(app, 10);
  await page.clock.setSystemTime(addDays(TEST_NOW_MS, 1));
  await app.reloadPage();
  await app.tapButton(/^1 earlier miss/);
  await submitGuidedAnswer(app, { isCorrect: true });
  await app.tapButton('Close session');
  await app.getByText(/On top of your daily time/).scrollIntoViewIfNeeded();
  await app.captureScreen('plan-in-progress');
});
