import type { Question } from '../domain/content/question';
import { drawCards } from '../domain/flashcards/schedule';
import { createFlashcardItem, createQuestionItem, type CardGrade } from '../domain/history/items';
import {
  createSessionFields,
  EMPTY_SCOPE,
  isFlashcardSession,
  isGuidedSession,
  isStudySession,
  type Scope,
  type Session,
  type StudySession,
} from '../domain/history/session';
import { filterByDifficulty, filterByScope } from '../domain/study/scope';
import { drawGuidedQuestions } from '../domain/study/selectQuestions';
import {
  answerQuestion,
  gradeCard,
  advancePastItem,
  revealCard,
  type GuidedAnswer,
} from '../domain/study/studySession';
import { selectExposure } from './exposureSelectors';
import { setNotice } from './notices';
import {
  selectAvailableQuestions,
  selectCardStates,
  selectProgress,
  selectUnfinishedSessions,
} from './selectors';
import type { StoreContext } from './storeContext';

export type StudyRequest = { questionCount: number } & (
  | { mode: 'guided' | 'flashcards'; scope: Scope; isHardOnly: boolean }
  | { mode: StudySession['mode']; questions: readonly Question[] }
);

type ItemTarget = { sessionId: string; itemIndex: number };

export function createStudyActions(context: StoreContext) {
  const { store, saveSession } = context;
  const { getNowMs, random } = context.services;

  function drawQuestions(request: StudyRequest): Question[] {
    const { questionCount } = request;
    const { sessions, keyReveals } = store.getState().history;
    if ('questions' in request) {
      return selectAvailableQuestions(sessions, request.questions).slice(0, questionCount);
    }
    const available = selectAvailableQuestions(sessions);
    const candidates = filterByScope(
      filterByDifficulty(available, request.isHardOnly),
      request.scope,
    );
    if (request.mode === 'guided') {
      const exposure = selectExposure({ sessions, keyReveals });
      return drawGuidedQuestions(candidates, questionCount, exposure, random);
    }
    const progress = selectProgress(sessions);
    const cardStates = selectCardStates(sessions);
    return drawCards(candidates, questionCount, {
      cardStates,
      progress,
      nowMs: getNowMs(),
      random,
    });
  }

  function createSession(request: StudyRequest, questions: Question[]): StudySession {
    const { mode } = request;
    const init = context.createSessionInit();
    const scope = 'questions' in request ? EMPTY_SCOPE : request.scope;
    return mode === 'flashcards'
      ? { ...createSessionFields(questions.map(createFlashcardItem), init), mode, scope }
      : { ...createSessionFields(questions.map(createQuestionItem), init), mode, scope };
  }

  function updateSession<T extends Session>(
    sessionId: string,
    hasExpectedMode: (session: Session) => session is T,
    update: (session: T, nowMs: number) => Session,
  ): void {
    const session = context.findSession(sessionId);
    if (session && hasExpectedMode(session)) saveSession(update(session, getNowMs()));
  }

  return {
    /** Ends any open study session, keeping its answers. Returns null if no question matches. */
    startStudySession(request: StudyRequest): StudySession | null {
      const questions = drawQuestions(request);
      setNotice(store, 'noQuestions', questions.length === 0);
      if (questions.length === 0) return null;
      const { sessions } = store.getState().history;
      for (const openSession of selectUnfinishedSessions(sessions).filter(isStudySession)) {
        saveSession({ ...openSession, status: 'abandoned' });
      }
      const session = createSession(request, questions);
      saveSession(session);
      return session;
    },

    answerQuestion({ sessionId, itemIndex }: ItemTarget, question: Question, answer: GuidedAnswer) {
      updateSession(sessionId, isGuidedSession, (session, nowMs) =>
        answerQuestion(session, question, { ...answer, itemIndex, nowMs }),
      );
    },

    advancePastItem({ sessionId, itemIndex }: ItemTarget) {
      updateSession(sessionId, isStudySession, (session, nowMs) =>
        advancePastItem(session, { itemIndex, nowMs }),
      );
    },

    revealCard({ sessionId, itemIndex }: ItemTarget) {
      updateSession(sessionId, isFlashcardSession, (session, nowMs) =>
        revealCard(session, { itemIndex, nowMs }),
      );
    },

    gradeCard({ sessionId, itemIndex }: ItemTarget, grade: CardGrade, durationMs: number) {
      updateSession(sessionId, isFlashcardSession, (session, nowMs) =>
        gradeCard(session, { itemIndex, nowMs, grade, durationMs }),
      );
    },
  };
}
