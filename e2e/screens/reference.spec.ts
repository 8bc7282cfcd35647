import { expect } from '@playwright/test';
import { submitGuidedAnswer } from '../support/answers';
import { test } from '../support/fixtures';

test('reference index, note, sheets and glossary', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Study');
  await app.tapButton('Reference');
  await app.captureScreen('reference-index');
  for (const title of ['Ports', 'Connectors', 'Troubleshooting steps']) {
    await app.tapButton(title);
    // The third heading is in the article's body, which mounts in a deferred render.
    await app.getByRole('heading').nth(2).waitFor();
    await app.captureScreen(`reference-${title.toLowerCase().replace(' ', '-')}`);
    await app.tapButton('Back');
  }
  await app.tapButton(/^Glossary/);
  await app.captureScreen('reference-glossary');
  await app.tapButton('Back');
  await app.tapRole('button', /^Network Operations/);
  await app.captureScreen('reference-domain');
  await app.tapButton(/^Recovery metrics/);
  await app.getByText('Easy to mix up').waitFor();
  await app.captureScreen('reference-note');
});

test('search', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Study');
  await app.tapButton('Search');
  await app.captureScreen('search-start');
  await app.getByRole('searchbox').fill('zzzzqq');
  await app.getByText('No results').waitFor();
  await app.captureScreen('search-empty');
  await app.getByRole('searchbox').fill('ospf 89');
  await app.tapButton(/^Sheet: Ports/);
  await app.captureScreen('search-sheet');
  await app.tapButton('Back');
  await app.getByRole('searchbox').fill('3389');
  await app.getByRole('button', /^Port: RDP/).waitFor();
  await app.captureScreen('search-results');
  await app.tapButton(/^Question: /);
  await app.captureScreen('search-question');
});

test('search while its index is built', async ({ app, page }) => {
  await app.launchPreview();
  await app.openTab('Study');
  // The build awaits a zero-delay timer before each chunk, so it stalls once one is dropped.
  const originalSetTimeout = await page.evaluateHandle(() => setTimeout);
  await originalSetTimeout.evaluate((setTimer) => {
    const setNonzeroTimer = (callback: () => void, delayMs?: number) =>
      delayMs === 0 ? 0 : setTimer(callback, delayMs);
    Object.assign(window, { setTimeout: setNonzeroTimer });
  });
  await app.tapButton('Search');
  await app.getByRole('searchbox').fill('ospf');
  await app.getByText('Getting search ready…').waitFor();
  await originalSetTimeout.evaluate((setTimeout) => void Object.assign(window, { setTimeout }));
  await app.captureScreen('search-loading');
  await expect(app.getByText('Getting search ready…')).toBeVisible();
});

test('references under an explanation', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Study');
  await app.tapButton('Search');
  await app.tapRole('button', 'DHCP relay');
  await app.tapButton(/^Note: DHCP and SLAAC/);
  await app.tapButton('Practice this topic');
  await submitGuidedAnswer(app, { isCorrect: false });
  await app.getByRole('group', 'Acronyms').scrollIntoViewIfNeeded();
  await app.captureScreen('explanation-references');
  await app
    .getByRole('button', /^Define /)
    .first()
    .tap();
  await app.captureScreen('explanation-acronym');
  await app.tapButton('Close');
  await app.tapButton(/^Read the note/);
  await app.tapButton('Practice this topic');
  await app.captureScreen('explanation-end-session');
});
