import { z } from 'zod';

export const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

type DecodeResult<T> = { status: 'valid'; data: T } | { status: 'corrupt' } | { status: 'newer' };

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined, which no JSON text denotes, when `text` is malformed. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decodeValue<T>(text: string, schema: z.ZodType<T>): DecodeResult<T> {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { status: 'corrupt' };
  if (envelope.data.version > FORMAT_VERSION) return { status: 'newer' };
  const record = schema.safeParse(envelope.data.data);
  return record.success ? { status: 'valid', data: record.data } : { status: 'corrupt' };
}
