import { test } from '../support/fixtures';

test('tabs without history', async ({ app }) => {
  await app.launchPreview();
  await app.getByText('Readiness by domain').waitFor();
  await app.captureScreen('home-empty');
  await app.tapButton('Review weak areas');
  await app.captureScreen('review-empty');
  await app.openTab('Exams');
  await app.captureScreen('exams-empty');
  await app.openTab('Stats');
  await app.captureScreen('stats-empty');
});

test('home, review and settings with history', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await app.getByText('Readiness by domain').waitFor();
  await app.captureScreen('home');
  await app.tapButton(/^Low confidence: /);
  await app.captureScreen('review');
  await app.tapButton('Back');
  await app.tapButton('Settings');
  await app.captureScreen('settings');
  await app.tapButton('Delete all history');
  await app.captureScreen('settings-delete-dialog');
});

test('stats with history', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await app.openTab('Stats');
  await app.captureScreen('stats');
  await app.tapRole('button', 'Expand Network Implementation');
  await app.getByRole('heading', 'Accuracy').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('stats-accuracy');
  await app.getByText(/^Can you trust/).evaluate((element) => element.scrollIntoView());
  await app.captureScreen('stats-calibration');
  await app.getByText('Streaks').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('stats-streaks');
});

for (const scenario of ['read-failure', 'corrupt-storage', 'write-failure']) {
  test(`notice for ${scenario}`, async ({ app }) => {
    await app.launchPreview({ scenario });
    await app.tapButton('Start a guided session');
    await app.getByRole('alert').waitFor();
    await app.captureScreen(`notice-${scenario}`);
  });
}

test('loading', async ({ app, page }) => {
  await page.goto('/?scenario=slow-storage');
  await app.getByRole('progressbar').waitFor();
  await app.captureScreen('loading');
});

test.describe('a render failure', () => {
  test.use({ expectedErrorText: 'simulated render failure' });

  test('error boundary', async ({ app }) => {
    await app.launchPreview({ scenario: 'render-failure' });
    await app.openTab('Drills');
    await app.tapButton(/^Subnetting/);
    await app.getByText('Something went wrong').waitFor();
    await app.captureScreen('error-boundary');
  });
});
