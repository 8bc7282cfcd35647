import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { DAILY_MINUTE_COUNTS } from '../../domain/settings/settings';
import { useActions, useStoreState } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Overlay } from '../../ui/Overlay';
import { SelectionMark } from '../../ui/SelectionMark';
import { SheetPanel } from '../../ui/SheetPanel';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from './ValueRow';

const TITLE = 'Daily time';

export function DailyTimeRow() {
  const { updateSettings } = useActions();
  const dailyMinuteCount = useStoreState(({ settings }) => settings.dailyMinuteCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <ValueRow
        icon={Clock}
        title={TITLE}
        value={`${dailyMinuteCount} min`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Overlay label={TITLE} onClose={closeSheet}>
          <SheetPanel
            title={TITLE}
            footer={<Button label="Done" onPress={closeSheet} />}
            onClose={closeSheet}
          >
            <Text variant="label" color="textSecondary">
              The plan on Home fits this time. A longer exam is offered on top of it.
            </Text>
            <Stack gap={0} role="radiogroup" aria-label={TITLE}>
              {DAILY_MINUTE_COUNTS.map((minuteCount) => (
                <ListRow
                  key={minuteCount}
                  role="radio"
                  aria-checked={minuteCount === dailyMinuteCount}
                  isSelection
                  leading={
                    <SelectionMark shape="radio" isChecked={minuteCount === dailyMinuteCount} />
                  }
                  title={`${minuteCount} minutes`}
                  trailing={null}
                  onPress={() => updateSettings({ dailyMinuteCount: minuteCount })}
                />
              ))}
            </Stack>
          </SheetPanel>
        </Overlay>
      )}
    </>
  );
}
