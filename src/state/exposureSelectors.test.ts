import {
  buildFlashcardSession,
  buildGuidedSession,
  buildOpenGuidedSession,
} from '../../testing/builders/sessions';
import { questions } from '../catalog/questions';
import { EMPTY_HISTORY } from '../domain/history/history';
import { getQuestionStatus } from '../domain/stats/exposure';
import { toTimestamp } from '../domain/time/timestamp';
import { selectExposure, selectSeenCount } from './exposureSelectors';

const [question] = questions;

test.each([
  ['only displayed', 'unseen', { sessions: [buildOpenGuidedSession([question])] }],
  [
    'revealed in search',
    'seen',
    { keyReveals: [{ questionId: question.id, revealedAt: toTimestamp(0) }] },
  ],
  [
    'revealed by a flashcard',
    'seen',
    { sessions: [buildFlashcardSession([{ question, grade: 'again' }])] },
  ],
  [
    'answered correctly',
    'seen',
    { sessions: [buildGuidedSession([{ question, isCorrect: true }])] },
  ],
  [
    'answered incorrectly',
    'missed',
    { sessions: [buildGuidedSession([{ question, isCorrect: false }])] },
  ],
])(
  'a question that was %s is %s, for draws and for the seen percentage',
  (_, expected, records) => {
    const history = { ...EMPTY_HISTORY, ...records };
    expect(getQuestionStatus(selectExposure(history), question.id)).toBe(expected);
    expect(selectSeenCount(history)).toBe(expected === 'unseen' ? 0 : 1);
  },
);
