import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getShownQuestion, submitGuidedAnswer } from '../../../testing/answers';
import { buildDrillAttempts } from '../../../testing/builders/drillAttempts';
import { buildHistory, HISTORY_SIZES } from '../../../testing/builders/history';
import { buildLabSessions } from '../../../testing/builders/labSessions';
import {
  buildFlashcardSession,
  buildGuidedSession,
  TEST_NOW_MS,
} from '../../../testing/builders/sessions';
import { createFakeDatePicker } from '../../../testing/fakes/createFakeDatePicker';
import { pressButton, pressRole, renderApp, setAppState } from '../../../testing/renderApp';
import { questions } from '../../catalog/questions';
import type { Question } from '../../domain/content/question';
import { createSeededRandom } from '../../domain/random/random';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { deviceDatePicker } from '../../services/deviceDatePicker';

// On Android the package requires its native module at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DAY_MS = 86_400_000;
/** Days of the practice rotation. */
const LAB_DAY_MS = TEST_NOW_MS + DAY_MS;
const SUBNET_DAY_MS = TEST_NOW_MS + 2 * DAY_MS;
const PBQ_DAY_MS = TEST_NOW_MS + 3 * DAY_MS;

function buildRecords(answered: readonly Question[], { isCorrect = true, ageDays = 2 } = {}) {
  const answers = answered.map((question) => ({ question, isCorrect }));
  return { sessions: [buildGuidedSession(answers, TEST_NOW_MS - ageDays * DAY_MS)] };
}

test('a first launch has no plan', async () => {
  await renderApp();

  expect(screen.getByText('N10-009 practice')).toBeOnTheScreen();
  expect(screen.queryByText('Today')).toBeNull();
});

test.each([
  ['a drill', { drillAttempts: buildDrillAttempts(1, () => TEST_NOW_MS, createSeededRandom(1)) }],
  ['a lab', { sessions: buildLabSessions(1, () => TEST_NOW_MS - DAY_MS) }],
])('a history of only %s has a plan', async (_, records) => {
  await renderApp({ records });

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('with too little evidence, the hero shows accuracy and what is missing', async () => {
  await renderApp({ records: buildRecords(questions.slice(0, 10)) });

  expect(screen.getByText('Overall accuracy')).toBeOnTheScreen();
  expect(
    screen.getByText('Answer 40 more new questions across all domains to get a predicted score.'),
  ).toBeOnTheScreen();
});

test('pressing the predicted score explains that it is not calibrated', async () => {
  await renderApp({ records: buildHistory(HISTORY_SIZES.sample, TEST_NOW_MS) });
  expect(screen.getByText(/^Range \d+–\d+% · target 80%$/)).toBeOnTheScreen();
  await pressButton(/Predicted score/);

  expect(screen.getByText(/not calibrated against real exam results/)).toBeOnTheScreen();
});

test('a row starts only its remaining questions, and is marked done after the last', async () => {
  await renderApp({ records: buildRecords(questions.slice(0, 2), { isCorrect: false }) });
  await pressButton('2 earlier misses, 2 min');
  await submitGuidedAnswer();
  await pressButton('Close session');
  await pressButton('2 earlier misses, 1 min, 1 to go');
  expect(getShownQuestion()).toBe(questions[1]);
  await submitGuidedAnswer();
  await pressButton('Close session');

  expect(screen.getByText('2 earlier misses')).toBeOnTheScreen();
  expect(screen.getByText('Done')).toBeOnTheScreen();
});

test('the flashcard row starts exactly the due cards', async () => {
  const cards = questions.slice(0, 3).map((question) => ({ question, grade: 'good' as const }));
  const sessions = [buildFlashcardSession(cards, TEST_NOW_MS - DAY_MS)];
  const { readStoredHistory } = await renderApp({ records: { sessions } });
  await pressButton('3 flashcards due, 2 min');

  expect((await readStoredHistory()).sessions.at(-1)).toMatchObject({
    mode: 'flashcards',
    items: cards.map(({ question }) => ({ questionId: question.id })),
  });
});

test('the lab row starts one ticket, and then resumes it', async () => {
  jest.setSystemTime(LAB_DAY_MS);
  const { readStoredHistory, relaunchApp } = await renderApp({
    records: buildRecords(questions.slice(0, 1)),
  });
  await pressButton('1 lab ticket, 10 min');
  await relaunchApp();
  await pressButton('1 lab ticket, 10 min');

  expect((await readStoredHistory()).sessions.map(({ mode }) => mode)).toEqual(['guided', 'lab']);
});

test('the drill row opens its drill', async () => {
  jest.setSystemTime(SUBNET_DAY_MS);
  await renderApp({ records: buildRecords(questions.slice(0, 1)) });
  await pressButton('3 subnetting problems, 4 min');

  expect(screen.getByRole('heading', { name: 'Subnetting' })).toBeOnTheScreen();
});

test('the PBQ row opens the list of PBQ activities', async () => {
  jest.setSystemTime(PBQ_DAY_MS);
  await renderApp({ records: buildRecords(questions.slice(0, 1)) });
  await pressButton('1 PBQ activity, 5 min');

  expect(screen.getByRole('heading', { name: 'PBQ activities' })).toBeOnTheScreen();
});

test.each([
  ['a simulation is due', 'Only an exam left', '2027-01-18'],
  ['no exam is due', 'Done for today', null],
])('when every row is done and %s, the title reads "%s"', async (_, expected, examDate) => {
  const sessions = [
    ...buildRecords(questions.slice(0, 1)).sessions,
    ...buildRecords(questions.slice(1, 31), { ageDays: 0 }).sessions,
  ];
  const drillAttempts = buildDrillAttempts(20, () => TEST_NOW_MS, createSeededRandom(1)).map(
    (attempt) => ({ ...attempt, kind: 'port' as const }),
  );
  await renderApp({
    records: { sessions, drillAttempts, settings: { ...DEFAULT_SETTINGS, examDate } },
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a miss joins the plan when the app returns on the next day', async () => {
  await renderApp({
    records: buildRecords(questions.slice(0, 1), { isCorrect: false, ageDays: 0 }),
  });
  expect(screen.queryByText('1 earlier miss')).toBeNull();
  jest.setSystemTime(TEST_NOW_MS + DAY_MS);
  await setAppState('active');

  expect(screen.getByText('1 earlier miss')).toBeOnTheScreen();
});

test.each([
  [270, 'The rest is kept unseen for your last simulations.'],
  [0, 'No new questions are left, so the plan revisits earlier ones.'],
])(
  'with %d unseen questions, the plan says why it has no new ones',
  async (unseenCount, expected) => {
    await renderApp({ records: buildRecords(questions.slice(unseenCount)) });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test.each([
  ['2027-01-10', 'Your exam is tomorrow'],
  ['2027-01-09', 'Your exam is today'],
  ['2027-01-08', 'Your exam date has passed'],
])('with the exam date %s, the caption reads "%s"', async (examDate, expected) => {
  await renderApp({ records: { settings: { ...DEFAULT_SETTINGS, examDate } } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('an exam date set on first launch survives a relaunch', async () => {
  const { relaunchApp } = await renderApp({ datePicker: createFakeDatePicker('2027-02-01') });
  await pressButton(/^Set exam date/);
  await relaunchApp();

  expect(screen.getByText('23 days to your exam')).toBeOnTheScreen();
});

test('the exam date can be cleared', async () => {
  await renderApp({
    records: { settings: { ...DEFAULT_SETTINGS, examDate: '2027-02-01' } },
    datePicker: createFakeDatePicker(null),
  });
  await pressButton('Settings');
  await pressButton('Exam date: 1 Feb');

  expect(screen.getByRole('button', { name: 'Exam date: Not set' })).toBeOnTheScreen();
});

test("the platform's picker stores the local day of the selected time", async () => {
  const date = new Date('2027-02-01T23:30');
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  await renderApp({ datePicker: deviceDatePicker });
  await pressButton('Settings');
  await pressButton('Exam date: Not set');
  if (Platform.OS === 'android') {
    await act(async () => openDialog.mock.lastCall?.[0].onValueChange?.(event, date));
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date);
    await pressButton('Save');
  }

  expect(screen.getByRole('button', { name: 'Exam date: 1 Feb' })).toBeOnTheScreen();
});

test('a simulation is marked as extra until the daily time covers it', async () => {
  await renderApp({
    records: {
      ...buildRecords(questions.slice(0, 1)),
      settings: { ...DEFAULT_SETTINGS, examDate: '2027-01-18' },
    },
  });
  expect(screen.getByText('On top of your daily time')).toBeOnTheScreen();
  await pressButton('Settings');
  await pressButton('Daily time: 30 min');
  await pressRole('radio', '90 minutes');
  await pressButton('Done');
  await pressButton('Back');
  await pressButton('Simulation, 90 min');

  expect(screen.getByRole('button', { name: 'Start simulation' })).toBeOnTheScreen();
});
