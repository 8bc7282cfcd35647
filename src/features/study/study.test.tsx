import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getOptionElement, selectAnswer, submitGuidedAnswer } from '../../../testing/answers';
import { buildQuestion } from '../../../testing/builders/questions';
import {
  buildActiveExam,
  buildGuidedSession,
  buildOpenGuidedSession,
} from '../../../testing/builders/sessions';
import {
  advanceTime,
  openTab,
  pressButton,
  pressButtonTwice,
  pressElement,
  pressRole,
  renderApp,
} from '../../../testing/renderApp';
import { domains } from '../../catalog/blueprint';
import { questions } from '../../catalog/questions';
import { createFlashcardItem } from '../../domain/history/items';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { stripMarkup } from '../../domain/text/format';

const getButton = (name) => screen.getByRole('button', { name });

async function continueSession(sessionQuestions, overrides = {}) {
  const app = await renderApp({
    records: { sessions: [buildOpenGuidedSession(sessionQuestions)] },
    ...overrides,
  });
  await pressButton(/^Continue session/);
  return app;
}

function buildOpenFlashcards(cardQuestions) {
  const items = cardQuestions.map(createFlashcardItem);
  return { ...buildOpenGuidedSession(cardQuestions), mode: 'flashcards', items };
}

async function startFlashcards() {
  const app = await renderApp();
  await openTab('Study');
  await pressRole('radio', 'Flashcards');
  await pressButton('Start 10 cards');
  return app;
}

describe('a double press', () => {
  test('on Start creates one session', async () => {
    const { readStoredHistory } = await renderApp();
    const startButton = getButton('Start a guided session');
    fireEvent.press(startButton);
    await advanceTime(50);
    await pressElement(startButton);
    expect((await readStoredHistory()).sessions).toHaveLength(1);
  });

  test('on Submit does not skip the feedback', async () => {
    await continueSession(questions.slice(0, 3));
    await selectAnswer({ isCorrect: true });
    await pressRole('radio', 'High');
    await pressButtonTwice('Submit', 'Next');
    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('on Next moves one step, and leaves question 2 unanswered', async () => {
    const { readStoredHistory } = await continueSession(questions.slice(0, 3));
    await submitGuidedAnswer();
    await pressButtonTwice('Next', 'Submit');
    const [{ currentIndex, items }] = (await readStoredHistory()).sessions;
    expect([currentIndex, items[1].response]).toEqual([1, null]);
  });

  test('on Good grades one card, and does not reveal the next', async () => {
    const { readStoredHistory } = await startFlashcards();
    await pressButton('Show answer');
    await pressButtonTwice(/^Good/, 'Show answer');
    expect((await readStoredHistory()).sessions[0].items.slice(0, 2)).toMatchObject([
      { response: { grade: 'good' } },
      { response: null, revealedAt: null },
    ]);
  });
});

describe('the next question', () => {
  async function openSecondQuestion() {
    const app = await continueSession(questions.slice(0, 2));
    await advanceTime(30_000);
    await submitGuidedAnswer();
    await pressButton('Next');
    return app;
  }

  test('starts with no option or confidence selected', async () => {
    await openSecondQuestion();
    expect(screen.queryAllByRole(/^(radio|checkbox)$/, { checked: true })).toEqual([]);
  });

  test('records only its own duration', async () => {
    const { readStoredHistory } = await openSecondQuestion();
    await advanceTime(10_000);
    await submitGuidedAnswer();
    const [{ items }] = (await readStoredHistory()).sessions;
    expect(Math.floor(items[1].durationMs / 1000)).toBe(10);
  });
});

test('a session continues at its question after a relaunch', async () => {
  const { relaunchApp } = await continueSession(questions.slice(0, 3));
  await submitGuidedAnswer();
  await pressButton('Next');
  await relaunchApp();
  await pressButton('Continue session · 2 of 3');
  expect(screen.getByText(stripMarkup(questions[1].scenario))).toBeOnTheScreen();
});

test("every option's rationale is shown once the question is answered", async () => {
  await continueSession(questions.slice(0, 1));
  const { options } = await submitGuidedAnswer({ isCorrect: false });
  await pressButton(/^Why not the other/);
  for (const { rationale } of options)
    expect(screen.getByText(stripMarkup(rationale))).toBeOnTheScreen();
});

test('at selectCount a further option does not select, and the label says why', async () => {
  const question = questions.find(({ selectCount }) => selectCount === 2);
  await continueSession([question]);
  for (const optionId of 'abc') await pressElement(getOptionElement(question, optionId));
  expect(getOptionElement(question, 'c')).not.toBeChecked();
  expect(screen.getByText('Choose 2 · clear one to change')).toBeOnTheScreen();
});

test('the summary retries the missed questions', async () => {
  await continueSession(questions.slice(0, 2));
  await submitGuidedAnswer({ isCorrect: true });
  await pressButton('Next');
  await submitGuidedAnswer({ isCorrect: false });
  await pressButton('Next');
  await pressButton('Practice 1 missed');
  expect(screen.getByText(stripMarkup(questions[1].scenario))).toBeOnTheScreen();
});

test('a reviewed question announces its number', async () => {
  await continueSession(questions.slice(0, 1));
  await submitGuidedAnswer();
  for (const name of ['Next', /^Question 1, /]) await pressButton(name);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Question 1');
});

test('a correct answer names the queues that its question leaves', async () => {
  await continueSession(questions.slice(0, 1));
  await submitGuidedAnswer({ isCorrect: false });
  await pressButton('Next');
  await pressButton('Practice 1 missed');
  await submitGuidedAnswer({ isCorrect: true });
  expect(screen.getByText(/^Removed from Missed/)).toBeOnTheScreen();
});

test('a wrong answer plays the error haptic', async () => {
  const playHaptic = jest.fn();
  await continueSession(questions.slice(0, 1), { playHaptic });
  await submitGuidedAnswer({ isCorrect: false });
  expect(playHaptic).toHaveBeenLastCalledWith('error');
});

test('with haptics off, an answer plays none', async () => {
  const playHaptic = jest.fn();
  await renderApp({
    playHaptic,
    records: { settings: { ...DEFAULT_SETTINGS, isHapticsEnabled: false } },
  });
  await pressButton('Start a guided session');
  await submitGuidedAnswer({ isCorrect: false });
  expect(playHaptic).not.toHaveBeenCalled();
});

test('the picker starts only the hard questions of the selected topic', async () => {
  const { readStoredHistory } = await renderApp();
  const expectedIds = questions
    .filter(({ topic, difficulty }) => topic === 'VLSM planning' && difficulty === 3)
    .map(({ id }) => id);
  await openTab('Study');
  await pressButton('Expand Networking Concepts');
  await pressButton(/^Expand 1\.7/);
  await pressRole('checkbox', /^VLSM planning/);
  await pressRole('switch', 'Include hard only');
  await pressRole('radio', '40');
  await pressButton(`Start ${expectedIds.length} questions, All that this selection has`);
  const [{ items }] = (await readStoredHistory()).sessions;
  expect(items.map(({ questionId }) => questionId).sort()).toEqual(expectedIds);
});

test('a skipped card stays ungraded', async () => {
  const { readStoredHistory } = await startFlashcards();
  await pressButton('Skip');
  const [{ currentIndex, items }] = (await readStoredHistory()).sessions;
  expect([currentIndex, items[0].response]).toEqual([1, null]);
});

test('the flashcard summary lists when the graded cards are next due', async () => {
  await renderApp({ records: { sessions: [buildOpenFlashcards(questions.slice(0, 1))] } });
  for (const name of [/^Continue session/, 'Show answer', /^Good/]) await pressButton(name);
  expect(screen.getByText('Next due')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
});

test.each([
  ['guided', buildOpenGuidedSession],
  ['flashcard', buildOpenFlashcards],
])(
  'a %s session withholds a question of the paused exam, and can skip it',
  async (_, buildSession) => {
    const sessions = [buildSession(questions.slice(0, 2)), buildActiveExam([questions[0]])];
    await renderApp({ records: { sessions } });
    await pressButton(/^Continue session/);
    expect(screen.getByText('In your paused exam')).toBeOnTheScreen();

    await pressButton('Skip');
    expect(screen.getByText(stripMarkup(questions[1].scenario))).toBeOnTheScreen();
  },
);

describe('with 45 misses in domain 1 and 2 in domain 5, Review', () => {
  async function openReview() {
    const missedQuestions = [...questions.slice(0, 45), ...questions.slice(-2)];
    const answers = missedQuestions.map((question) => ({ question, isCorrect: false }));
    await renderApp({ records: { sessions: [buildGuidedSession(answers)] } });
    await pressButton('Review weak areas');
  }

  test('caps a session at 40 questions', async () => {
    await openReview();
    await pressButton('Review 40 questions');
    expect(screen.getByText('1/40')).toBeOnTheScreen();
  });

  test('filters the queue by domain', async () => {
    await openReview();
    await pressRole('radio', domains[4].shortName);
    expect(getButton('Review 2 questions')).toBeOnTheScreen();
  });
});

describe('a question that left the bank', () => {
  const question = buildQuestion({ id: 'removed' });

  test('shows as unavailable in an open session', async () => {
    await continueSession([question]);
    expect(screen.getByText('Question unavailable')).toBeOnTheScreen();
  });

  test('leaves the review queues', async () => {
    await renderApp({
      records: { sessions: [buildGuidedSession([{ question, isCorrect: false }])] },
    });
    expect(getButton('Missed: 0')).toBeOnTheScreen();
  });
});
