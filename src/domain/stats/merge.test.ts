import fc from 'fast-check';
import { buildHistory, HISTORY_SIZES } from '../../../testing/builders/history';
import { TEST_NOW_MS } from '../../../testing/builders/sessions';
import { expectMergeToEqualOnePass } from '../../../testing/expectMergeToEqualOnePass';
import { deriveQuestionProgress, mergeQuestionProgress } from './questionProgress';
import { deriveResultLog, mergeResultLogs } from './resultLog';

const allSessions = [...buildHistory(HISTORY_SIZES.sample, TEST_NOW_MS).sessions];

/** Shuffled sessions also cover results that arrive out of order. */
const sessionLists = fc.shuffledSubarray(allSessions);

test('merged progress equals one pass over all sessions', () => {
  expectMergeToEqualOnePass(sessionLists, deriveQuestionProgress, mergeQuestionProgress, 10);
});

test('merged result logs equal one pass over all sessions', () => {
  expectMergeToEqualOnePass(sessionLists, deriveResultLog, mergeResultLogs, 10);
});
