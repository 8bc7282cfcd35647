import { selectAnswer } from '../support/answers';
import { test } from '../support/fixtures';

test('an exam from start to item review', async ({ app }) => {
  await app.launch({ scenario: 'sample-history' });
  await app.tapButton('Start checkpoint');
  for (let index = 0; index < 5; index += 1) {
    await selectAnswer(app, { isCorrect: index !== 1 });
    if (index % 2 === 0) await app.tapRole('button', 'Flag');
    if (index < 4) await app.tapButton('Next');
  }
  await app.captureScreen('exam-runner');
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
  await app.tapButton(/^Simulation, /);
  await app.captureScreen('exam-results');
  await app.tapRole('radio', /^Flagged/);
  await app.captureScreen('exam-results-empty-filter');
  await app.tapRole('radio', /^Incorrect/);
  await app.captureScreen('exam-results-items');
  await app
    .getByRole('button', /^Question \d+, Incorrect/)
    .first()
    .tap();
  await app.captureScreen('exam-item-review');
});
