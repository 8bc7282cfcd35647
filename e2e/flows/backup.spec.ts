import { expect } from '@playwright/test';
import { chooseBackupFile, downloadBackup } from '../support/backupFiles';
import { test } from '../support/fixtures';

test('a backup saved again by an editor restores onto an empty device', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await app.tapButton('Settings');
  const text = await downloadBackup(app);
  const { sessions, drillAttempts } = JSON.parse(text);
  const editedText = `\uFEFF${JSON.stringify(JSON.parse(text), null, 4)}`.replaceAll('\n', '\r\n');

  await app.launchPreview();
  await app.tapButton('Settings');
  await chooseBackupFile(app, editedText);
  await app.tapButton('Restore');
  await expect(app.getByText('Backup restored')).toBeVisible();

  await app.launchPreview();
  await app.tapButton('Settings');
  expect(JSON.parse(await downloadBackup(app))).toMatchObject({ sessions, drillAttempts });
  await chooseBackupFile(app, text);
  await app.tapButton('Restore');
  await expect(app.getByText('Already up to date')).toBeVisible();
});
