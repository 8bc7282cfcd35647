import sheetsJson from '../../content/sheets.json';
import type { Sheet } from '../domain/content/note';

// The content check validates this file.
export const sheets = sheetsJson as readonly Sheet[];
