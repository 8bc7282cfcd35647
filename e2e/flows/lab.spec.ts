import { expect } from '@playwright/test';
import type { FaultKind, LabLevel } from '../../src/domain/lab/ticket';
import { listFixSteps } from '../../testing/labSteps';
import { test } from '../support/fixtures';
import {
  findTicket,
  openDevice,
  openTicket,
  performSteps,
  runCommandByChips,
} from '../support/lab';

const CASES: { level: LabLevel; kinds: FaultKind[] }[] = [
  { level: 1, kinds: ['wrongGateway'] },
  { level: 2, kinds: ['missingReturnRoute'] },
  { level: 3, kinds: ['aclOrder'] },
];

for (const { level, kinds } of CASES) {
  test(`a level ${level} ticket is solved by touch alone, across a reload`, async ({ app }) => {
    const { seed, ticket } = findTicket(level, kinds);
    await app.launchPreview({ seed });
    await openTicket(app, level);
    for (const { deviceId, command, phrases } of ticket.faults.flatMap(
      ({ evidence }) => evidence,
    )) {
      await openDevice(app, deviceId, 'Terminal');
      await runCommandByChips(app, command);
      for (const phrase of phrases) await expect(app.page.getByText(phrase).last()).toBeVisible();
      await app.tapButton('Back');
    }
    for (const fault of ticket.faults) await performSteps(app, listFixSteps(ticket, fault));

    await app.reloadPage();
    await app.openTab('Drills');
    await app.tapButton('Continue ticket');
    await app.tapButton('Submit fix');

    await expect(app.getByText(/^Fixed in \d+:\d\d · no hints$/)).toBeVisible();
  });
}

test('the command line keeps the focus from one typed command to the next', async ({ app }) => {
  await app.launchPreview();
  await openTicket(app, 1);
  await openDevice(app, 'SW1', 'Terminal');
  await app.tapRole('button', 'Show keyboard');
  await app.page.keyboard.type('SH RUN\nsh int status\n');

  await expect(app.getByText('SW1# sh int status')).toBeInViewport();
  await expect(app.getByRole('textbox', 'Command')).toBeInViewport();
});
