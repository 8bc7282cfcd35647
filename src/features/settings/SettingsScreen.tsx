import Pause from 'lucide-react-native/icons/pause';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { Settings } from '../../domain/settings/settings';
import { useAppNavigation } from '../../routes';
import { useActions, useStoreState } from '../../state/hooks';
import { Card } from '../../ui/Card';
import { BackHeader } from '../../ui/headers';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { Screen } from '../../ui/Screen';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { Stack } from '../../ui/Stack';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { DailyTimeRow } from './DailyTimeRow';
import { DeleteHistoryRow } from './DeleteHistoryRow';
import { RestoreBackupRow } from './RestoreBackupRow';
import { SaveBackupRow } from './SaveBackupRow';
import { ExamDateRow } from './ExamDateRow';

const TEXT_SCALE_SEGMENTS: Segment<Settings['textScale']>[] = [
  { value: 0.9, label: 'Small' },
  { value: 1, label: 'Default' },
  { value: 1.15, label: 'Large' },
  { value: 1.3, label: 'Largest' },
];

const APPEARANCE_SEGMENTS: Segment<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const settings = useStoreState((state) => state.settings);
  const { updateSettings } = useActions();
  return (
    <Screen header={<BackHeader title="Settings" onBack={navigation.goBack} />}>
      <ListCard>
        <ExamDateRow />
        <DailyTimeRow />
        <Switch
          leading={<IconTile icon={Pause} tone="primary" />}
          label="Auto-pause exams"
          caption="When you leave the app"
          value={settings.isAutoPauseEnabled}
          onChange={(isAutoPauseEnabled) => updateSettings({ isAutoPauseEnabled })}
        />
        <Switch
          leading={<IconTile icon={Vibrate} tone="primary" />}
          label="Haptics"
          value={settings.isHapticsEnabled}
          onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
        />
      </ListCard>
      <Card gap={16}>
        <Stack gap={8}>
          <Text variant="label" weight="semibold">
            Text size
          </Text>
          <SegmentedControl
            label="Text size"
            segments={TEXT_SCALE_SEGMENTS}
            value={settings.textScale}
            onChange={(textScale) => updateSettings({ textScale })}
          />
        </Stack>
        <Stack gap={8}>
          <Text variant="label" weight="semibold">
            Appearance
          </Text>
          <SegmentedControl
            label="Appearance"
            segments={APPEARANCE_SEGMENTS}
            value={settings.appearance}
            onChange={(appearance) => updateSettings({ appearance })}
          />
        </Stack>
      </Card>
      <ListCard>
        <SaveBackupRow />
        <RestoreBackupRow />
        <DeleteHistoryRow />
      </ListCard>
      <Text variant="caption" color="textSecondary">
        An independent study companion, not affiliated with or endorsed by CompTIA. CompTIA and
        Network+ are trademarks of their owner. It contains no live exam questions.
      </Text>
      <Text variant="caption" color="textSecondary">
        The practice content is original, written and checked by AI models. Your history stays on
        this device, and no data is collected.
      </Text>
    </Screen>
  );
}
