import { readFile } from 'node:fs/promises';
import type { AppDriver } from './AppDriver';

/** Presses "Save a backup" in Settings, and returns the text of the downloaded file. */
export async function downloadBackup(app: AppDriver): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.tapButton('Save a backup');
  return readFile(await (await download).path(), 'utf8');
}

export async function chooseBackupFile(
  app: AppDriver,
  text: string,
  buttonName = 'Restore from a backup',
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton(buttonName);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
