import { stripMarkup } from '../../src/domain/text/format';
import { findLongestQuestions } from '../../testing/builders/longestQuestions';
import { selectAnswer, submitGuidedAnswer } from '../support/answers';
import { test } from '../support/fixtures';

test('picker and guided session', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await app.openTab('Study');
  await app.tapRole('button', 'Expand Network Implementation');
  await app.tapRole('button', 'Expand 2.2 Switching');
  await app.tapRole('checkbox', /^VLANs and SVIs/);
  await app.captureScreen('study-picker');
  await app.tapButton('Start 10 questions');
  await selectAnswer(app, { isCorrect: false });
  await app.captureScreen('guided-question');
  await app.tapRole('radio', 'High');
  await app.tapButton('Submit');
  await app.captureScreen('guided-incorrect');
  await app.tapRole('button', /^Why not the other/);
  await app.captureScreen('guided-rationales');
  await app.tapButton('Next');
  for (let index = 1; index < 10; index += 1) {
    await submitGuidedAnswer(app, { isCorrect: index !== 5 });
    if (index === 1) await app.captureScreen('guided-correct');
    await app.tapButton('Next');
  }
  await app.captureScreen('guided-summary');
});

test('flashcards', async ({ app }) => {
  await app.launchPreview({ scenario: 'sample-history' });
  await app.openTab('Study');
  await app.tapRole('radio', /^Flashcards/);
  await app.tapButton('Start 10 cards');
  await app.captureScreen('flashcard-front');
  for (const [index, grade] of [/^Again/, /^Good/, /^Good/, /^Easy/].entries()) {
    await app.tapButton('Show answer');
    if (index === 0) await app.captureScreen('flashcard-back');
    await app.tapButton(grade);
  }
  for (let index = 4; index < 10; index += 1) await app.tapButton('Skip');
  await app.captureScreen('flashcard-summary');
});

test('the longest scenario, option and exhibits', async ({ app }) => {
  await app.launchPreview({ scenario: 'longest-content' });
  await app.tapButton(/^Continue session/);
  for (const [partName, { exhibit, prompt }] of Object.entries(findLongestQuestions())) {
    if (exhibit)
      await app.getByText(stripMarkup(prompt)).evaluate((element) => element.scrollIntoView(false));
    if (partName === 'option')
      await app.page.getByLabel('Options', { exact: true }).scrollIntoViewIfNeeded();
    await app.captureScreen(`longest-${partName}`);
    await submitGuidedAnswer(app, { isCorrect: true });
    await app.tapButton('Next');
  }
});

test('an unavailable question and a withheld question', async ({ app }) => {
  await app.launchPreview({ scenario: 'hidden-questions' });
  await app.tapButton(/^Continue session/);
  await app.getByText('Question unavailable').waitFor();
  await app.captureScreen('question-unavailable');
  await app.tapButton('Next');
  await app.getByText('In your paused exam').waitFor();
  await app.captureScreen('question-withheld');
});
