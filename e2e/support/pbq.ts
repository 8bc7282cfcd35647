import { expect } from '@playwright/test';
import type { PbqTask } from '../../src/domain/pbq/task';
import type { AppDriver } from './AppDriver';
import { waitForIdleScreen } from './idle';

const KIND_LABELS = { match: 'Matching', order: 'Ordering', config: 'Configuration' };

export async function openPbqList(app: AppDriver) {
  await app.launchPreview();
  await app.openTab('Drills');
  await app.tapButton(/^PBQ activities/);
}

/** The list is virtualized, so this scrolls until the task's row is rendered. */
export async function openPbqTask(app: AppDriver, { kind, title }: PbqTask) {
  const name = new RegExp(`^${title},`);
  const row = app.getByRole('button', name);
  await app.tapRole('radio', 'All');
  await app.tapRole('radio', KIND_LABELS[kind]);
  const { width, height } = await app.page.evaluate(() => ({
    width: innerWidth,
    height: innerHeight,
  }));
  await app.page.mouse.move(width / 2, height - 40);
  await expect(async () => {
    // `wheel` resolves before the scroll ends, and rows move as the list measures them.
    await waitForIdleScreen(app.page);
    if (await row.isVisible()) return;
    await app.page.mouse.wheel(0, 300);
    throw new Error(`the row with title "${title}" is not rendered`);
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await waitForIdleScreen(app.page);
  await app.tapButton(name);
  await app.getByRole('heading', title).waitFor();
}
