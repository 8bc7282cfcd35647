import { sumBy } from '../collections/arrays';

/** Advances of Inter SemiBold in ems, rounded up by class. The first match applies. */
const GLYPH_WIDTHS: readonly [RegExp, number][] = [
  [/[ iljI]/, 0.28],
  [/[.,:;'|!]/, 0.32],
  [/[ftr/()1]/, 0.42],
  [/[mMW%@]/, 0.97],
  [/[A-Zw]/, 0.74],
  [/\d/, 0.65],
];
const DEFAULT_GLYPH_WIDTH = 0.61;

/** The advance of every JetBrains Mono glyph, in ems. */
export const MONOSPACE_ADVANCE = 0.6;

/** Estimates the width of one line of text, for layouts that are computed before rendering. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const getGlyphWidth = (glyph: string) =>
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? DEFAULT_GLYPH_WIDTH;
  return Math.ceil(fontSize * sumBy([...text], getGlyphWidth));
}

export function getMonospaceWidth(text: string, fontSize: number): number {
  return text.length * MONOSPACE_ADVANCE * fontSize;
}
