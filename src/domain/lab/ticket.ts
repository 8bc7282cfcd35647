import { z } from 'zod';
import { networkSchema } from '../network/network';
import { topologySchema } from '../topology/topology';
import { networkEditSchema } from './edits';
import { requirementSchema } from './requirement';

/** 1: one fault near the user. 2: one fault anywhere. 3: two faults at once. */
export const labLevelSchema = z.literal([1, 2, 3]);

export const faultKindSchema = z.enum([
  'wrongAddress',
  'wrongMask',
  'wrongGateway',
  'wrongDnsServer',
  'duplicateAddress',
  'wrongAccessVlan',
  'missingTrunkVlan',
  'shutdownPort',
  'speedMismatch',
  'duplexMismatch',
  'exhaustedScope',
  'missingRelay',
  'missingReturnRoute',
  'wrongDefaultRoute',
  'aclOrder',
  'wrongDnsRecord',
  'poeBudgetExceeded',
]);

const evidenceSchema = z.strictObject({
  deviceId: z.string(),
  command: z.string(),
  /** The revealing line is the first that contains every phrase. The last phrase is highlighted. */
  phrases: z.array(z.string()).min(1),
});

const faultSchema = z.strictObject({
  kind: faultKindSchema,
  /** The misconfigured device. */
  deviceId: z.string(),
  /** The index in `requirements` of the failure that the user reported. */
  requirementIndex: z.int().min(0),
  /** From general to specific. */
  hints: z.array(z.string()),
  cause: z.string(),
  evidence: z.array(evidenceSchema).min(1),
  fixSummary: z.string(),
  fixEdits: z.array(networkEditSchema).min(1),
});

const documentationSectionSchema = z.strictObject({
  title: z.string(),
  /** `value` is short and monospaced; `note` is a caption under `label`. */
  rows: z.array(
    z.strictObject({ label: z.string(), value: z.string(), note: z.string().optional() }),
  ),
});

/** A generated ticket, stored as data instead of as its seed. Prose may contain backtick marks. */
export const ticketSchema = z.strictObject({
  level: labLevelSchema,
  siteName: z.string(),
  title: z.string(),
  /** One report for each fault, in a user's words. */
  symptoms: z.array(z.string()),
  documentation: z.array(documentationSectionSchema),
  topology: topologySchema,
  /** The provider's router is not managed: it offers neither a terminal nor forms. */
  devices: z.array(z.strictObject({ id: z.string(), role: z.string(), isManaged: z.boolean() })),
  /** The network as the candidate finds it, with the faults. */
  network: networkSchema,
  requirements: z.array(requirementSchema),
  faults: z.array(faultSchema).min(1),
});

export type Ticket = z.infer<typeof ticketSchema>;
export type LabLevel = z.infer<typeof labLevelSchema>;
export type FaultKind = z.infer<typeof faultKindSchema>;
export type Fault = z.infer<typeof faultSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type DocumentationSection = z.infer<typeof documentationSectionSchema>;
