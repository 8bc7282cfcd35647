import { expect } from '@playwright/test';
import { TEST_NOW_MS } from '../../testing/builders/sessions';
import { submitGuidedAnswer } from '../support/answers';
import { setExamDate } from '../support/examDate';
import { test } from '../support/fixtures';

// The plan depends on the date.
test.beforeEach(({ page }) => page.clock.install({ time: TEST_NOW_MS }));

test('the countdown and the progress of a row survive a reload', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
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
