import { questions } from '../catalog/questions';
import { countWhere } from '../domain/collections/arrays';
import type { History } from '../domain/history/history';
import { isFlashcardSession } from '../domain/history/session';
import { deriveRevealTimes } from '../domain/readiness/freshAnswers';
import { isUnseen, type Exposure } from '../domain/stats/exposure';
import { deriveResultLog, mergeResultLogs } from '../domain/stats/resultLog';
import { createDependencyCache, memoizeByPrefix } from './memoize';

type Records = Pick<History, 'sessions' | 'keyReveals'>;

const selectResultLog = memoizeByPrefix(deriveResultLog, mergeResultLogs);
const getCachedRevealTimes = createDependencyCache<Exposure['revealTimes']>();

export function selectExposure({ sessions, keyReveals }: Records): Exposure {
  const cardSessions = sessions.filter(isFlashcardSession);
  return {
    resultLog: selectResultLog(sessions),
    revealTimes: getCachedRevealTimes([keyReveals, ...cardSessions], () =>
      deriveRevealTimes(cardSessions, keyReveals),
    ),
  };
}

export function selectSeenCount(records: Records): number {
  const exposure = selectExposure(records);
  return countWhere(questions, ({ id }) => !isUnseen(exposure, id));
}
