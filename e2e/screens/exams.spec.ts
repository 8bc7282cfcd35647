import { expect } from '@playwright/test';
import { selectAnswer } from '../support/answers';
import { test } from '../support/fixtures';
import { openDevice } from '../support/lab';
import { fillSlots, LAB_ITEM, MATCH_TASK, startPbqSimulation } from '../support/pbqSimulation';

test('an exam from start to item review', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await app.tapButton('Start checkpoint');
  for (let index = 0; index < 5; index += 1) {
    await selectAnswer(app, { isCorrect: index !== 1 });
    if (index % 2 === 0) await app.tapRole('button', 'Flag');
    if (index < 4) await app.tapButton('Next');
  }
  await app.captureScreen('exam-runner');
  await app.pressSystemBack();
  await app.getByText('Leave the exam?').waitFor();
  await app.captureScreen('exam-leave-dialog');
  await app.tapButton('Cancel');
  await app.tapButton('Pause');
  await app.captureScreen('exam-paused');
  await app.tapButton('Discard');
  await app.captureScreen('exam-discard-dialog');
  await app.tapButton('Cancel');
  await app.tapButton('Finish later');
  await app.openTab('Exams');
  await app.captureScreen('exams');
  await app.tapButton('Start simulation');
  await app.captureScreen('exam-unfinished-dialog');
  await app.tapButton('Resume');
  await app.getByRole('timer').waitFor();
  const hasSidebar = await app.getByRole('button', 'Review and submit').isVisible();
  if (!hasSidebar) await app.tapButton('Question navigator');
  await app.captureScreen('exam-navigator');
  await app.tapButton(hasSidebar ? 'Review and submit' : 'Submit exam');
  await app.captureScreen('exam-submit-dialog');
  await app.tapButton('Submit');
  await app.tapButton('Back');
  await app.tapButton('History');
  await app.captureScreen('exam-history');
  await app.tapButton('Back');
  await app.tapButton(/^Simulation, /);
  await app.captureScreen('exam-results');
  await app.tapRole('radio', /^Flagged/);
  await expect(app.getByText('Nothing flagged')).toBeInViewport();
  await app.captureScreen('exam-results-empty-filter');
  await app.tapRole('radio', /^Incorrect/);
  await app.captureScreen('exam-results-items');
  await app
    .getByRole('button', /^Question \d+, Incorrect/)
    .first()
    .tap();
  await app.captureScreen('exam-item-review');
});

test('the last seconds of an exam with a shortfall, and its expiry', async ({ app, page }) => {
  await page.clock.install();
  await app.launchPreview({ scenario: 'exam-ending' });
  await app.tapButton('Resume');
  await app.captureScreen('exam-last-minutes');
  await page.clock.fastForward('00:15');
  await app.getByText('Time expired').waitFor();
  await app.captureScreen('exam-expired');
  await app.tapButton('Back');
  await app.openTab('Exams');
  await app.tapButton('History');
  await app.tapButton(/^Checkpoint, /);
  await app.tapButton('Discard this result');
  await app.captureScreen('exam-discard-result-dialog');
  await app.tapButton('Discard result');
  await app.getByRole('button', 'Choose an exam').waitFor();
  await app.captureScreen('exam-history-empty');
});

test('a simulation with PBQs', async ({ app }) => {
  await startPbqSimulation(app, () => app.captureScreen('exams-with-pbqs'));
  await app.getByText('PBQ · Troubleshooting').waitFor();
  await app.captureScreen('exam-lab');
  await openDevice(app, LAB_ITEM.ticket.faults[0].deviceId, 'Terminal');
  await app.captureScreen('exam-lab-terminal');
  await app.tapButton('Back');
  await app.tapButton('Next');
  await fillSlots(app, MATCH_TASK.slots.slice(0, 1));
  await app.captureScreen('exam-pbq');
  await app.tapButton('Reset');
  await app.captureScreen('exam-pbq-reset-dialog');
  await app.tapButton('Cancel');
  await app.tapButton('Question navigator');
  await app.captureScreen('exam-pbq-navigator');
  await app.tapButton('Submit exam');
  await app.tapButton('Submit');
  await app.captureScreen('exam-pbq-results');
  await app.tapRole('radio', /^Incorrect/);
  await app.tapButton(/^PBQ 2,/);
  await app.captureScreen('exam-pbq-review');
});

test('leaving a paused exam whose lab has an unapplied edit', async ({ app }) => {
  await startPbqSimulation(app);
  await openDevice(app, 'PC1', 'Configure');
  await app.tapRole('radio', 'Half');
  await app.switchAppsAndReturn();
  await app.tapButton('Finish later');
  await app.captureScreen('exam-leave-unapplied-dialog');
  await app.tapButton('Leave anyway');
  await expect(app.getByRole('heading', 'Exams')).toBeVisible();
});
