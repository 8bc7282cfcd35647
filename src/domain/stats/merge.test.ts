import fc from 'fast-check';
import { buildHistory, HISTORY_SIZES } from '../../../testing/builders/history';
import { TEST_NOW_MS } from '../../../testing/builders/sessions';
import type { Session } from '../history/session';
import { deriveQuestionProgress, mergeQuestionProgress } from './questionProgress';
import { deriveResultLog, mergeResultLogs } from './resultLog';

const allSessions = [...buildHistory(HISTORY_SIZES.sample, TEST_NOW_MS).sessions];

/** Shuffled sessions also cover results that arrive out of order. */
function expectMergeToEqualOnePass<Result>(
  derive: (sessions: readonly Session[]) => Result,
  merge: (earlier: Result, later: Result) => Result,
) {
  const sessions = fc.shuffledSubarray(allSessions);
  fc.assert(
    fc.property(sessions, sessions, (earlier, later) => {
      const earlierResult = derive(earlier);
      expect(merge(earlierResult, derive(later))).toEqual(derive([...earlier, ...later]));
      expect(earlierResult).toEqual(derive(earlier));
    }),
    { numRuns: 10 },
  );
}

test('merged progress equals one pass over all sessions', () => {
  expectMergeToEqualOnePass(deriveQuestionProgress, mergeQuestionProgress);
});

test('merged result logs equal one pass over all sessions', () => {
  expectMergeToEqualOnePass(deriveResultLog, mergeResultLogs);
});
