import { z } from 'zod';

export const MAX_PORT = 65_535;

/** A TCP or UDP port. */
export const portNumberSchema = z.int().min(1).max(MAX_PORT);

export function isPortNumber(value: number): boolean {
  return portNumberSchema.safeParse(value).success;
}

export function isPortText(text: string): boolean {
  return /^\d+$/.test(text) && isPortNumber(Number(text));
}
