import { groupBy, sortBy } from '../collections/arrays';
import { createPbqItem } from '../history/items';
import { isExamSession, type ExamItem, type Session } from '../history/session';
import { generateTicket } from '../lab/generateTicket';
import { createLabItem } from '../lab/labItem';
import type { PbqTask } from '../pbq/task';
import { shuffleElements, type Random } from '../random/random';
import { PBQ_SIMULATION } from './examFormats';

/** One fault, anywhere in the network. */
const EXAM_LAB_LEVEL = 2;
const MAX_TASKS_PER_KIND = 2;

/** The PBQ tasks that any exam has shown, scored or not. */
export function listShownTaskIds(sessions: readonly Session[]): string[] {
  return sessions
    .filter(isExamSession)
    .flatMap(({ items }) => items.filter((item) => item.kind === 'pbq'))
    .flatMap(({ taskId, wasShown }) => (wasShown ? taskId : []));
}

/** Draws a new lab ticket, a configuration task and further tasks, unseen first. */
export function drawExamTasks(
  tasks: readonly PbqTask[],
  seenTaskIds: ReadonlySet<string>,
  random: Random,
): ExamItem[] {
  const candidates = sortBy(shuffleElements(tasks, random), ({ id }) =>
    Number(seenTaskIds.has(id)),
  );
  const requiredTasks = candidates.filter(({ kind }) => kind === 'config').slice(0, 1);
  const tasksByKind = groupBy(candidates, ({ kind }) => kind);
  const eligibleTasks = candidates.filter((task) =>
    tasksByKind.get(task.kind)?.slice(0, MAX_TASKS_PER_KIND).includes(task),
  );
  const drawnTasks = [...new Set([...requiredTasks, ...eligibleTasks])].slice(
    0,
    PBQ_SIMULATION.taskCount - 1,
  );
  const labItem = createLabItem(generateTicket(EXAM_LAB_LEVEL, random));
  return shuffleElements<ExamItem>([labItem, ...drawnTasks.map(createPbqItem)], random);
}
