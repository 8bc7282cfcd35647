import { expect, type Page } from '@playwright/test';

/** A count of frames, unlike a duration, scales with the load on the machine. */
const IDLE_FRAME_COUNT = 8;

/** A timer in the page fires after the app's earlier timers, whatever the load on the machine. */
export async function waitForPageTimer(page: Page, durationMs: number) {
  if (durationMs <= 0) return;
  await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), durationMs);
}

/** Resolves after `IDLE_FRAME_COUNT` consecutive frames with no DOM mutation and no scroll. */
export function waitForIdleScreen(page: Page) {
  return page.evaluate(async (minFrameCount) => {
    let frameCount = 0;
    const resetCount = () => (frameCount = 0);
    const observer = new MutationObserver(resetCount);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    document.addEventListener('scroll', resetCount, true);
    for (; frameCount < minFrameCount; frameCount += 1) await new Promise(requestAnimationFrame);
    document.removeEventListener('scroll', resetCount, true);
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/** IndexedDB runs a read after any pending write, so two equal reads mean an empty write queue. */
export async function waitForIdleStorage(page: Page) {
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(async () => (await readStorage()) === (await readStorage())).toBe(true);
}
