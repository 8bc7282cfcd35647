import { domains } from '../../src/catalog/blueprint';
import { questions } from '../../src/catalog/questions';
import { drawExamQuestions } from '../../src/domain/exam/drawExamQuestions';
import { EXAM_FORMATS } from '../../src/domain/exam/examFormats';
import type { History } from '../../src/domain/history/history';
import { CARD_GRADES } from '../../src/domain/history/items';
import type { Session } from '../../src/domain/history/session';
import { generateTicket } from '../../src/domain/lab/generateTicket';
import { scoreLabItem } from '../../src/domain/lab/labItem';
import type { PlanTask } from '../../src/domain/plan/planTask';
import { drawElement, type Random } from '../../src/domain/random/random';
import { selectExposure } from '../../src/state/exposureSelectors';
import { buildDrillAttempts } from './drillAttempts';
import { buildOpenLab } from './labSessions';
import { buildFlashcardSession, buildGuidedSession, buildScoredExam } from './sessions';

const CORRECT_PROBABILITY = 0.7;

/** Appends the records that a candidate leaves by completing `task` from `startMs` on. */
export function completeTask(
  history: History,
  task: PlanTask,
  startMs: number,
  random: Random,
): History {
  const { kind } = task;
  const appendSession = (session: Session) => ({
    ...history,
    sessions: [...history.sessions, session],
  });
  const drawAnswers = (source: Pick<PlanTask, 'questions'>) =>
    source.questions.map((question) => ({ question, isCorrect: random() < CORRECT_PROBABILITY }));

  switch (kind) {
    case 'pbq':
    case 'port':
    case 'subnet': {
      const attempts = buildDrillAttempts(task.targetCount, () => startMs, random).map(
        (attempt) => ({ ...attempt, kind }),
      );
      return { ...history, drillAttempts: [...history.drillAttempts, ...attempts] };
    }
    case 'checkpoint':
    case 'simulation': {
      const { questionCount } = EXAM_FORMATS[kind];
      const draw = drawExamQuestions({
        mode: kind,
        domains,
        questions,
        questionCount,
        exposure: selectExposure(history),
        random,
      });
      return appendSession(buildScoredExam(drawAnswers(draw), startMs, kind));
    }
    case 'lab': {
      const lab = buildOpenLab(generateTicket(1, random), startMs);
      const items = lab.items.map(scoreLabItem);
      return appendSession({ ...lab, items, status: 'submitted', submittedAt: lab.startedAt });
    }
    case 'flashcards': {
      const cards = task.questions.map((question) => ({
        question,
        grade: drawElement(CARD_GRADES, random),
      }));
      return appendSession(buildFlashcardSession(cards, startMs));
    }
    default:
      return appendSession(buildGuidedSession(drawAnswers(task), startMs));
  }
}
