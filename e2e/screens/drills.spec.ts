import { expect } from '@playwright/test';
import {
  answerUntilVerdict,
  fillSubnetForm,
  getSubject,
  openDrill,
  submitCorrectPorts,
} from '../support/drills';
import { test } from '../support/fixtures';
import { tapKeys } from '../support/keypad';

test('drills hub and drill statistics', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await app.openTab('Drills');
  await app.captureScreen('drills');
  await app.openTab('Stats');
  await app.getByRole('button', /^Acronyms/).scrollIntoViewIfNeeded();
  await app.captureScreen('stats-drills');
});

test('ports drill', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Drills');
  await app.captureScreen('drills-empty');
  await openDrill(app, 'Ports');
  await app.captureScreen('drill-ports-choice');
  await answerUntilVerdict(app);
  await app.captureScreen('drill-ports-miss');
  await app.tapButton('New problem');
  await app.tapRole('radio', 'Protocol → port');
  await tapKeys(app, '161/16');
  await expect(getSubject(app)).toBeInViewport({ ratio: 0.99 });
  await expect(app.getByRole('textbox', 'Port')).toBeInViewport({ ratio: 0.99 });
  await app.captureScreen('drill-ports-typed');
  await app.tapButton('Check');
  await app.captureScreen('drill-ports-typed-miss');
  await app.tapButton('New problem');
  await submitCorrectPorts(app);
  await app.captureScreen('drill-ports-typed-next');
});

test('subnetting lab', async ({ app }) => {
  await app.launchPreview();
  await openDrill(app, 'Subnetting');
  await app.tapButton('Check');
  await app.captureScreen('drill-subnet-malformed');
  await app.tapButton('New problem');
  await fillSubnetForm(app, -1);
  await expect(getSubject(app)).toBeInViewport({ ratio: 0.99 });
  await expect(app.getByRole('textbox', 'Usable hosts')).toBeInViewport({ ratio: 0.99 });
  await app.captureScreen('drill-subnet');
  await app.tapButton('Back');
  await app.captureScreen('drill-subnet-leave-dialog');
  await app.tapButton('Keep working');
  await app.tapButton('Check');
  await app.captureScreen('drill-subnet-checked');
  await app.tapButton('New problem');
  await app.tapRole('radio', '/8–/30');
  await app.tapButton('Show working');
  await app.captureScreen('drill-subnet-solution');
});

test('the longest checked range is not clipped', async ({ app }) => {
  await app.launchPreview();
  await openDrill(app, 'Subnetting');
  const rangeField = app.getByRole('textbox', /^Usable range/);
  await app.getByRole('textbox', 'Network').fill('192.168.100.128');
  await app.getByRole('textbox', 'Broadcast').fill('192.168.100.255');
  await rangeField.fill('192.168.100.129–192.168.100.254');
  await app.getByRole('textbox', 'Usable hosts').fill('126');
  await app.tapButton('Check');
  await expect(rangeField).not.toBeEditable();
  await rangeField.evaluate((field) => field.scrollIntoView({ block: 'center' }));
  await app.captureScreen('drill-subnet-longest-range');
  const hasOverflow = await rangeField.evaluate(
    (field) => field.scrollWidth > field.clientWidth || field.scrollHeight > field.clientHeight,
  );
  expect(hasOverflow).toBe(false);
});

const CHOICE_DRILL_TITLES = {
  route: 'Route selection',
  sizing: 'Subnet sizing',
  ipv6: 'IPv6',
  acronyms: 'Acronyms',
};

for (const [name, title] of Object.entries(CHOICE_DRILL_TITLES)) {
  test(`${name} drill`, async ({ app }) => {
    await app.launchPreview({ seed: 3 });
    await openDrill(app, title);
    await app.captureScreen(`drill-${name}`);
    await answerUntilVerdict(app);
    await app.captureScreen(`drill-${name}-answered`);
  });
}
