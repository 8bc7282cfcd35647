export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Groups thousands with commas, as the exam does, whatever the device locale. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Partial credit shows one decimal; a whole number shows none. */
export function formatPoints(points: number): string {
  return String(Number(points.toFixed(1)));
}

/** Joins as prose: `a`, `a and b`, `a, b and c`. */
export function formatList(entries: readonly string[]): string {
  if (entries.length < 2) return entries.join('');
  return `${entries.slice(0, -1).join(', ')} and ${entries.at(-1)}`;
}

/** Removes the backtick and `**` marks that `RichText` renders. */
export function stripMarkup(text: string): string {
  return text.replace(/`|\*\*/g, '');
}
