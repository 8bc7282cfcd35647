import sheetsJson from '../../content/sheets.json';
import type { Sheet, SheetId } from '../domain/content/note';

// The content check validates this file.
export const sheets = sheetsJson as readonly Sheet[];

export function getSheet(sheetId: SheetId): Sheet {
  const sheet = sheets.find(({ id }) => id === sheetId);
  if (!sheet) throw new RangeError(`sheetId "${sheetId}" is not in sheets.json`);
  return sheet;
}
