import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/time/calendarDate';

type DateRequest = {
  /** Must not be before `minimumDate`. */
  value: CalendarDate;
  minimumDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

export type CalendarProps = DateRequest & { accentColor: string; isDarkTheme: boolean };
export type DateDialogRequest = DateRequest & {
  clearButton?: { label: string; onPress: () => void };
};

/** iOS has a calendar view that the app presents, and Android a dialog that the system presents. */
export type DatePicker =
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> }
  | { kind: 'dialog'; openDialog: (request: DateDialogRequest) => void };
