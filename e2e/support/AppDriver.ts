import { expect, test, type Locator, type Page } from '@playwright/test';
import { DOUBLE_PRESS_WINDOW_MS } from '../../src/ui/pressGuard';
import { waitForIdleScreen, waitForIdleStorage, waitForPageTimer } from './idle';
import { findAccessibilityFaults, findLayoutFaults } from './screenAudit';

type Role = Parameters<Page['getByRole']>[0];
type Point = { x: number; y: number };

const FLING_TIMEOUT_MS = 150;
const DRAG_STEP_COUNT = 10;

/** Operates the preview by touch, as a candidate would. */
export class AppDriver {
  private lastButtonTapMs = 0;

  constructor(
    readonly page: Page,
    private readonly hasLargestText: boolean,
  ) {}

  async launchPreview({ scenario = 'default', seed = 1 } = {}) {
    await this.page.goto(`/?scenario=${scenario}&seed=${seed}`);
    if (this.hasLargestText) await this.selectSetting('Largest');
  }

  async reloadPage() {
    await waitForIdleStorage(this.page);
    await this.page.reload();
  }

  /** Starts and ends on Home. */
  async selectSetting(name: string) {
    await this.tapButton('Settings');
    await this.tapRole('radio', name);
    await this.tapButton('Back');
  }

  getByRole(role: Role, name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Screens under the current one stay in the document, so this keeps only visible matches. */
  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** For options, tabs, keys and other controls that accept rapid presses. */
  async tapRole(role: Role, name: string | RegExp) {
    await this.getByRole(role, name).tap();
    this.lastButtonTapMs = 0;
  }

  /** For actions: waits until the press cannot count as the second half of a double press. */
  async tapButton(name: string | RegExp) {
    await waitForPageTimer(this.page, this.lastButtonTapMs + DOUBLE_PRESS_WINDOW_MS - Date.now());
    await this.getByRole('button', name).last().tap();
    this.lastButtonTapMs = Date.now();
  }

  openTab(name: string) {
    return this.tapRole('tab', name);
  }

  /** The preview maps Escape to the phone's back action. */
  pressSystemBack() {
    return this.page.keyboard.press('Escape');
  }

  /** Emits the `background` and then the `active` app state. */
  switchAppsAndReturn() {
    return this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  /** The finger stays at `start` for `holdMs`, and at `end` until `beforeRelease` resolves. */
  async dragByTouch(start: Point, end: Point, { holdMs = 0, beforeRelease = async () => {} } = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    await waitForPageTimer(this.page, holdMs);
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      const x = start.x + ((end.x - start.x) * step) / DRAG_STEP_COUNT;
      const y = start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y }],
      });
    }
    await beforeRelease();
    // A finger that lifts while moving starts a fling, and Chromium drops the tap that stops one.
    await waitForPageTimer(this.page, FLING_TIMEOUT_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  /** Saves `screenshots/<project>/<name>.png`, and audits the screen's layout and accessibility. */
  async captureScreen(name: string) {
    await waitForIdleScreen(this.page);
    await this.page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
    const faults = [
      ...(await findLayoutFaults(this.page)),
      ...(await findAccessibilityFaults(this.page)),
    ];
    expect.soft(faults, `faults on screen "${name}"`).toEqual([]);
  }
}
