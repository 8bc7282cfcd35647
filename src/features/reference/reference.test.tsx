import { fireEvent, screen, within } from '@testing-library/react-native';
import { selectAnswer, submitGuidedAnswer } from '../../../testing/answers';
import { buildActiveExam, buildOpenGuidedSession } from '../../../testing/builders/sessions';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  pressRole,
  renderApp,
} from '../../../testing/renderApp';
import { questions } from '../../catalog/questions';
import { sheets } from '../../catalog/sheets';
import { stripMarkup } from '../../domain/text/format';

const INDEX_BUILD_DURATION_MS = 1000;
const REFERENCE_CONTROL_PATTERN = /^(Reference$|Search$|Bookmark$|Read the note|Define [A-Z])/;

const [QUESTION] = questions.filter(({ scenario }) => /\bDHCP\b/.test(scenario));
const EXPLANATION = stripMarkup(QUESTION.explanation);
const QUESTION_QUERY = stripMarkup(QUESTION.scenario).split(' ').slice(0, 12).join(' ');

async function searchFromStudy(query: string) {
  await openTab('Study');
  await pressButton('Search');
  fireEvent.changeText(screen.getByPlaceholderText('Search'), query);
  await advanceTime(INDEX_BUILD_DURATION_MS);
  await advanceTime(INDEX_BUILD_DURATION_MS);
}

async function renderMissedQuestion() {
  const session = buildOpenGuidedSession([QUESTION, questions[0]]);
  const app = await renderApp({ records: { sessions: [session] } });
  await pressButton(/^Continue session/);
  await submitGuidedAnswer({ isCorrect: false });
  return app;
}

test('a note covers the session, and Back returns to it unchanged', async () => {
  const { readStoredHistory } = await renderMissedQuestion();
  const expectedHistory = await readStoredHistory();
  await pressButton(/^Read the note/);
  expect(screen.getByRole('heading', { name: QUESTION.topic })).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();

  await pressButton('Practice this topic');
  await pressButton('Keep my session');
  await pressButton('Back');

  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
  expect(await readStoredHistory()).toEqual(expectedHistory);
});

test('confirmed practice removes the previous session and its note from the stack', async () => {
  const { readStoredHistory } = await renderMissedQuestion();
  await pressButton(/^Read the note/);
  await pressButton('Practice this topic');
  await pressButton('End it and practice');

  const { sessions } = await readStoredHistory();
  expect(sessions.filter(({ status }) => status === 'active')).toMatchObject([
    { scope: { topics: [QUESTION.topic] } },
  ]);
  await pressButton('Close session');
  expect(screen.getByRole('button', { name: 'Missed: 1' })).toBeOnTheScreen();
});

test('a note from the picker keeps the tab bar, and its practice returns to it', async () => {
  await renderApp();
  await openTab('Study');
  await pressButton('Expand Networking Concepts');
  await pressButton('Expand 1.1 OSI model');
  await pressButton('Read the note: Upper layers');
  await pressButton('Practice this topic');
  await pressButton('Close session');

  expect(screen.getByRole('heading', { name: 'Upper layers' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Study' })).toBeSelected();
});

test('an acronym under an answered question opens its glossary entry', async () => {
  await renderMissedQuestion();
  await pressButton('Define DHCP');

  expect(screen.getByText('Dynamic Host Configuration Protocol')).toBeOnTheScreen();
});

test('a flashcard links to its note only after it is revealed', async () => {
  await renderApp();
  await openTab('Study');
  await pressRole('radio', 'Flashcards');
  await pressButton('Start 10 cards');
  expect(screen.queryByRole('button', { name: /^Read the note/ })).toBeNull();

  await pressButton('Show answer');
  await pressButton(/^Read the note/);
  expect(screen.getByText('Easy to mix up')).toBeOnTheScreen();
});

test('the index opens every sheet', async () => {
  await renderApp();
  await openTab('Study');
  await pressButton('Reference');
  for (const { title, summary } of sheets) {
    await pressButton(title);
    expect(screen.getByText(summary)).toBeOnTheScreen();
    await pressButton('Back');
  }
});

test('a question from search records a key reveal only when its answer is shown', async () => {
  const { readStoredHistory } = await renderApp();
  await searchFromStudy(QUESTION_QUERY);
  await pressButton(/^Question: /);
  expect(screen.queryByText(EXPLANATION)).toBeNull();
  expect((await readStoredHistory()).keyReveals).toEqual([]);

  await pressButton(/^Show answer/);
  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
  expect(await readStoredHistory()).toMatchObject({
    sessions: [],
    keyReveals: [{ questionId: QUESTION.id }],
  });
});

test("search excludes a paused exam's questions", async () => {
  await renderApp({ records: { sessions: [buildActiveExam([QUESTION])] } });
  await searchFromStudy(QUESTION_QUERY);

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('an open question preview is withheld once an exam draws its question', async () => {
  // An exam draws no question of the open study session, which leaves only `QUESTION`.
  const session = buildOpenGuidedSession(questions.filter((question) => question !== QUESTION));
  await renderApp({ records: { sessions: [session] } });
  await searchFromStudy(QUESTION_QUERY);
  await pressButton(/^Question: /);
  await openTab('Exams');
  for (const name of [/^Start checkpoint/, 'Pause', 'Finish later']) await pressButton(name);
  await openTab('Study');

  expect(screen.getByText('In your paused exam')).toBeOnTheScreen();
});

test('a running exam exposes no reference, even with a note open in the Study tab', async () => {
  await renderApp();
  await searchFromStudy('spaning tree');
  await pressButton(/^Note: Spanning tree,/);
  expect(screen.getByText('Easy to mix up')).toBeOnTheScreen();
  await openTab('Exams');
  await pressButton(/^Start checkpoint/);
  await selectAnswer({ isCorrect: false });

  for (const nextButton of ['Question navigator', 'Close', 'Pause', 'Resume']) {
    expect(screen.queryAllByRole('button', { name: REFERENCE_CONTROL_PATTERN })).toHaveLength(0);
    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.queryByText('Easy to mix up')).toBeNull();
    await pressButton(nextButton);
  }
});

test('a bookmark stays in its queue across a relaunch, until it is removed', async () => {
  const getQueue = () => within(screen.getByLabelText('Bookmarked'));
  const { relaunchApp } = await renderMissedQuestion();
  await pressButton('Bookmark');
  await relaunchApp();
  await pressButton('Review weak areas');
  await pressElement(getQueue().getByRole('button', { name: 'Review 1 question' }));
  expect(screen.getByText(stripMarkup(QUESTION.scenario))).toBeOnTheScreen();

  await pressButton('Remove bookmark');
  await pressButton('Close session');
  expect(getQueue().getByText('Nothing to review.')).toBeOnTheScreen();
});
