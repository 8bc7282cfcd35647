import { parseAddress } from '../../ipv4/address';
import { parsePrefixLength, type Cidr } from '../../ipv4/subnet';
import { stripMarkup } from '../../text/format';
import { normalizeTypedText, parseWholeNumber } from '../../text/typedInput';
import { getFieldId, listCells, type FieldValues } from '../fields';
import type { ConfigRow, ConfigTask } from '../task';

export type ConfigReader = ReturnType<typeof createConfigReader>;

/** Typed access to the entered and the read-only cells. Empty and malformed cells read as null. */
export function createConfigReader(task: ConfigTask, values: FieldValues) {
  const rowsByFieldId = new Map(listCells(task).map(({ id, row }) => [id, row]));
  const getText = (fieldId: string) =>
    normalizeTypedText(task.fixedValues?.[fieldId] ?? values[fieldId] ?? '');
  const getAddress = (fieldId: string) => parseAddress(getText(fieldId));
  const getNumber = (fieldId: string) => parseWholeNumber(getText(fieldId));

  function getRow(fieldId: string): ConfigRow {
    const row = rowsByFieldId.get(fieldId);
    if (!row) throw new Error(`fieldId "${fieldId}" is not a cell of task "${task.id}"`);
    return row;
  }

  /** Reads rows `network` and `mask`. */
  function getCidr(columnId: string): Cidr | null {
    const address = getAddress(getFieldId(columnId, 'network'));
    const prefixLength = parsePrefixLength(getText(getFieldId(columnId, 'mask')));
    return address === null || prefixLength === null ? null : { address, prefixLength };
  }

  /** Returns a `RichText` line for each field that is not empty. */
  function describeFields(...fieldIds: string[]): string[] {
    return fieldIds
      .filter((fieldId) => getText(fieldId) !== '')
      .map((fieldId) => `${getRow(fieldId).label} \`${stripMarkup(getText(fieldId))}\``);
  }

  function describeColumn(columnId: string, rowIds: readonly string[]): string[] {
    return describeFields(...rowIds.map((rowId) => getFieldId(columnId, rowId)));
  }

  return {
    task,
    values,
    getRow,
    getText,
    getAddress,
    getNumber,
    getCidr,
    describeFields,
    describeColumn,
  };
}
