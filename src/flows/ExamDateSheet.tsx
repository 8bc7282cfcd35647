import { useState, type ComponentType } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { formatCountdown } from '../domain/plan/countdown';
import type { CalendarProps, DateDialogRequest } from '../services/datePicker';
import { useServices } from '../state/hooks';
import { ButtonRow } from '../ui/ButtonRow';
import { Overlay } from '../ui/Overlay';
import { SheetPanel } from '../ui/SheetPanel';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = DateDialogRequest & { Calendar: ComponentType<CalendarProps>; onClose: () => void };

/** The calendar also reports a change of month, so nothing is stored before Save. */
export function ExamDateSheet({
  Calendar,
  value,
  minimumDate,
  clearButton,
  onChange,
  onClose,
}: Props) {
  const { theme, rt } = useUnistyles();
  const { getNowMs } = useServices();
  const [selectedDate, setSelectedDate] = useState(value);
  const saveButton = { label: 'Save', onPress: () => onChange(selectedDate) };
  const footer = (
    <ButtonRow
      buttons={clearButton ? [{ ...clearButton, variant: 'secondary' }, saveButton] : [saveButton]}
    />
  );
  return (
    <Overlay label="Exam date" onClose={onClose}>
      <SheetPanel title="Exam date" footer={footer} onClose={onClose}>
        <Stack align="center">
          <Calendar
            value={selectedDate}
            minimumDate={minimumDate}
            accentColor={theme.colors.primary}
            isDarkTheme={rt.themeName === 'dark'}
            onChange={setSelectedDate}
          />
          <Text variant="label" color="textSecondary">
            {formatCountdown(selectedDate, getNowMs())}
          </Text>
        </Stack>
      </SheetPanel>
    </Overlay>
  );
}
