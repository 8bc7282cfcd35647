import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { parseCalendarDate, toCalendarDate } from '../../domain/time/calendarDate';
import { formatShortDate } from '../../domain/time/format';
import type { DateDialogRequest } from '../../services/datePicker';
import { useActions, useServices, useStoreState } from '../../state/hooks';
import { ExamDateSheet } from './ExamDateSheet';
import { ValueRow } from './ValueRow';

export function ExamDateRow() {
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
    const request = {
      value: examDate && examDate > today ? examDate : today,
      minimumDate: today,
      onChange: saveDate,
      clearButton: examDate ? { label: 'Clear date', onPress: () => saveDate(null) } : undefined,
    };
    if (datePicker.kind === 'dialog') datePicker.openDialog(request);
    else setSheetRequest(request);
  }

  return (
    <>
      <ValueRow
        icon={CalendarIcon}
        title="Exam date"
        value={examDate ? formatShortDate(parseCalendarDate(examDate)) : 'Not set'}
        onPress={openPicker}
      />
      {sheetRequest && datePicker.kind === 'inline' && (
        <ExamDateSheet {...sheetRequest} Calendar={datePicker.Calendar} onClose={closeSheet} />
      )}
    </>
  );
}
