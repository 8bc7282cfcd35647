import { expect } from '@playwright/test';
import { listFixSteps } from '../../testing/labSteps';
import { selectAnswer } from '../support/answers';
import { test } from '../support/fixtures';
import { performSteps } from '../support/lab';
import { fillSlots, LAB_ITEM, MATCH_TASK, startPbqSimulation } from '../support/pbqSimulation';

test('a 90-question simulation keeps its answers across a reload', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Exams');
  await app.tapButton('Start simulation');
  for (let number = 1; number <= 90; number += 1) {
    await app.getByText(`Question ${number}/90`).waitFor();
    if (number === 46) {
      await app.reloadPage();
      await app.tapButton('Resume');
    }
    await selectAnswer(app, { isCorrect: number % 5 !== 0 });
    await app.tapButton(number < 90 ? 'Next' : 'Submit exam');
  }
  await app.tapButton('Submit');
  await expect(app.getByText('72/90')).toBeVisible();
  await expect(app.getByText('Likely')).toBeVisible();
});

test('exam review scrolled to item 90, then filtered to 3, shows those 3', async ({
  app,
  page,
}) => {
  await app.launchPreview();
  await app.openTab('Exams');
  await app.tapButton('Start simulation');
  for (let index = 0; index < 3; index += 1) {
    await app.tapRole('button', 'Flag');
    await app.tapButton('Next');
  }
  await app.tapButton('Question navigator');
  await app.tapButton('Submit exam');
  await app.tapButton('Submit');
  await app.getByText('Pass estimate').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(app.getByRole('button', /^Question 90,/)).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await expect(app.getByRole('radio', 'Flagged 3')).toBeInViewport();
  await app.tapRole('radio', 'Flagged 3');

  for (const number of [1, 2, 3]) {
    await expect(app.getByRole('button', new RegExp(`^Question ${number},`))).toBeInViewport({
      ratio: 0.9,
    });
  }
});

test('a simulation with PBQs keeps their work across a reload inside one', async ({ app }) => {
  await startPbqSimulation(app);
  await performSteps(app, listFixSteps(LAB_ITEM.ticket, LAB_ITEM.ticket.faults[0]));
  await app.tapButton('Next');
  await fillSlots(app, MATCH_TASK.slots.slice(0, 2));

  await app.reloadPage();
  await app.tapButton('Resume');

  await fillSlots(app, MATCH_TASK.slots.slice(2));
  for (let number = 2; number < 6; number += 1) await app.tapButton('Next');
  await selectAnswer(app, { isCorrect: true });
  await app.tapButton('Question navigator');
  await app.tapButton('Submit exam');
  await app.tapButton('Submit');
  await expect(app.getByText('7/90')).toBeVisible();
});

test('resetting a PBQ leaves it unanswered', async ({ app }) => {
  await startPbqSimulation(app);
  await app.tapButton('Next');
  await fillSlots(app, MATCH_TASK.slots.slice(0, 1));
  await app.tapButton('Reset');
  await app.tapButton('Reset PBQ');
  await app.tapButton('Question navigator');
  await expect(app.getByRole('button', 'PBQ 2, unanswered, current')).toBeVisible();
});

test('a partly filled PBQ counts as incomplete', async ({ app }) => {
  await startPbqSimulation(app);
  await app.tapButton('Next');
  await fillSlots(app, MATCH_TASK.slots.slice(0, 1));
  await app.tapButton('Question navigator');
  await expect(app.getByText('1 incomplete')).toBeVisible();
});

test('the navigator opens at the current question', async ({ app }) => {
  await app.launchPreview();
  await app.openTab('Exams');
  await app.tapButton('Start simulation');
  await app.tapButton('Question navigator');
  await app.tapButton('Question 90, unanswered');
  await app.tapButton('Question navigator');
  await expect(app.getByRole('button', 'Question 90, unanswered, current')).toBeInViewport();
});

test('in landscape, the navigator scrolls to the current question', async ({ app, page }) => {
  await app.launchPreview();
  await app.tapButton('Start checkpoint');
  await app.tapButton('Question navigator');
  await app.tapButton('Question 28, unanswered');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.getByRole('button', 'Question 28, unanswered, current')).toBeInViewport();
  await expect(app.getByRole('button', 'Question 1, unanswered')).not.toBeInViewport();
});
