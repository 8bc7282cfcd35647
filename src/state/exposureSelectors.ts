import { questions } from '../catalog/questions';
import type { Question } from '../domain/content/question';
import type { History } from '../domain/history/history';
import type { FlashcardSession } from '../domain/history/session';
import {
  deriveRevealTimes,
  isUnseen,
  mergeRevealTimes,
  type Exposure,
} from '../domain/stats/exposure';
import { deriveResultLog, mergeResultLogs } from '../domain/stats/resultLog';
import { createDependencyCache, memoizeByPrefix, memoizeByReference } from './memoize';
import { selectCardSessions } from './selectors';

type Records = Pick<History, 'sessions' | 'keyReveals'>;

const selectResultLog = memoizeByPrefix(deriveResultLog, mergeResultLogs);
const selectCardRevealTimes = memoizeByPrefix(
  (sessions: readonly FlashcardSession[]) =>
    deriveRevealTimes(sessions.flatMap(({ items }) => items)),
  mergeRevealTimes,
);
const selectKeyRevealTimes = memoizeByReference(deriveRevealTimes);
const getCachedExposure = createDependencyCache<Exposure>();

export function selectExposure({ sessions, keyReveals }: Records): Exposure {
  return getCachedExposure([sessions, keyReveals], () => ({
    resultLog: selectResultLog(sessions),
    revealTimes: mergeRevealTimes(
      selectCardRevealTimes(selectCardSessions(sessions)),
      selectKeyRevealTimes(keyReveals),
    ),
  }));
}

export const listUnseenQuestions = memoizeByReference((exposure: Exposure): Question[] =>
  questions.filter(({ id }) => isUnseen(exposure, id)),
);

export function selectSeenCount(records: Records): number {
  return questions.length - listUnseenQuestions(selectExposure(records)).length;
}
