import CalendarIcon from 'lucide-react-native/icons/calendar';
import { parseCalendarDate } from '../../domain/time/calendarDate';
import { formatShortDate } from '../../domain/time/format';
import { useExamDateFlow } from '../../flows/useExamDateFlow';
import { ValueRow } from './ValueRow';

export function ExamDateRow() {
  const { examDate, openPicker, sheet } = useExamDateFlow();
  return (
    <>
      <ValueRow
        icon={CalendarIcon}
        title="Exam date"
        value={examDate ? formatShortDate(parseCalendarDate(examDate)) : 'Not set'}
        onPress={openPicker}
      />
      {sheet}
    </>
  );
}
