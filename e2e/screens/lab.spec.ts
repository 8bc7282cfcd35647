import { getElement } from '../../src/domain/collections/arrays';
import { listFixSteps } from '../../testing/labSteps';
import { test } from '../support/fixtures';
import {
  enterByKeypad,
  findTicket,
  openDevice,
  openTicket,
  performSteps,
  runCommandByChips,
} from '../support/lab';

test('a ticket from its level to its debrief', async ({ app }) => {
  const { seed, ticket } = findTicket(1, ['wrongAccessVlan']);
  await app.launchPreview({ seed });
  await openTicket(app, 1);
  await app.captureScreen('lab-ticket');
  await openDevice(app, 'SW1', 'Terminal');
  await runCommandByChips(app, 'show vlan brief');
  await runCommandByChips(app, 'show interfaces status');
  await app.tapRole('button', 'ping');
  await app.captureScreen('lab-terminal');
  await app.tapRole('button', 'Show keyboard');
  await app.captureScreen('lab-terminal-typing');
  await app.tapRole('button', 'Hide keyboard');
  if (await app.getByRole('button', 'Ticket and documentation').isVisible()) {
    await app.tapButton('Ticket and documentation');
    await app.captureScreen('lab-documentation');
    await app.tapButton('Close');
  }
  await app.tapButton('Back');
  const stepsBeforeApply = listFixSteps(ticket, getElement(ticket.faults, 0)).slice(0, -2);
  await performSteps(app, stepsBeforeApply);
  await app.captureScreen('lab-configure-switch');
  await app.tapButton('Back');
  await app.captureScreen('lab-unapplied-dialog');
  await app.tapButton('Apply');
  await app.captureScreen('lab-ticket-edited');
  await app.tapButton('Reset');
  await app.captureScreen('lab-reset-dialog');
  await app.tapButton('Keep working');
  await app.tapButton('Submit fix');
  await app.getByText('What reveals it').waitFor();
  await app.captureScreen('lab-debrief');
  await app.getByText('What reveals it').evaluate((heading) => heading.scrollIntoView());
  await app.captureScreen('lab-debrief-evidence');
  await app.tapButton('Next ticket');
  await app.tapButton('Back');
  await app.captureScreen('lab-levels');
  await app.tapButton(/^Level 2/);
  await app.captureScreen('lab-replace-dialog');
  await app.tapButton('Cancel');
  await app.tapButton('Back');
  await app.captureScreen('lab-hub-card');
});

test('a ticket with two faults that stays unfixed', async ({ app }) => {
  const { seed, ticket } = findTicket(3, ['aclOrder']);
  const aclFault = getElement(
    ticket.faults.filter(({ kind }) => kind === 'aclOrder'),
    0,
  );
  await app.launchPreview({ seed });
  await openTicket(app, 3);
  await app.tapButton('Hints');
  await app.tapButton('Show hint 1 of 3');
  await app.captureScreen('lab-hints');
  await app.tapButton('Close');
  await openDevice(app, aclFault.deviceId, 'Configure');
  await app.captureScreen('lab-configure-router');
  await app.tapButton(/^Rule 20/);
  await app.captureScreen('lab-configure-acl');
  await app.tapButton('Back');
  await openDevice(app, 'SW1', 'Configure');
  await app.tapButton(/^Gi0\/1,/);
  await app.captureScreen('lab-configure-trunk');
  await app.tapButton('Back');
  await openDevice(app, 'PC1', 'Configure');
  await app.tapRole('radio', 'Static');
  await enterByKeypad(app, 'Gateway', '10.1');
  await app.tapButton(/^Apply/);
  await app.tapRole('textbox', 'Gateway');
  await app.captureScreen('lab-configure-host');
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await app.tapButton('Submit fix');
  await app.captureScreen('lab-submit-dialog');
  await app.tapButton('Show the cause');
  await app.getByText('The ticket').waitFor();
  await app.captureScreen('lab-debrief-two-faults');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.openTab('Stats');
  await app.getByRole('button', /^Practice ACL rules/).scrollIntoViewIfNeeded();
  await app.captureScreen('lab-stats');
});
