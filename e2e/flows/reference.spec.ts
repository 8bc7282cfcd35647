import { expect } from '@playwright/test';
import { submitGuidedAnswer } from '../support/answers';
import { test } from '../support/fixtures';

test('a missed question leads to its note, and the note to practice on its topic', async ({
  app,
}) => {
  await app.launchPreview();
  await app.tapButton('Start a guided session');
  await submitGuidedAnswer(app, { isCorrect: false });
  const noteLink = app.getByRole('button', /^Read the note/);
  const linkText = await noteLink.innerText();
  await app.tapButton(/^Read the note/);
  await expect(app.getByRole('heading', linkText.replace(/^.* · /, '')).first()).toBeVisible();

  await app.tapButton('Practice this topic');
  await app.tapButton('End it and practice');
  await submitGuidedAnswer(app, { isCorrect: true });
  await expect(noteLink).toHaveText(linkText);

  await app.tapButton('Close session');
  await expect(app.getByRole('heading', 'Home')).toBeVisible();
});

test('search tolerates a typo, and keeps its query after Back', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Study');
  await app.tapButton('Search');
  await expect(app.getByRole('searchbox')).toBeFocused();
  await app.page.keyboard.type('spaning tree');
  await app.tapButton(/^Note: Spanning tree,/);
  await expect(app.getByRole('button', 'Practice this topic')).toBeVisible();

  await app.tapButton('Back');
  await expect(app.getByRole('searchbox')).toHaveValue('spaning tree');
});

test('a new query shows its first result after the list was scrolled', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Study');
  await app.tapButton('Search');
  await app.getByRole('searchbox').fill('switch');
  await expect(app.getByRole('radio', /^All \d/)).toBeVisible();
  await app.dragByTouch({ x: 200, y: 700 }, { x: 200, y: 150 });
  await expect(app.getByRole('radio', /^All \d/)).not.toBeInViewport();

  await app.getByRole('searchbox').fill('spanning tree');
  await expect(app.getByRole('button', /^Note: Spanning tree,/)).toBeInViewport();
});

test('results can be filtered by type and paginated', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Study');
  await app.tapButton('Search');
  await app.getByRole('searchbox').fill('switch');
  await app.tapRole('radio', /^Questions/);
  await app.tapButton('Show more');

  await expect(app.getByRole('button', /^Question: /)).toHaveCount(20);
});
