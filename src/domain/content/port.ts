import { z } from 'zod';

export const MAX_PORT = 65_535;

const portsSchema = z.array(z.int().min(1).max(MAX_PORT)).min(1);

export const portFactSchema = z.strictObject({
  id: z.string().regex(/^[a-z\d-]+$/),
  protocol: z.string(),
  fullName: z.string(),
  ports: portsSchema,
  /** Accepted as a typed answer, although the exam expects `ports`. */
  alternatePorts: portsSchema.optional(),
  /** Other ports for which this protocol is a defensible answer, and so never a distractor. */
  relatedPorts: portsSchema.optional(),
  /** Normal usage. It is shown and never graded. */
  transport: z.enum(['TCP', 'UDP', 'both']),
  /** True if the port table of the exam objectives lists the protocol. */
  isInObjectives: z.boolean(),
  note: z.string(),
});

export type PortFact = z.infer<typeof portFactSchema>;

export function formatPorts({ ports }: PortFact): string {
  return ports.join('/');
}

export function formatTransport({ transport }: PortFact): string {
  return transport === 'both' ? 'TCP and UDP' : transport;
}
