import { addDays } from 'date-fns/addDays';
import { submitGuidedAnswer } from '../support/answers';
import { setExamDate } from '../support/examDate';
import { test } from '../support/fixtures';

test('predicted score and plan settings', async ({ app }) => {
  await app.launch({ scenario: 'sample-history' });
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
  await app.launch({ scenario: 'sample-history' });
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
  await app.launch();
  await app.tapButton('Start a guided session');
  await submitGuidedAnswer(app, { isCorrect: false });
  await app.tapButton('Close session');
  await setExamDate(app, 10);
  await page.clock.setSystemTime(addDays(Date.now(), 1));
  await app.reloadPage();
  await app.tapButton(/^1 earlier miss/);
  await submitGuidedAnswer(app, { isCorrect: true });
  await app.tapButton('Close session');
  await app.getByText(/On top of your daily time/).scrollIntoViewIfNeeded();
  await app.captureScreen('plan-in-progress');
});
