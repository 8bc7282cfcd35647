import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { toCalendarDate } from '../domain/time/calendarDate';
import type { DateDialogRequest } from '../services/datePicker';
import { useActions, useServices, useStoreState } from '../state/hooks';
import { ExamDateSheet } from './ExamDateSheet';

/** The picker's initial offset from today, when there is no upcoming `examDate`. */
const DEFAULT_DAYS_LEFT = 28;

/** Edits the exam date. The caller renders `sheet`, which holds an inline picker. */
export function useExamDateFlow() {
  const { datePicker, getNowMs } = useServices();
  const { updateSettings } = useActions();
  const examDate = useStoreState(({ settings }) => settings.examDate);
  const [sheetRequest, setSheetRequest] = useState<DateDialogRequest | null>(null);
  const closeSheet = () => setSheetRequest(null);

  function saveDate(date: typeof examDate): void {
    closeSheet();
    updateSettings({ examDate: date });
  }

  function openPicker(): void {
    const today = toCalendarDate(getNowMs());
    const defaultDate = toCalendarDate(addDays(getNowMs(), DEFAULT_DAYS_LEFT));
    const request = {
      value: examDate && examDate >= today ? examDate : defaultDate,
      minimumDate: today,
      onChange: saveDate,
      clearButton: examDate ? { label: 'Clear date', onPress: () => saveDate(null) } : undefined,
    };
    if (datePicker.kind === 'dialog') datePicker.openDialog(request);
    else setSheetRequest(request);
  }

  const sheet = sheetRequest && datePicker.kind === 'inline' && (
    <ExamDateSheet {...sheetRequest} Calendar={datePicker.Calendar} onClose={closeSheet} />
  );
  return { examDate, openPicker, sheet };
}
