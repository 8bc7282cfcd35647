import { createRange } from '../../src/domain/collections/arrays';
import type { DrillAttempt } from '../../src/domain/history/drillAttempt';
import { drawElement, type Random } from '../../src/domain/random/random';
import { toTimestamp } from '../../src/domain/time/timestamp';
import { createSeededUuids } from '../fakes/createSeededUuids';

const DRILL_PROFILES = [
  { kind: 'port', itemKeys: ['ssh', 'dns', 'snmp', 'rdp'], fieldCount: 1, durationMs: 3000 },
  { kind: 'subnet', itemKeys: ['192.168.10.77/26'], fieldCount: 4, durationMs: 50_000 },
  { kind: 'route', itemKeys: ['10.20.30.40'], fieldCount: 1, durationMs: 18_000 },
  { kind: 'sizing', itemKeys: ['mask:26', 'hosts:50'], fieldCount: 1, durationMs: 9000 },
  { kind: 'ipv6', itemKeys: ['type:ff02::1', 'type:::1'], fieldCount: 1, durationMs: 11_000 },
  { kind: 'acronym', itemKeys: ['STP', 'SASE', 'MTBF'], fieldCount: 1, durationMs: 6000 },
] as const;

/** `getTimeMs` maps progress through the history, from 0 to 1, to a time. */
export function buildDrillAttempts(
  attemptCount: number,
  getTimeMs: (progress: number) => number,
  random: Random,
): DrillAttempt[] {
  const createUuid = createSeededUuids(random);
  return createRange(attemptCount).map((index) => {
    const progress = index / attemptCount;
    const { kind, itemKeys, fieldCount, durationMs } = drawElement(DRILL_PROFILES, random);
    return {
      id: createUuid(),
      kind,
      itemKey: drawElement<string>(itemKeys, random),
      correctFieldCount: random() < 0.85 ? fieldCount : fieldCount - 1,
      fieldCount,
      isAssisted: false,
      durationMs: Math.round(durationMs * (1.2 - progress / 2 + random() / 3)),
      attemptedAt: toTimestamp(getTimeMs(progress)),
    };
  });
}
