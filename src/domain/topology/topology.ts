import { z } from 'zod';

const MAX_COLUMN = 3;

const nodeSchema = z.strictObject({
  /** Also the displayed name. */
  id: z.string().min(1).max(8),
  kind: z.enum([
    'router',
    'switch',
    'firewall',
    'accessPoint',
    'server',
    'desktop',
    'laptop',
    'phone',
    'printer',
    'camera',
    'cloud',
    'loadBalancer',
    'site',
  ]),
  column: z.number().min(0).max(MAX_COLUMN).multipleOf(0.5),
  row: z.int().min(0).max(4),
  caption: z.string().max(18).optional(),
});

const linkSchema = z.strictObject({
  from: z.string(),
  to: z.string(),
  label: z.string().max(15).optional(),
  fromLabel: z.string().max(6).optional(),
  toLabel: z.string().max(6).optional(),
  style: z.enum(['dashed', 'down']).optional(),
});

const zoneSchema = z.strictObject({ label: z.string(), nodeIds: z.array(z.string()).min(1) });

/** A network drawing on a grid that fits a 320 pt screen. */
export const topologySchema = z.strictObject({
  nodes: z.array(nodeSchema).min(2),
  links: z.array(linkSchema),
  zones: z.array(zoneSchema).optional(),
});

export type Topology = z.infer<typeof topologySchema>;
export type TopologyNode = z.infer<typeof nodeSchema>;
export type TopologyLink = z.infer<typeof linkSchema>;
