import { z } from 'zod';
import { portNumberSchema } from '../network/portNumber';

const portsSchema = z.array(portNumberSchema).min(1);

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
