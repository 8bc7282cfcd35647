import configTasks from '../../content/pbq/config.json';
import matchTasks from '../../content/pbq/match.json';
import orderTasks from '../../content/pbq/order.json';
import { sortBy } from '../domain/collections/arrays';
import type { PbqKind, PbqTask } from '../domain/pbq/task';

const taskFiles: unknown[][] = [matchTasks, orderTasks, configTasks];

// The content check validates these files, which is too slow to repeat at startup on Hermes.
export const pbqTasks: readonly PbqTask[] = sortBy(
  taskFiles.flat() as PbqTask[],
  ({ objectiveId }) => objectiveId,
);

/** Returns undefined for a stored id whose task has been removed. */
export function findPbqTask(taskId: string): PbqTask | undefined {
  return pbqTasks.find(({ id }) => id === taskId);
}

/** An undefined `kindFilter` keeps every task. */
export function filterPbqTasks(kindFilter: PbqKind | undefined): PbqTask[] {
  return pbqTasks.filter(({ kind }) => kindFilter === undefined || kind === kindFilter);
}
