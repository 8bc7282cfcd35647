import { deriveDrillLog, deriveDrillLogs, mergeDrillLogs } from '../domain/drills/drillLog';
import { getDrillStats, type DrillStats } from '../domain/drills/drillStats';
import type { DrillKind, DrillResult, EndlessDrillKind } from '../domain/history/drillAttempt';
import { memoizeByPrefix, memoizeByReference } from './memoize';

type Attempts = readonly DrillResult[];

const EMPTY_LOG = deriveDrillLog([]);

export const selectDrillLogs = memoizeByPrefix(deriveDrillLogs, mergeDrillLogs);
const getMemoizedStats = memoizeByReference(getDrillStats);

export function selectDrillAttempts(attempts: Attempts, kind: DrillKind): Attempts {
  return (selectDrillLogs(attempts).get(kind) ?? EMPTY_LOG).attempts;
}

export function selectDrillStats(attempts: Attempts, kind: EndlessDrillKind): DrillStats {
  return getMemoizedStats(selectDrillLogs(attempts).get(kind) ?? EMPTY_LOG);
}
