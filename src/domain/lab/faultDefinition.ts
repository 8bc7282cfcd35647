import type { NetworkEdit } from './edits';
import type { Site } from './site';
import type { Fault } from './ticket';

/** One way to inject a fault kind into a site. */
export type FaultVariant = Pick<
  Fault,
  'deviceId' | 'cause' | 'evidence' | 'fixSummary' | 'fixEdits'
> & {
  injectionEdits: NetworkEdit[];
  /** The device whose settings or switch port hold the fault. At level 1 it must be a client. */
  nearestDeviceId?: string;
};

export type FaultDefinition = {
  title: string;
  objectiveId: string;
  /** The name of a topic of `objectiveId` in the blueprint. */
  topic: string;
  minLevel: 1 | 2;
  /** Replaces the ticket title that the failed service would give. */
  ticketTitle?: string;
  /** Alternative reports. `{host}` is the user's device, `{action}` is "open www.example.com". */
  symptoms: string[];
  /** Present when the fault may be reported for letting blocked traffic through. */
  leakSymptom?: string;
  /** From general to specific, with the same placeholders. A hint that names a command follows. */
  hints: string[];
  /** The generator discards a variant that breaks no requirement. */
  listVariants: (site: Site) => FaultVariant[];
};
