import { sumBy } from '../collections/arrays';
import type { Question } from '../content/question';
import { EXAM_FORMATS } from '../exam/examFormats';

/** The time allowed for one question, card, problem, PBQ, ticket or exam. */
const UNIT_SECONDS = {
  misses: 60,
  newQuestions: 60,
  repeats: 60,
  flashcards: 25,
  port: 9,
  subnet: 80,
  pbq: 300,
  lab: 600,
  checkpoint: 60 * EXAM_FORMATS.checkpoint.minuteCount,
  simulation: 60 * EXAM_FORMATS.simulation.minuteCount,
};

export type TaskKind = keyof typeof UNIT_SECONDS;

export type PlanTask = {
  kind: TaskKind;
  targetCount: number;
  /** Empty for a drill, PBQ, lab or exam, which draws its own content. */
  questions: readonly Question[];
};

export function createTask(kind: TaskKind, targetCount = 1): PlanTask {
  return { kind, targetCount, questions: [] };
}

/** Takes as many leading `candidates` as fit in `minuteCount`. */
export function createQuestionTask(
  kind: TaskKind,
  candidates: readonly Question[],
  minuteCount: number,
): PlanTask {
  const maxCount = Math.floor((60 * Math.floor(minuteCount)) / UNIT_SECONDS[kind]);
  const questions = candidates.slice(0, maxCount);
  return { kind, targetCount: questions.length, questions };
}

export function estimateMinutes(kind: TaskKind, unitCount: number): number {
  return Math.ceil((unitCount * UNIT_SECONDS[kind]) / 60);
}

export function sumMinutes(tasks: readonly PlanTask[]): number {
  return sumBy(tasks, ({ kind, targetCount }) => estimateMinutes(kind, targetCount));
}
