import { calendarDateSchema } from '../src/domain/time/calendarDate';
import type { CalendarProps, DatePicker } from '../src/services/datePicker';

function DateInput({ value, minimumDate, onChange, accentColor, isDarkTheme }: CalendarProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      min={minimumDate}
      onChange={({ target }) => {
        if (calendarDateSchema.safeParse(target.value).success) onChange(target.value);
      }}
      style={{
        alignSelf: 'stretch',
        padding: 14,
        border: `2px solid ${accentColor}`,
        borderRadius: 12,
        background: 'none',
        font: '17px system-ui',
        colorScheme: isDarkTheme ? 'dark' : 'light',
      }}
    />
  );
}

/** Unlike the device's picker, it accepts a typed date in the past, to preview that state. */
export const browserDatePicker: DatePicker = { kind: 'inline', Calendar: DateInput };
