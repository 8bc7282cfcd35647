import fc from 'fast-check';
import { buildQuestions } from '../../../testing/builders/questions';
import { buildGuidedSession } from '../../../testing/builders/sessions';
import { countWhere } from '../collections/arrays';
import { isHardQuestion } from '../content/question';
import { createSeededRandom } from '../random/random';
import { deriveResultLog } from '../stats/resultLog';
import { drawExamQuestions } from './drawExamQuestions';

const DOMAINS = [
  { id: '1', weightPercent: 50 },
  { id: '2', weightPercent: 50 },
];
const FIRST_DOMAIN = buildQuestions(40, 'first', { objectiveId: '1.1' });
const SECOND_DOMAIN = buildQuestions(40, 'second', { objectiveId: '2.1' });
const HARD_QUESTIONS = buildQuestions(2, 'hard', { objectiveId: '2.1', difficulty: 3 });
const BANK = [...FIRST_DOMAIN, ...SECOND_DOMAIN, ...HARD_QUESTIONS];

function drawTwenty({ questions = BANK, sessions = [], seed = 1, mode = 'checkpoint' }) {
  return drawExamQuestions({
    mode,
    domains: DOMAINS,
    questions,
    questionCount: 20,
    exposure: { resultLog: deriveResultLog(sessions), revealTimes: new Map() },
    random: createSeededRandom(seed),
  });
}

function assertForEveryDraw(assertDraw) {
  fc.assert(fc.property(fc.nat(), (seed) => assertDraw(drawTwenty({ seed }).questions)));
}

const isInFirstDomain = ({ objectiveId }) => objectiveId === '1.1';

test('no question repeats', () => {
  assertForEveryDraw((drawn) => expect(new Set(drawn).size).toBe(20));
});

test('each domain gets its allocation', () => {
  assertForEveryDraw((drawn) => expect(countWhere(drawn, isInFirstDomain)).toBe(10));
});

test('at least 10% of the draw is hard or multiple-response', () => {
  assertForEveryDraw((drawn) => expect(countWhere(drawn, isHardQuestion)).toBe(2));
});

test('domains are interleaved', () => {
  assertForEveryDraw((drawn) => expect(countWhere(drawn.slice(0, 10), isInFirstDomain)).toBe(5));
});

test.each([
  [0, 5],
  [3, 2],
  [5, 0],
])(
  'a checkpoint takes 5 misses, the %d unseen questions beyond the reserve and %d others',
  (surplusCount, expectedSeenCount) => {
    const reserveCount = 3 * 45;
    const unseen = buildQuestions(reserveCount + surplusCount, 'unseen', { objectiveId: '1.1' });
    const answers = FIRST_DOMAIN.map((question, index) => ({ question, isCorrect: index >= 5 }));
    const draw = drawTwenty({
      questions: [...BANK, ...unseen],
      sessions: [buildGuidedSession(answers)],
    });
    const drawnCounts = [FIRST_DOMAIN.slice(0, 5), unseen, FIRST_DOMAIN.slice(5)].map((group) =>
      countWhere(draw.questions, (question) => group.includes(question)),
    );
    expect(drawnCounts).toEqual([5, surplusCount, expectedSeenCount]);
  },
);

test("other domains fill a domain's shortfall, which is reported", () => {
  const draw = drawTwenty({ questions: [...FIRST_DOMAIN.slice(0, 7), ...SECOND_DOMAIN] });
  expect([draw.questions.length, draw.shortfallCount]).toEqual([20, 3]);
});

test('a simulation takes every unseen question before a missed one', () => {
  const misses = FIRST_DOMAIN.slice(10).map((question) => ({ question, isCorrect: false }));
  const { questions } = drawTwenty({ mode: 'simulation', sessions: [buildGuidedSession(misses)] });
  expect(new Set(questions.filter(isInFirstDomain))).toEqual(new Set(FIRST_DOMAIN.slice(0, 10)));
});
