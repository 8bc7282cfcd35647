import { countWhere, sumBy } from '../../collections/arrays';
import type { DeviceFormValues } from './deviceForm';

type Entry = Record<string, unknown>;

const FIXED_LIST_NAMES = ['adapters', 'ports', 'interfaces', 'scopes', 'records'] as const;

/** Form values are plain JSON with a constant key order. */
function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function includesEntry<T>(entries: readonly T[], entry: T): boolean {
  return entries.some((other) => isEqual(other, entry));
}

function countFieldChanges(applied: readonly Entry[], draft: readonly Entry[]): number {
  return draft.flatMap((entry, index) =>
    Object.keys(entry).filter((name) => !isEqual(entry[name], applied[index]?.[name])),
  ).length;
}

/** Each added, removed or replaced entry is one change, and so is a new order alone. */
function countEntryChanges(applied: readonly Entry[], draft: readonly Entry[]): number {
  if (isEqual(applied, draft)) return 0;
  const addedCount = countWhere(draft, (entry) => !includesEntry(applied, entry));
  const removedCount = countWhere(applied, (entry) => !includesEntry(draft, entry));
  return Math.max(addedCount, removedCount, 1);
}

export function countChanges(applied: DeviceFormValues, draft: DeviceFormValues): number {
  const listRules = ({ acls }: DeviceFormValues) => acls.flatMap(({ rules }) => rules);
  return (
    sumBy(FIXED_LIST_NAMES, (name) => countFieldChanges(applied[name], draft[name])) +
    countEntryChanges(applied.routes, draft.routes) +
    countEntryChanges(listRules(applied), listRules(draft))
  );
}
