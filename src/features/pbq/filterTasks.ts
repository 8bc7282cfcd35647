import { pbqTasks } from '../../catalog/pbqTasks';
import type { PbqKind, PbqTask } from '../../domain/pbq/task';

/** An undefined `kindFilter` keeps every task. */
export function filterTasks(kindFilter: PbqKind | undefined): PbqTask[] {
  return pbqTasks.filter(({ kind }) => kindFilter === undefined || kind === kindFilter);
}
