import { questions } from '../../src/catalog/questions';
import { stripMarkup } from '../../src/domain/text/format';
import type { AppDriver } from './AppDriver';

async function findShownQuestion(app: AppDriver) {
  await app.page.getByLabel('Options', { exact: true }).waitFor();
  const screenText = await app.page.locator('body').innerText();
  const question = questions.find(({ scenario, prompt }) =>
    [scenario, prompt].every((text) => screenText.includes(stripMarkup(text))),
  );
  if (!question) throw new Error(`no question matches the screen text: ${screenText}`);
  return question;
}

/** Selects the key, or one distractor, of the question on screen. */
export async function selectAnswer(app: AppDriver, { isCorrect }: { isCorrect: boolean }) {
  const { type, options, correctIds } = await findShownQuestion(app);
  const candidates = options.filter(({ id }) => correctIds.includes(id) === isCorrect);
  for (const { text } of isCorrect ? candidates : candidates.slice(0, 1)) {
    await app.tapRole(type === 'multi' ? 'checkbox' : 'radio', stripMarkup(text));
  }
}

export async function submitGuidedAnswer(app: AppDriver, answer: { isCorrect: boolean }) {
  await selectAnswer(app, answer);
  await app.tapRole('radio', 'High');
  await app.tapButton('Submit');
}
