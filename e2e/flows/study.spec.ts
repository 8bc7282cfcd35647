import { expect } from '@playwright/test';
import { selectAnswer, submitGuidedAnswer } from '../support/answers';
import { test } from '../support/fixtures';
import { waitForIdleScreen } from '../support/idle';

test('a guided session ends at its summary', async ({ app }) => {
  await app.launchPreview();
  await app.tapButton('Start a guided session');
  for (let index = 0; index < 10; index += 1) {
    await submitGuidedAnswer(app, { isCorrect: index >= 3 });
    await app.tapButton('Next');
  }
  await expect(app.getByText('7/10')).toBeVisible();
});

test('expanding the other options scrolls their rationales into view', async ({ app }) => {
  await app.launchPreview();
  await app.tapButton('Start a guided session');
  await submitGuidedAnswer(app, { isCorrect: false });
  await waitForIdleScreen(app.page);
  const expandButton = app.getByRole('button', /^Why not the other/);
  await expandButton.tap();
  await expect(expandButton.locator('..')).toBeInViewport({ ratio: 1 });
});

test('flashcards are skipped by swipe, revealed by tap and graded', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Study');
  await app.tapRole('radio', 'Flashcards');
  await app.tapButton('Start 10 cards');
  await app.getByText('1/10').waitFor();
  await app.dragByTouch({ x: 320, y: 150 }, { x: 60, y: 150 });
  await app.getByText('2/10').waitFor();
  for (let index = 1; index < 10; index += 1) {
    await app.getByText('Answer in your head, then tap the card').tap();
    await app.tapButton('Good, 1 day');
  }
  await expect(app.getByText('9/9')).toBeVisible();
  await expect(app.getByText('You skipped 1 card.')).toBeVisible();
});

test('the flashcard summary repeats the cards graded Again', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Study');
  await app.tapRole('radio', 'Flashcards');
  await app.tapButton('Start 10 cards');
  await app.tapButton('Show answer');
  await app.tapButton(/^Again/);
  for (let index = 1; index < 10; index += 1) await app.tapButton('Skip');
  await app.tapButton('Repeat 1 card');
  await expect(app.getByText('1/1')).toBeVisible();
});

test('at 320 pt with the largest text, Submit is reachable', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchPreview();
  await app.selectSetting('Largest');
  await app.tapButton('Start a guided session');
  await expect(app.getByRole('button', 'Submit')).toBeInViewport({ ratio: 1 });
});

test('with the largest text, enabling Submit causes no layout shift', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchPreview();
  await app.selectSetting('Largest');
  await app.tapButton('Start a guided session');
  await selectAnswer(app, { isCorrect: true });
  const disabledBox = await app.getByRole('button', 'Submit').boundingBox();
  await app.tapRole('radio', 'High');
  expect(await app.getByRole('button', 'Submit').boundingBox()).toEqual(disabledBox);
});
