import { screen } from '@testing-library/react-native';
import { questions } from '../src/catalog/questions';
import type { Question } from '../src/domain/content/question';
import { stripMarkup } from '../src/domain/text/format';
import { pressButton, pressElement, pressRole } from './renderApp';

export function getOptionElement(question: Question, optionId: string) {
  const text = question.options.find(({ id }) => id === optionId)?.text ?? optionId;
  return screen.getByRole(question.type === 'multi' ? 'checkbox' : 'radio', {
    name: stripMarkup(text),
  });
}

export function listOptionLabels(): string[] {
  return screen.getAllByRole(/radio$|checkbox/).map(({ props }) => props.accessibilityLabel);
}

export function getShownQuestion(): Question {
  const optionTexts = listOptionLabels();
  const question = questions
    .filter(({ options }) => options.every(({ text }) => optionTexts.includes(stripMarkup(text))))
    .find(({ scenario }) => screen.queryByText(stripMarkup(scenario)));
  if (!question) throw new Error(`no question has the options ${optionTexts.join(', ')}`);
  return question;
}

/** Selects the key, or one distractor, of the question on screen. */
export async function selectAnswer({ isCorrect }: { isCorrect: boolean }): Promise<Question> {
  const question = getShownQuestion();
  const candidates = question.options.filter(
    ({ id }) => question.correctIds.includes(id) === isCorrect,
  );
  for (const { id } of isCorrect ? candidates : candidates.slice(0, 1)) {
    await pressElement(getOptionElement(question, id));
  }
  return question;
}

export async function submitGuidedAnswer({
  isCorrect = true,
  confidence = 'High',
} = {}): Promise<Question> {
  const question = await selectAnswer({ isCorrect });
  await pressRole('radio', confidence);
  await pressButton('Submit');
  return question;
}
