import fc from 'fast-check';
import { buildQuestions } from '../../../testing/builders/questions';
import { buildGuidedSession } from '../../../testing/builders/sessions';
import { createSeededRandom } from '../random/random';
import { deriveResultLog } from '../stats/resultLog';
import { interleaveDomains, orderGuidedQuestions } from './selectQuestions';

test('unseen questions come first, then missed ones, then the rest', () => {
  const [known, missed, unseen] = buildQuestions(3, 'question');
  const session = buildGuidedSession([
    { question: known, isCorrect: true },
    { question: missed, isCorrect: false },
  ]);
  const exposure = { resultLog: deriveResultLog([session]), revealTimes: new Map() };
  expect(orderGuidedQuestions([known, missed, unseen], exposure, createSeededRandom(1))).toEqual([
    unseen,
    missed,
    known,
  ]);
});

test('the first ten questions of a weighted bank cover all its domains', () => {
  const bank = [23, 20, 19, 14, 24].flatMap((count, index) =>
    buildQuestions(count, `domain-${index}`, { objectiveId: `${index}.1` }),
  );
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const firstTen = interleaveDomains(bank, createSeededRandom(seed)).slice(0, 10);
      expect(new Set(firstTen.map(({ objectiveId }) => objectiveId)).size).toBe(5);
    }),
  );
});
