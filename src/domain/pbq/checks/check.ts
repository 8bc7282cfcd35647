import { z } from 'zod';

const fieldId = z.string();
const columnId = z.string();

/** Inclusive first and last addresses. */
const reservedRanges = z.array(z.tuple([z.ipv4(), z.ipv4()]));

/** Stands for one packet per combination of source, destination and port. */
const flowSchema = z.strictObject({
  protocol: z.enum(['icmp', 'tcp', 'udp']),
  sources: z.array(z.ipv4()).min(1),
  destinations: z.array(z.ipv4()).min(1),
  ports: z.array(z.int()).min(1).optional(),
});

export const checkSchema = z.discriminatedUnion('name', [
  /** The field equals the reference solution or one of `alternatives`, in any notation. */
  z.strictObject({
    name: z.literal('equals'),
    fieldId,
    alternatives: z.array(z.string()).optional(),
  }),
  /** Both bounds are inclusive. */
  z.strictObject({ name: z.literal('inRange'), fieldId, min: z.int(), max: z.int() }),
  /** The field is one of `channels` and differs from each neighbor's. */
  z.strictObject({
    name: z.literal('clearChannel'),
    fieldId,
    channels: z.array(z.string()).min(1),
    neighborFieldIds: z.array(fieldId),
  }),
  /** The field is a usable, unreserved address that no other `freeHost` field holds. */
  z.strictObject({ name: z.literal('freeHost'), fieldId, subnet: z.cidrv4(), reservedRanges }),
  /** Rows `network` and `mask` give a large enough subnet of `block` that overlaps no other column's. */
  z.strictObject({
    name: z.literal('subnetFits'),
    columnId,
    block: z.cidrv4(),
    hostCount: z.int(),
  }),
  /** Row `gateway` is the first usable address of the subnet in rows `network` and `mask`. */
  z.strictObject({ name: z.literal('firstHost'), columnId }),
  /** Rows `first` and `last` bound at least `minSize` usable, unreserved addresses. */
  z.strictObject({
    name: z.literal('addressPool'),
    columnId,
    subnet: z.cidrv4(),
    minSize: z.int(),
    reservedRanges,
  }),
  /**
   * Each column is a static route on its node, in rows `network`, `mask`, `nextHop` and optionally
   * `distance`. Packets from router `sourceId` must reach every subnet in `destinations`.
   */
  z.strictObject({
    name: z.literal('routesDeliver'),
    sourceId: z.string(),
    destinations: z.array(z.cidrv4()).min(1),
    /** A router that the path must include. */
    viaId: z.string().optional(),
    /** A port key, such as `R1:Gi0/0`, whose link is down during the check. */
    failedPort: z.string().optional(),
  }),
  /**
   * Each column is a rule of one ACL, in rows `action`, `protocol`, `source`, `destination` and
   * `port`. `permitted` is never empty, so the implicit deny alone earns nothing.
   */
  z.strictObject({
    name: z.literal('aclFilters'),
    permitted: z.array(flowSchema).min(1),
    denied: z.array(flowSchema),
  }),
]);

export type Check = z.infer<typeof checkSchema>;
export type NamedCheck<Name extends Check['name']> = Extract<Check, { name: Name }>;
export type Flow = z.infer<typeof flowSchema>;

export type CheckResult = {
  isPassed: boolean;
  /** The entered values that decided the result, as `RichText` lines. */
  answerLines: string[];
  /** Present where comparing with the reference solution would not show the mistake. */
  failureReason?: string;
};

/** A check passes when there is no `failureReason`. */
export function createCheckResult(
  answerLines: string[],
  failureReason: string | undefined,
): CheckResult {
  return { isPassed: failureReason === undefined, answerLines, failureReason };
}
