import { z } from 'zod';
import { topologySchema } from '../topology/topology';

/** The longest terminal line that a phone shows without wrapping. */
export const TERMINAL_COLUMN_COUNT = 44;

const terminalExhibitSchema = z.strictObject({
  kind: z.literal('terminal'),
  text: z
    .string()
    .refine(
      (text) => text.split('\n').every((line) => line.length <= TERMINAL_COLUMN_COUNT),
      `a line exceeds ${TERMINAL_COLUMN_COUNT} characters`,
    ),
});

const tableExhibitSchema = z
  .strictObject({
    kind: z.literal('table'),
    columns: z.array(z.string()).min(2).max(4),
    rows: z.array(z.array(z.string())).min(1),
  })
  .refine(
    ({ columns, rows }) => rows.every((row) => row.length === columns.length),
    'a row length differs from the column count',
  );

export const exhibitSchema = z.discriminatedUnion('kind', [
  terminalExhibitSchema,
  tableExhibitSchema,
  topologySchema.extend({ kind: z.literal('topology') }),
]);

export type Exhibit = z.infer<typeof exhibitSchema>;
