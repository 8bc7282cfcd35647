import { expect, type Locator } from '@playwright/test';
import type { PbqTask } from '../../src/domain/pbq/task';
import type { AppDriver } from './AppDriver';
import { waitForIdleScreen } from './idle';

const KIND_LABELS = { match: 'Matching', order: 'Ordering', config: 'Configuration' };

/** `Screen` and `List` make their scroll views focusable. */
export function getScrollView(row: Locator): Locator {
  return row.locator('xpath=ancestor::*[@tabindex="0"][1]');
}

export async function openPbqList(app: AppDriver) {
  await app.launchPreview();
  await app.openTab('Drills');
  await app.tapButton(/^PBQ activities/);
}

/**
 * Wraps to the top after the last row. `scrollTop` changes synchronously, whereas a wheel event can
 * arrive after the row was found and move it out of the rendered range.
 */
function scrollListOnce(app: AppDriver) {
  const firstRow = app.getByRole('button', /, (not tried|best \d+%)$/).first();
  return getScrollView(firstRow).evaluate((list) => {
    const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
    list.scrollTop = isAtEnd ? 0 : list.scrollTop + list.clientHeight;
  });
}

/** The list is virtualized, so this scrolls until the task's row is rendered. */
export async function openPbqTask(app: AppDriver, { kind, title }: PbqTask) {
  const name = new RegExp(`^${title},`);
  const row = app.getByRole('button', name);
  await app.tapRole('radio', KIND_LABELS[kind]);
  await expect(app.getByRole('radio', KIND_LABELS[kind])).toBeChecked();
  await expect(async () => {
    // Rows move as the list measures them.
    await waitForIdleScreen(app.page);
    if (await row.isVisible()) return;
    await scrollListOnce(app);
    throw new Error(`the row with title "${title}" is not rendered`);
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await waitForIdleScreen(app.page);
  await app.tapButton(name);
  await app.getByRole('heading', title).waitFor();
}
