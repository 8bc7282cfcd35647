import type { CalendarDate } from '../../src/domain/time/calendarDate';
import type { DatePicker } from '../../src/services/datePicker';

/** Each dialog takes the next of `selections`: a date, or null to clear. After the last, it is dismissed. */
export function createFakeDatePicker(...selections: (CalendarDate | null)[]): DatePicker {
  return {
    kind: 'dialog',
    openDialog({ onChange, clearButton }) {
      const selection = selections.shift();
      if (selection === null) clearButton?.onPress();
      else if (selection !== undefined) onChange(selection);
    },
  };
}
