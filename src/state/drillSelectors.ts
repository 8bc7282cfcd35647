import { groupBy } from '../domain/collections/arrays';
import { deriveDrillStats, type DrillStats } from '../domain/drills/drillStats';
import type { DrillAttempt, EndlessDrillKind } from '../domain/history/drillAttempt';
import { memoizeByReference } from './memoize';

type Attempts = readonly DrillAttempt[];

const NO_ATTEMPTS: Attempts = [];

const groupAttemptsByKind = memoizeByReference((attempts: Attempts) =>
  groupBy(attempts, ({ kind }) => kind),
);
const getMemoizedStats = memoizeByReference(deriveDrillStats);

export function selectDrillAttempts(attempts: Attempts, kind: EndlessDrillKind): Attempts {
  return groupAttemptsByKind(attempts).get(kind) ?? NO_ATTEMPTS;
}

export function selectDrillStats(attempts: Attempts, kind: EndlessDrillKind): DrillStats {
  return getMemoizedStats(selectDrillAttempts(attempts, kind));
}
