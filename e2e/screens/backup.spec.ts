import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { questions } from '../../src/catalog/questions';
import { encodeBackup } from '../../src/storage/backupFile';
import { buildBackup, buildSmallHistory } from '../../testing/builders/backup';
import { buildActiveExam } from '../../testing/builders/sessions';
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
  await app.tapButton('Done');
  await chooseBackupFile(app, text);
  await app.tapButton('Restore');
  await app.getByText('Already up to date').waitFor();
  await app.captureScreen('backup-unchanged');
});

for (const { name, scenario, title } of [
  { name: 'restoring', scenario: 'slow-writes', title: 'Restoring…' },
  { name: 'unsaved', scenario: 'write-failure', title: "Couldn't finish restoring" },
  { name: 'partial', scenario: 'newer-storage', title: 'Only partly restored' },
]) {
  test(`a restore with ${scenario}`, async ({ app }) => {
    await app.launchPreview({ scenario });
    await app.tapButton('Settings');
    await chooseBackupFile(app, await encodeBackup(buildBackup(buildSmallHistory())));
    await app.tapButton('Restore');
    await app.getByText(title).waitFor();
    await app.captureScreen(`backup-${name}`);
  });
}

test('the preview with two unfinished exams', async ({ app }) => {
  await app.launchPreview({ scenario: 'exam-ending' });
  await app.tapButton('Settings');
  const exam = { ...buildActiveExam(questions.slice(0, 30)), id: randomUUID() };
  await chooseBackupFile(app, await encodeBackup(buildBackup({ sessions: [exam] })));
  await expect(app.getByText('Two open exams')).toBeInViewport();
  await app.captureScreen('backup-exam-conflict');
});

test('save and restore after a read error', async ({ app }) => {
  await app.launchPreview({ scenario: 'read-failure' });
  await app.tapButton('Settings');
  await app.tapButton('Save a backup');
  await app.captureScreen('backup-incomplete');
  await app.tapButton('Cancel');
  await app.tapButton('Restore from a backup');
  await app.getByText("Can't restore yet").waitFor();
  await app.captureScreen('backup-writes-blocked');
});

test('a backup that cannot be shared', async ({ app }) => {
  await app.launchPreview({ scenario: 'share-failure' });
  await app.tapButton('Settings');
  await app.tapButton('Save a backup');
  await app.getByText("Couldn't save the backup").waitFor();
  await app.captureScreen('backup-share-failed');
});

test('busy dialog while a file is read', async ({ app }) => {
  await app.launchPreview({ scenario: 'slow-file' });
  await app.tapButton('Settings');
  await app.tapButton('Restore from a backup');
  await app.getByText('Checking the file…').waitFor();
  await app.captureScreen('backup-busy');
});
