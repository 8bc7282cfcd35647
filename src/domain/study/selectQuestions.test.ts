import fc from 'fast-check';
import { buildQuestions } from '../../../testing/builders/questions';
import { buildGuidedSession } from '../../../testing/builders/sessions';
import { createSeededRandom } from '../random/random';
import { deriveResultLog } from '../stats/resultLog';
import { drawAcrossDomains, drawGuidedQuestions } from './selectQuestions';

test.each([1, 2, 3, 4])('a draw of %i takes unseen, missed and then other questions', (count) => {
  const [known, missed, unseen] = buildQuestions(3, 'question');
  const session = buildGuidedSession([
    { question: known, isCorrect: true },
    { question: missed, isCorrect: false },
  ]);
  const exposure = { resultLog: deriveResultLog([session]), revealTimes: new Map() };
  const drawn = drawGuidedQuestions(
    [known, missed, unseen],
    count,
    exposure,
    createSeededRandom(1),
  );
  expect(drawn).toEqual([unseen, missed, known].slice(0, count));
});

test('the first ten questions of a weighted bank cover all its domains', () => {
  const bank = [23, 20, 19, 14, 24].flatMap((count, index) =>
    buildQuestions(count, `domain-${index}`, { objectiveId: `${index}.1` }),
  );
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const firstTen = drawAcrossDomains(bank, 10, createSeededRandom(seed));
      expect(new Set(firstTen.map(({ objectiveId }) => objectiveId)).size).toBe(5);
    }),
  );
});
