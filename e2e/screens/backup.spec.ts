import { chooseBackupFile, downloadBackup } from '../support/backupFiles';
import { test } from '../support/fixtures';

test('restore dialogs', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await app.tapButton('Settings');
  const text = await downloadBackup(app);
  await app.captureScreen('backup-rows');

  await app.launchPreview();
  await app.tapButton('Settings');
  await chooseBackupFile(app, text.slice(0, 5000));
  await app.getByText('This backup is incomplete').waitFor();
  await app.captureScreen('backup-rejected');
  await chooseBackupFile(app, text, 'Choose another file');
  await app.getByText('Restore this backup?').waitFor();
  await app.captureScreen('backup-preview');
  await app.tapButton('Restore');
  await app.getByText('Backup restored').waitFor();
  await app.captureScreen('backup-restored');

  await app.launchPreview({ scenario: 'write-failure' });
  await app.tapButton('Settings');
  await chooseBackupFile(app, text);
  await app.tapButton('Restore');
  await app.getByText("Couldn't finish restoring").waitFor();
  await app.captureScreen('backup-unsaved');
});

test('warning before an incomplete backup', async ({ app }) => {
  await app.launchPreview({ scenario: 'read-failure' });
  await app.tapButton('Settings');
  await app.tapButton('Save a backup');
  await app.captureScreen('backup-incomplete');
});

test('busy dialog while a file is read', async ({ app }) => {
  await app.launchPreview({ scenario: 'slow-file' });
  await app.tapButton('Settings');
  await app.tapButton('Restore from a backup');
  await app.getByText('Checking the file…').waitFor();
  await app.captureScreen('backup-busy');
});
