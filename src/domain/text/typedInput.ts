/** Folds full-width characters and dashes to ASCII, and removes outer whitespace and zero-width marks. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();
}

export function isBlank(text: string): boolean {
  return normalizeTypedText(text) === '';
}

/** Reads digits with optional thousands separators: `65534`, `65,534`, `65.534`, `65 534`. */
export function parseWholeNumber(text: string): number | null {
  const normalized = normalizeTypedText(text);
  if (!/^(\d{1,15}|\d{1,3}([,.' ]\d{3}){1,4})$/.test(normalized)) return null;
  return Number(normalized.replace(/\D/g, ''));
}
