import { z } from 'zod';
import { exhibitSchema } from './exhibit';

const CONNECTOR_IDS = ['lc', 'sc', 'st', 'mpo', 'rj45', 'rj11', 'fType', 'bnc'] as const;

export const SHEET_IDS = [
  'ports',
  'prefixes',
  'osi-layers',
  'cables-and-optics',
  'connectors',
  'wifi-standards',
  'poe',
  'dns-records',
  'troubleshooting-steps',
] as const;

const textSchema = z.string().min(1);

const noteBlockSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal(['paragraph', 'heading']), text: textSchema }),
  z.strictObject({ kind: z.literal(['list', 'steps']), items: z.array(textSchema).min(1) }),
  ...exhibitSchema.options,
]);

const sheetBlockSchema = z.discriminatedUnion('kind', [
  ...noteBlockSchema.options,
  z.strictObject({ kind: z.literal('ports'), isInObjectives: z.boolean() }),
  z.strictObject({
    kind: z.literal('connector'),
    connector: z.enum(CONNECTOR_IDS),
    name: textSchema,
    text: textSchema,
  }),
]);

export const noteSchema = z.strictObject({
  topic: textSchema,
  blocks: z.array(noteBlockSchema).min(1),
  confusion: textSchema,
});

export const sheetSchema = z.strictObject({
  id: z.enum(SHEET_IDS),
  title: textSchema,
  summary: textSchema,
  blocks: z.array(sheetBlockSchema).min(1),
});

export type Note = z.infer<typeof noteSchema>;
export type Sheet = z.infer<typeof sheetSchema>;
export type SheetId = Sheet['id'];
export type Block = z.infer<typeof sheetBlockSchema>;
export type ConnectorId = (typeof CONNECTOR_IDS)[number];
