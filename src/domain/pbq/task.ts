import { z } from 'zod';
import { exhibitSchema } from '../content/exhibit';
import { networkSchema } from '../network/network';
import { topologySchema } from '../topology/topology';
import { checkSchema } from './checks/check';

const MIN_PART_COUNT = 4;

/** Excludes dots and brackets, which react-hook-form would read as a path. */
const id = z.string().regex(/^[\w-]+$/);
const text = z.string().min(1);

const commonShape = {
  id,
  objectiveId: text,
  title: text.max(32),
  scenario: text,
  exhibit: exhibitSchema.optional(),
  /** The point of the whole task. Each part also has its own. */
  explanation: text,
};

const matchTaskSchema = z.strictObject({
  ...commonShape,
  kind: z.literal('match'),
  /** A choice fills at most one slot. */
  choices: z.array(z.strictObject({ id, text: text.max(24) })),
  slots: z.array(z.strictObject({ id, text, choiceId: id, explanation: text })).min(MIN_PART_COUNT),
});

const orderTaskSchema = z.strictObject({
  ...commonShape,
  kind: z.literal('order'),
  /** In the correct order. */
  steps: z.array(z.strictObject({ id, text, explanation: text })).min(MIN_PART_COUNT),
});

const rowSchema = z.discriminatedUnion('type', [
  z.strictObject({ id, label: text, type: z.enum(['address', 'mask', 'number']) }),
  z.strictObject({
    id,
    label: text,
    type: z.enum(['choice', 'multiChoice']),
    options: z.array(text).min(2),
  }),
]);

/** Indexed by field id, `<columnId>:<rowId>`. */
const fieldValuesSchema = z.record(z.string(), text);

export const configCategorySchema = z.enum([
  'addressing',
  'vlsm',
  'switchPorts',
  'routes',
  'wireless',
  'acl',
  'dhcp',
]);

const configTaskSchema = z.strictObject({
  ...commonShape,
  kind: z.literal('config'),
  category: configCategorySchema,
  topology: topologySchema,
  /** What `routesDeliver` checks simulate, before the answer's routes are added. */
  network: networkSchema.optional(),
  columns: z.array(z.strictObject({ id, label: text, nodeId: text })).min(1),
  rows: z.array(rowSchema).min(1),
  /** One correct answer. Its keys are the editable fields. */
  solution: fieldValuesSchema,
  /** Read-only cells. */
  fixedValues: fieldValuesSchema.optional(),
  /** What editable fields start with, in a task that repairs a configuration. */
  initialValues: fieldValuesSchema.optional(),
  /** A part is correct when all of its checks pass. */
  parts: z
    .array(
      z.strictObject({ id, label: text, checks: z.array(checkSchema).min(1), explanation: text }),
    )
    .min(MIN_PART_COUNT),
});

export const pbqTaskSchema = z.discriminatedUnion('kind', [
  matchTaskSchema,
  orderTaskSchema,
  configTaskSchema,
]);

export type PbqTask = z.infer<typeof pbqTaskSchema>;
export type PbqKind = PbqTask['kind'];
export type MatchTask = z.infer<typeof matchTaskSchema>;
export type MatchChoice = MatchTask['choices'][number];
export type OrderTask = z.infer<typeof orderTaskSchema>;
export type OrderStep = OrderTask['steps'][number];
export type ConfigTask = z.infer<typeof configTaskSchema>;
export type ConfigColumn = ConfigTask['columns'][number];
export type ConfigRow = z.infer<typeof rowSchema>;
