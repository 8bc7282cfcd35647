import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

const TAB_NAMES = ['Study', 'Drills', 'Exams', 'Stats', 'Home'];

test.beforeEach(async ({ app }) => {
  await app.launchPreview();
  for (const tabName of TAB_NAMES) await app.openTab(tabName);
});

test('a text size chosen after every tab was visited reaches every tab', async ({ app }) => {
  await app.selectSetting('Largest');
  for (const tabName of TAB_NAMES) {
    await app.openTab(tabName);
    await expect(app.getByRole('heading', tabName)).toHaveCSS('font-size', '39px');
  }
});

test('an appearance chosen after every tab was visited reaches every tab', async ({ app }) => {
  await app.selectSetting('Dark');
  for (const tabName of TAB_NAMES) {
    await app.openTab(tabName);
    await expect(app.getByRole('heading', tabName)).toHaveCSS('color', 'rgb(238, 240, 250)');
  }
});

test('the appearance survives a reload', async ({ app }) => {
  await app.selectSetting('Dark');
  await app.reloadPage();
  await expect(app.getByRole('heading', 'Home')).toHaveCSS('color', 'rgb(238, 240, 250)');
});
