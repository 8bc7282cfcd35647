import { expect, type Locator } from '@playwright/test';
import { getElement, sortBy } from '../../src/domain/collections/arrays';
import { listFields, splitOptions } from '../../src/domain/pbq/fields';
import type { PbqTask } from '../../src/domain/pbq/task';
import { listPbqTasks, requirePbqTask } from '../../testing/pbqTasks';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { waitForIdleScreen, waitForPageTimer } from '../support/idle';
import { tapKeys } from '../support/keypad';
import { getScrollView, openPbqList, openPbqTask } from '../support/pbq';

const LONG_PRESS_MS = 800;
const EDGE_DISTANCE = 16;

const matchTask = requirePbqTask('match', 'match-sort-faults-by-layer');
const orderTask = requirePbqTask('order', 'order-follow-request-down');
const longOrderTask = getElement(
  sortBy(listPbqTasks('order'), ({ steps }) => -steps.length),
  0,
);
const pairs = matchTask.slots.map(({ text, choiceId }) => ({
  slotText: text,
  choiceText: matchTask.choices.find(({ id }) => id === choiceId)?.text,
}));

/** Returns a point near the right edge, where a step has its grip and a slot its choice. */
async function getDragPoint(locator: Locator) {
  await waitForIdleScreen(locator.page());
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator} has no bounding box`);
  return { x: box.x + box.width - 22, y: box.y + box.height / 2 };
}

function getRow(app: AppDriver, text: string): Locator {
  return app.page.getByRole('button', { name: text });
}

async function startTask(app: AppDriver, task: PbqTask) {
  await openPbqList(app);
  await openPbqTask(app, task);
}

async function expectFullCredit(app: AppDriver) {
  await app.tapButton('Submit');
  await expect(app.getByText('All correct')).toBeVisible();
}

test('matching is solved by taps, and its score survives a reload', async ({ app }) => {
  await startTask(app, matchTask);
  for (const { slotText, choiceText } of pairs) {
    await getRow(app, slotText).tap();
    await app.getByRole('radio', choiceText).tap();
  }
  await expectFullCredit(app);
  await app.tapButton('Back');
  await openPbqList(app);
  await expect(app.getByRole('button', /^Sort faults.*best 100%$/)).toBeVisible();
});

test('matching is solved by drags from the tray and between slots', async ({ app }) => {
  await startTask(app, matchTask);
  const getSlot = (index: number) => getRow(app, getElement(pairs, index).slotText);
  for (const [pairIndex, slotIndex] of [1, 0, 2, 3].entries()) {
    const choice = app.getByRole('radio', getElement(pairs, pairIndex).choiceText);
    await app.dragByTouch(await getDragPoint(choice), await getDragPoint(getSlot(slotIndex)));
    await expect(choice).toBeHidden();
  }
  await app.dragByTouch(await getDragPoint(getSlot(0)), await getDragPoint(getSlot(1)), {
    holdMs: LONG_PRESS_MS,
  });
  await expect(getSlot(0)).toContainText('Physical');
  await expectFullCredit(app);
});

test('ordering is solved by taps', async ({ app }) => {
  await startTask(app, orderTask);
  for (const [index, { text }] of orderTask.steps.entries()) {
    await getRow(app, text).tap();
    await getRow(app, `${index + 1} of 5:`).tap();
  }
  await expectFullCredit(app);
});

test('ordering is solved by drags', async ({ app }) => {
  await startTask(app, orderTask);
  for (const [index, { text }] of orderTask.steps.entries()) {
    const target = getRow(app, `${index + 1} of 5:`);
    if ((await target.innerText()).includes(text)) continue;
    await app.dragByTouch(await getDragPoint(getRow(app, text)), await getDragPoint(target));
    await expect(target).toContainText(text);
  }
  await expectFullCredit(app);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  /** The y coordinate just inside an edge of the scroll view that contains `row`. */
  async function getEdgeY(row: Locator, edge: 'top' | 'bottom') {
    const box = await getScrollView(row).boundingBox();
    if (!box) throw new Error(`the scroll view of ${row} has no bounding box`);
    return box.y + (edge === 'top' ? EDGE_DISTANCE : box.height - EDGE_DISTANCE);
  }

  /** Releases the drag once `target`, which starts mostly out of view, has scrolled under it. */
  async function dragToEdge(
    app: AppDriver,
    source: Locator,
    target: Locator,
    edge: 'top' | 'bottom',
  ) {
    await expect(target).not.toBeInViewport({ ratio: 0.5 });
    const start = await getDragPoint(source);
    const end = { ...start, y: await getEdgeY(target, edge) };
    await app.dragByTouch(start, end, {
      async beforeRelease() {
        await expect(target).toBeInViewport({ ratio: 0.9 });
        await waitForIdleScreen(app.page);
      },
    });
  }

  const getFirstChoice = (app: AppDriver) =>
    app.getByRole('radiogroup', 'Choices').getByRole('radio').first();

  test('a choice held at an edge scrolls to the outermost slot and fills it', async ({ app }) => {
    await startTask(app, matchTask);
    for (const [edge, index] of [
      ['bottom', pairs.length - 1],
      ['top', 0],
    ] as const) {
      const slot = getRow(app, getElement(pairs, index).slotText);
      const choiceText = await getFirstChoice(app).innerText();
      await dragToEdge(app, getFirstChoice(app), slot, edge);
      await expect(slot).toContainText(choiceText);
    }
  });

  test('a choice held over the tray does not scroll', async ({ app }) => {
    await startTask(app, matchTask);
    const slot = getRow(app, getElement(pairs, 0).slotText);
    const start = await getDragPoint(getFirstChoice(app));
    const expectedBox = await slot.boundingBox();
    await app.dragByTouch(
      start,
      { ...start, y: start.y + 20 },
      { beforeRelease: () => waitForPageTimer(app.page, LONG_PRESS_MS) },
    );
    expect(await slot.boundingBox()).toEqual(expectedBox);
  });

  test('a step held at an edge scrolls to that end of the list and drops there', async ({
    app,
  }) => {
    await startTask(app, longOrderTask);
    const stepCount = longOrderTask.steps.length;
    const firstRow = getRow(app, `1 of ${stepCount}:`);
    const lastRow = getRow(app, `${stepCount} of ${stepCount}:`);
    await firstRow.scrollIntoViewIfNeeded();
    const stepText = (await firstRow.innerText()).replace(/^1\s*/, '');
    await dragToEdge(app, firstRow, lastRow, 'bottom');
    await expect(lastRow).toContainText(stepText);
    await dragToEdge(app, lastRow, firstRow, 'top');
    await expect(firstRow).toContainText(stepText);
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 1366 } });

  test('a kind row of the Drills hub opens the list with that filter', async ({ app }) => {
    await app.launchPreview();
    await app.openTab('Drills');
    await app.tapButton(/^Ordering/);
    await expect(app.getByRole('radio', 'Ordering')).toBeChecked();
  });

  test('a choice is dragged from the tray inside the scroll view', async ({ app }) => {
    await startTask(app, matchTask);
    const slot = getRow(app, getElement(pairs, 0).slotText);
    const choice = app.getByRole('radio', 'Physical');
    await app.dragByTouch(await getDragPoint(choice), await getDragPoint(slot));
    await expect(slot).toContainText('Physical');
  });
});

for (const taskId of [
  'config-divide-24-four-ways',
  'config-set-access-and-trunk-ports',
  'config-fence-in-guests',
]) {
  test(`${taskId} is solved with the keypad and options, across table pages`, async ({ app }) => {
    const task = requirePbqTask('config', taskId);
    await startTask(app, task);
    await app.tapButton('Next empty field');
    for (const { id, row } of listFields(task)) {
      const text = task.solution[id] ?? '';
      if (row.type === 'choice') {
        await app.tapRole('radio', text);
        continue;
      }
      if (row.type === 'multiChoice') {
        for (const option of splitOptions(text)) await app.tapRole('checkbox', option);
      } else {
        await tapKeys(app, text);
      }
      await app.tapButton('Next field');
    }
    await expectFullCredit(app);
  });
}

test('the active field scrolls into view above the keypad', async ({ app }) => {
  await startTask(app, requirePbqTask('config', 'config-address-from-router-output'));
  await app.tapButton('Next empty field');
  await expect(app.getByRole('textbox', 'CAM1 IP')).toBeInViewport({ ratio: 1 });
  await app.tapButton('Next field');
  await expect(app.getByRole('textbox', 'CAM1 Mask')).toBeInViewport({ ratio: 1 });
});

test('a text field reopens the keypad after a choice field was active', async ({ app }) => {
  await startTask(app, requirePbqTask('config', 'config-set-access-and-trunk-ports'));
  await app.tapRole('textbox', 'Gi0/1 Untagged VLAN');
  await app.tapRole('button', /^Gi0\/1 Mode/);
  await expect(app.getByRole('radio', 'Trunk')).toBeVisible();
  await app.tapRole('textbox', 'Gi0/1 Untagged VLAN');
  await expect(app.getByRole('button', 'Dot')).toBeVisible();
});
