import { createActor } from 'xstate';
import { domains } from '../catalog/blueprint';
import { findPbqTask, pbqTasks } from '../catalog/pbqTasks';
import { findQuestion, questions } from '../catalog/questions';
import { drawExamQuestions } from '../domain/exam/drawExamQuestions';
import { drawExamTasks } from '../domain/exam/drawExamTasks';
import { EXAM_FORMATS, PBQ_SIMULATION } from '../domain/exam/examFormats';
import { createExamMachine, type ExamActor } from '../domain/exam/examMachine';
import { createExamSession, reopenExam } from '../domain/exam/examSession';
import { createQuestionItem } from '../domain/history/items';
import {
  isExamSession,
  isUnfinished,
  type ExamMode,
  type ExamSession,
} from '../domain/history/session';
import { selectExposure } from './exposureSelectors';
import { setNotice } from './notices';
import { selectSeenTaskIds } from './pbqSelectors';
import { selectOpenStudySession, selectUnfinishedExam } from './selectors';
import type { StoreContext } from './storeContext';

export function createExamActions(context: StoreContext) {
  const { store, services, saveSession } = context;
  const examMachine = createExamMachine(services.getNowMs, { findQuestion, findPbqTask });

  /** Starts an actor that saves its session whenever the session changes. */
  function startActor(session: ExamSession): ExamActor {
    const actor = createActor(examMachine, { input: session });
    let savedSession: ExamSession | null = null;
    actor.subscribe((snapshot) => {
      if (snapshot.context.session === savedSession) return;
      savedSession = snapshot.context.session;
      saveSession(savedSession);
      if (savedSession.status !== 'paused') setNotice(store, 'noQuestions', false);
    });
    return actor.start();
  }

  function stopExamActor(): void {
    store.getState().examActor?.stop();
    store.setState({ examActor: null });
    setNotice(store, 'noQuestions', false);
  }

  function replaceExamActor(session: ExamSession): void {
    stopExamActor();
    store.setState({ examActor: startActor(session) });
  }

  function discardExam(session: ExamSession): void {
    const { examActor } = store.getState();
    const isCurrent = examActor?.getSnapshot().context.session.id === session.id;
    (isCurrent ? examActor : startActor(session)).send({ type: 'DISCARD' });
  }

  /** An open study session could show the keys of its questions while the exam is paused. */
  function getExamCandidates() {
    const studyItems = selectOpenStudySession(store.getState().history.sessions)?.items ?? [];
    const studyQuestionIds = new Set(studyItems.map((item) => item.questionId));
    return questions.filter(({ id }) => !studyQuestionIds.has(id));
  }

  return {
    stopExamActor,
    discardExam,

    pauseExam(): void {
      store.getState().examActor?.send({ type: 'PAUSE' });
    },

    resumeExam(): void {
      store.getState().examActor?.send({ type: 'RESUME' });
    },

    /** Does nothing while another exam is unfinished. */
    startExam(mode: ExamMode): void {
      const { history, settings } = store.getState();
      if (selectUnfinishedExam(history.sessions)) return;
      const includesPbqs = mode === 'simulation' && settings.includesPbqs;
      const taskItems = includesPbqs
        ? drawExamTasks(pbqTasks, selectSeenTaskIds(history), services.random)
        : [];
      const draw = drawExamQuestions({
        mode,
        domains,
        questions: getExamCandidates(),
        questionCount: (includesPbqs ? PBQ_SIMULATION : EXAM_FORMATS[mode]).questionCount,
        exposure: selectExposure(history),
        random: services.random,
      });
      const items = [...taskItems, ...draw.questions.map(createQuestionItem)];
      const { shortfallCount } = draw;
      const init = context.createSessionInit();
      replaceExamActor(createExamSession({ mode, items, shortfallCount }, init));
    },

    /** Rebuilds the actor from the newest unfinished exam, and abandons any older one. */
    restoreExamActor(): void {
      const { history, settings } = store.getState();
      const unfinishedExams = history.sessions.filter(isExamSession).filter(isUnfinished);
      const newestExam = unfinishedExams.pop();
      unfinishedExams.forEach(discardExam);
      if (newestExam) replaceExamActor(reopenExam(newestExam, settings.isAutoPauseEnabled));
      else stopExamActor();
    },
  };
}
