import { expect } from '@playwright/test';
import { answerUntilVerdict, fillSubnetForm, getSubject, openDrill } from '../support/drills';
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
  await app.tapButton('Check');
  await app.captureScreen('drill-subnet-checked');
  await app.tapButton('New problem');
  await app.tapRole('radio', '/8–/30');
  await app.tapButton('Show working');
  await app.captureScreen('drill-subnet-solution');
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
