import { expect } from '@playwright/test';
import { submitGuidedAnswer } from '../support/answers';
import { setExamDate } from '../support/examDate';
import { test } from '../support/fixtures';

test('the countdown and the progress of a row survive a reload', async ({ app }) => {
  await app.launch({ scenario: 'sample-history' });
  await setExamDate(app, 23);
  const title = await app.getByText(/^\d+ new questions$/).innerText();
  const remainingCount = Number.parseInt(title) - 1;
  await app.tapButton(/^\d+ new questions/);
  await submitGuidedAnswer(app, { isCorrect: false });
  await app.reloadPage();

  await expect(app.getByText('23 days to your exam')).toBeVisible();
  await app.tapButton(`${title}, ${remainingCount} min, ${remainingCount} to go`);
  await expect(app.getByText(`1/${remainingCount}`)).toBeVisible();
});

test('clearing the exam date removes the countdown', async ({ app }) => {
  await app.launch();
  await setExamDate(app, 1);
  await expect(app.getByText('Your exam is tomorrow')).toBeVisible();
  await app.tapButton('Settings');
  await app.tapButton(/^Exam date/);
  await app.tapButton('Clear date');
  await app.tapButton('Back');

  await expect(app.getByText('N10-009 practice')).toBeVisible();
});
