import type { AppDriver } from './AppDriver';

const SYMBOL_LABELS: Partial<Record<string, string>> = { '.': 'Dot', '/': 'Slash', '–': 'Dash' };

/** The labels of the keypad keys that turn `currentText` into `text`, with the caret at the end. */
function listKeyLabels(text: string, currentText: string): string[] {
  if (!text.startsWith(currentText))
    return ['Delete', ...listKeyLabels(text, currentText.slice(0, -1))];
  return [...text.slice(currentText.length)].map((key) => SYMBOL_LABELS[key] ?? key);
}

export async function tapKeys(app: AppDriver, text: string, currentText = '') {
  for (const label of listKeyLabels(text, currentText)) await app.tapRole('button', label);
}
