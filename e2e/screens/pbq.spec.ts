import { getElement, sortBy } from '../../src/domain/collections/arrays';
import type { PbqTask } from '../../src/domain/pbq/task';
import { listPbqTasks, requirePbqTask } from '../../testing/pbqTasks';
import { test } from '../support/fixtures';
import { openPbqList, openPbqTask } from '../support/pbq';

function getTextLength(task: PbqTask): number {
  if (task.kind === 'config') return task.scenario.length;
  const entries = task.kind === 'match' ? [...task.slots, ...task.choices] : task.steps;
  return [task.scenario, ...entries.map(({ text }) => text)].join('').length;
}

test('a matching task, its dialogs, its result and the list', async ({ app }) => {
  await openPbqList(app);
  await app.captureScreen('pbq-list-unfiltered');
  await openPbqTask(app, requirePbqTask('match', 'match-pick-right-tool'));
  await app.tapRole('button', /^Find one/);
  await app.tapRole('radio', 'Toner probe');
  await app.tapRole('button', /^Check a new/);
  await app.tapRole('radio', 'Speed tester');
  await app.tapRole('button', /^Locate a break/);
  await app.captureScreen('pbq-match');
  await app.tapButton('Back');
  await app.captureScreen('pbq-leave-dialog');
  await app.tapButton('Keep working');
  await app.tapButton(/^Submit ·/);
  await app.captureScreen('pbq-submit-dialog');
  await app.tapButton('Submit anyway');
  await app.captureScreen('pbq-match-result');
  await app.tapButton('Back');
  await app.captureScreen('pbq-list');
});

test('a configuration with the keypad and a malformed field', async ({ app }) => {
  await openPbqList(app);
  await openPbqTask(app, requirePbqTask('config', 'config-address-new-office'));
  await app.captureScreen('pbq-config');
  await app.getByRole('textbox', 'PC1 IP').fill('10.4.10');
  await app.getByRole('textbox', 'PC1 Mask').fill('255.255.255.192');
  await app.captureScreen('pbq-config-keypad');
});

test('a configuration with options, and its result', async ({ app }) => {
  await openPbqList(app);
  await openPbqTask(app, requirePbqTask('config', 'config-debug-server-acl'));
  await app.tapRole('button', /^#1 Port/);
  await app.captureScreen('pbq-config-options');
  await app.tapRole('radio', '443');
  await app.getByText('Your rules, top to bottom').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('pbq-config-rules');
  await app.tapButton('Submit');
  await app
    .getByText('Everyone gets time from TIME1')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.captureScreen('pbq-config-result');
});

test('the result of an ordering task', async ({ app }) => {
  await openPbqList(app);
  const task = requirePbqTask('order', 'order-follow-request-down');
  await openPbqTask(app, task);
  await app.tapRole('button', new RegExp(getElement(task.steps, 0).text));
  await app.tapRole('button', /^1 of/);
  await app.tapButton('Submit');
  await app.captureScreen('pbq-order-result');
});

test('the longest task of each kind', async ({ app }) => {
  await openPbqList(app);
  for (const kind of ['match', 'order', 'config'] as const) {
    await openPbqTask(
      app,
      getElement(
        sortBy(listPbqTasks(kind), (task) => -getTextLength(task)),
        0,
      ),
    );
    await app.captureScreen(`pbq-longest-${kind}`);
    await app.tapButton('Back');
  }
});
