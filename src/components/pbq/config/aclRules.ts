import { getElement } from '../../../domain/collections/arrays';
import { getFieldId, type FieldValues } from '../../../domain/pbq/fields';
import type { ConfigColumn, ConfigTask } from '../../../domain/pbq/task';

/** Formats the rule in `column` with `?` for each empty cell. Returns null if all are empty. */
export function formatRule(
  task: ConfigTask,
  values: FieldValues,
  column: ConfigColumn,
): string | null {
  const cellTexts = { ...values, ...task.fixedValues };
  const texts = ['action', 'protocol', 'source', 'destination', 'port'].map(
    (rowId) => cellTexts[getFieldId(column.id, rowId)],
  );
  if (!texts.some(Boolean)) return null;
  const [action, protocol, source, destination, port] = texts.map((text) => text || '?');
  return `${action} ${protocol} ${source} → ${destination}, port\u00A0${port}`;
}

/** Formats `Rule 1`, `Rules 1–2` or `Rules 3–4 (empty)`. */
export function formatRulePageLabel(
  task: ConfigTask,
  values: FieldValues,
  page: readonly ConfigColumn[],
): string {
  const firstNumber = task.columns.indexOf(getElement(page, 0)) + 1;
  if (page.length === 1) return `Rule ${firstNumber}`;
  const isEmpty = page.every((column) => formatRule(task, values, column) === null);
  return `Rules ${firstNumber}–${firstNumber + page.length - 1}${isEmpty ? ' (empty)' : ''}`;
}
