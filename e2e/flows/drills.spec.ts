import { expect } from '@playwright/test';
import { glossaryEntries } from '../../src/catalog/glossary';
import { portFacts } from '../../src/catalog/ports';
import {
  answerUntilVerdict,
  fillSubnetForm,
  getSubject,
  listOptionLabels,
  openDrill,
  submitCorrectPorts,
} from '../support/drills';
import { test } from '../support/fixtures';
import { tapKeys } from '../support/keypad';

test('ports: a streak spans both directions, and a miss ends it', async ({ app }) => {
  await app.launchPreview();
  await openDrill(app, 'Ports');
  const port = Number(await getSubject(app).innerText());
  const labels = await listOptionLabels(app);
  const key = portFacts.find(
    ({ protocol, ports }) => labels.includes(protocol) && ports.includes(port),
  );
  await app.tapButton(key?.protocol ?? '');
  await expect(app.getByRole('img', 'Streak: 1')).toBeVisible();

  await app.tapRole('radio', 'Protocol → port');
  await submitCorrectPorts(app);
  await expect(app.getByRole('img', 'Streak: 2')).toBeVisible();

  await tapKeys(app, '9');
  await app.tapButton('Check');
  await expect(app.getByText('Correct answer')).toBeVisible();
  await expect(app.getByRole('img', 'Streak: 0')).toBeVisible();
});

test('subnetting: the keypad and its shortcuts fill all four fields', async ({ app }) => {
  await app.launchPreview();
  await openDrill(app, 'Subnetting');
  await fillSubnetForm(app);
  await app.tapButton('Check');

  await expect(app.getByText(/^4 of 4 correct/)).toBeVisible();
  await expect(app.getByRole('img', 'Streak: 1')).toBeVisible();
});

test('subnetting: the keypad edits at a caret that a hardware keyboard moved', async ({
  app,
  page,
}) => {
  await app.launchPreview();
  await openDrill(app, 'Subnetting');
  await page.keyboard.type('10.9.0');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await app.tapRole('button', 'Delete');
  await tapKeys(app, '1.2');

  await expect(app.getByRole('textbox', 'Network')).toHaveValue('10.1.2.0');
});

for (const title of ['Route selection', 'Subnet sizing', 'IPv6']) {
  test(`${title}: each answer shows its solution steps, and Stats counts it`, async ({ app }) => {
    await app.launchPreview();
    await openDrill(app, title);
    for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
      await answerUntilVerdict(app);
      await expect(app.getByRole('heading', 'Working')).toBeVisible();
      await app.tapButton('New problem');
    }
    await app.tapButton('Back');
    await app.openTab('Stats');

    await expect(app.getByRole('button', new RegExp(`^${title}.*3 answers`))).toBeVisible();
  });
}

test('acronyms: a streak spans both directions', async ({ app }) => {
  const definitions = glossaryEntries.flatMap(({ term, senses }) =>
    senses.map((sense) => ({ term, ...sense })),
  );
  await app.launchPreview();
  await openDrill(app, 'Acronyms');
  const shownTerm = await getSubject(app).innerText();
  const labels = await listOptionLabels(app);
  await app.tapButton(
    definitions
      .filter(({ term }) => term === shownTerm)
      .map(({ meaning }) => meaning)
      .find((text) => labels.includes(text)) ?? '',
  );

  await app.tapRole('radio', 'Meaning → term');
  const shownMeaning = await getSubject(app).innerText();
  await app.tapButton(definitions.find(({ meaning }) => meaning === shownMeaning)?.term ?? '');

  await expect(app.getByRole('img', 'Streak: 2')).toBeVisible();
});

test('subnetting: the longest range fits its field before and after Check', async ({ app }) => {
  await app.launchPreview();
  await openDrill(app, 'Subnetting');
  await fillSubnetForm(app);
  const rangeField = app.getByRole('textbox', /^Usable range/);
  const getOverflow = () => rangeField.evaluate((input) => input.scrollWidth - input.clientWidth);
  await rangeField.fill('192.168.100.129–192.168.100.254');
  await expect.poll(getOverflow).toBe(0);

  await app.tapButton('Check');
  await expect(app.getByText(/^3 of 4 correct/)).toBeVisible();
  await expect.poll(getOverflow).toBe(0);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('subnetting: the next problem starts at the top, in its first field', async ({ app }) => {
    await app.launchPreview();
    await openDrill(app, 'Subnetting');
    await fillSubnetForm(app, -1);
    await app.tapButton('Check');
    await app.getByRole('heading', 'Working').scrollIntoViewIfNeeded();
    await app.tapButton('New problem');

    const networkField = app.getByRole('textbox', 'Network');
    await expect(networkField).toBeInViewport({ ratio: 1 });
    await expect(networkField).toBeFocused();
    await tapKeys(app, '10');
    await expect(networkField).toHaveValue('10');
  });
});

test('leaving a subnet problem with typed text needs a confirmation', async ({ app }) => {
  await app.launchPreview();
  await openDrill(app, 'Subnetting');
  await app.getByRole('textbox', 'Network').fill('10.0.0.0');
  await app.tapButton('Back');
  await app.tapButton('Leave');
  await expect(app.getByRole('heading', 'Drills')).toBeVisible();
});
