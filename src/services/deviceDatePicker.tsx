import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../domain/time/calendarDate';
import type { CalendarProps, DateDialogRequest, DatePicker } from './datePicker';

function IosCalendar({ value, minimumDate, onChange, accentColor, isDarkTheme }: CalendarProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseCalendarDate(value)}
      minimumDate={parseCalendarDate(minimumDate)}
      accentColor={accentColor}
      themeVariant={isDarkTheme ? 'dark' : 'light'}
      onValueChange={(_, date) => onChange(toCalendarDate(date))}
    />
  );
}

function openAndroidDialog({ value, minimumDate, onChange, clearButton }: DateDialogRequest): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: parseCalendarDate(value),
    minimumDate: parseCalendarDate(minimumDate),
    neutralButton: clearButton && { label: clearButton.label },
    onNeutralButtonPress: clearButton?.onPress,
    onValueChange: (_, date) => onChange(toCalendarDate(date)),
  });
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', openDialog: openAndroidDialog }
    : { kind: 'inline', Calendar: IosCalendar };
