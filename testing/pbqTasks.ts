import { pbqTasks } from '../src/catalog/pbqTasks';
import type { PbqKind, PbqTask } from '../src/domain/pbq/task';

type TaskOfKind<Kind extends PbqKind> = Extract<PbqTask, { kind: Kind }>;

export function listPbqTasks<Kind extends PbqKind>(kind: Kind): TaskOfKind<Kind>[] {
  return pbqTasks.filter((task): task is TaskOfKind<Kind> => task.kind === kind);
}

export function requirePbqTask<Kind extends PbqKind>(kind: Kind, taskId: string): TaskOfKind<Kind> {
  const task = listPbqTasks(kind).find(({ id }) => id === taskId);
  if (!task) throw new Error(`taskId "${taskId}" is not a task of kind "${kind}"`);
  return task;
}
