import { toggleElement } from '../collections/arrays';
import { INVALID_ADDRESS_MESSAGE, normalizeAddress } from '../ipv4/address';
import { INVALID_MASK_MESSAGE, parsePrefixLength } from '../ipv4/subnet';
import { isBlank, parseWholeNumber } from '../text/typedInput';
import type { PbqAnswer } from './answer';
import type { ConfigColumn, ConfigRow, ConfigTask } from './task';

/** Text as typed, indexed by field id. */
export type FieldValues = Record<string, string>;
export type ConfigField = { id: string; column: ConfigColumn; row: ConfigRow };

const OPTION_SEPARATOR = ', ';

/** The `multiChoice` option that excludes the others. */
const NONE_OPTION = 'None';

const ERROR_MESSAGES: Record<ConfigRow['type'], string> = {
  address: INVALID_ADDRESS_MESSAGE,
  mask: INVALID_MASK_MESSAGE,
  number: 'Enter a whole number',
  choice: 'Choose from the list',
  multiChoice: 'Choose from the list',
};

export function getFieldId(columnId: string, rowId: string): string {
  return `${columnId}:${rowId}`;
}

export function getFieldLabel({ column, row }: ConfigField): string {
  return `${column.label} ${row.label}`;
}

/** Lists every cell of the table, column by column. */
export function listCells({ columns, rows }: ConfigTask): ConfigField[] {
  return columns.flatMap((column) =>
    rows.map((row) => ({ id: getFieldId(column.id, row.id), column, row })),
  );
}

/** Lists the editable cells, column by column. */
export function listFields(task: ConfigTask): ConfigField[] {
  return listCells(task).filter(({ id }) => id in task.solution);
}

export function listEmptyFields(task: ConfigTask, values: FieldValues): ConfigField[] {
  return listFields(task).filter(({ id }) => isBlank(values[id] ?? ''));
}

/** Returns the text of every editable field, and drops stored values of any other. */
export function getFieldValues(task: ConfigTask, answer: PbqAnswer | null): FieldValues {
  const values = { ...task.initialValues, ...(answer?.kind === 'config' ? answer.values : {}) };
  return Object.fromEntries(listFields(task).map(({ id }) => [id, values[id] ?? '']));
}

export function splitOptions(text: string): string[] {
  return text === '' ? [] : text.split(OPTION_SEPARATOR);
}

/** Returns the text of a `multiChoice` field after a press on `option`. */
export function toggleFieldOption(
  options: readonly string[],
  text: string,
  option: string,
): string {
  const selectedOptions = toggleElement(splitOptions(text), option).filter(
    (other) => (other === NONE_OPTION) === (option === NONE_OPTION),
  );
  return options.filter((other) => selectedOptions.includes(other)).join(OPTION_SEPARATOR);
}

/** Maps every notation of a value to one string. Empty and malformed text give null. */
export function normalizeFieldText(row: ConfigRow, text: string): string | null {
  switch (row.type) {
    case 'address':
      return normalizeAddress(text);
    case 'mask':
      return parsePrefixLength(text)?.toString() ?? null;
    case 'number':
      return parseWholeNumber(text)?.toString() ?? null;
    case 'choice':
      return row.options.includes(text) ? text : null;
    case 'multiChoice':
      return (
        row.options
          .filter((option) => splitOptions(text).includes(option))
          .join(OPTION_SEPARATOR) || null
      );
  }
}

function findFieldError({ id, column, row }: ConfigField, values: FieldValues): string | null {
  const text = values[id] ?? '';
  if (isBlank(text)) return null;
  if (normalizeFieldText(row, text) === null) return ERROR_MESSAGES[row.type];
  const protocol = values[getFieldId(column.id, 'protocol')];
  const hasUnsupportedPort =
    row.id === 'port' && text !== 'any' && (protocol === 'ip' || protocol === 'icmp');
  return hasUnsupportedPort ? 'Only TCP and UDP have ports' : null;
}

/** Returns a message per malformed field, indexed by field id. It never reveals correctness. */
export function findFieldErrors(task: ConfigTask, values: FieldValues): Record<string, string> {
  return Object.fromEntries(
    listFields(task).flatMap((field) => {
      const message = findFieldError(field, values);
      return message === null ? [] : [[field.id, message]];
    }),
  );
}

/** Lists keypad shortcuts. Address prefixes come only from text that the candidate can see. */
export function listShortcuts(
  { scenario, topology, exhibit }: ConfigTask,
  row: ConfigRow,
): string[] {
  if (row.type === 'mask') return ['255.255.255.', '255.255.'];
  if (row.type !== 'address') return [];
  return [...new Set(JSON.stringify([scenario, topology, exhibit]).match(/(\d{1,3}\.){3}(?=\d)/g))];
}
