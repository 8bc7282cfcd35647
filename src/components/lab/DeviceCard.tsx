import Pointer from 'lucide-react-native/icons/pointer';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { Ticket } from '../../domain/lab/ticket';
import { getDevice } from '../../domain/network/devices';
import { getPlatform, type Platform } from '../../domain/terminal/command';
import { Badge } from '../../ui/Badge';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import type { DeviceTab } from './deviceLocation';

const TAB_BUTTONS = [
  { tab: 'terminal', label: 'Terminal', icon: SquareTerminal },
  { tab: 'configure', label: 'Configure', icon: SlidersHorizontal },
] as const;

const OS_NAMES: Partial<Record<Platform, string>> = { windows: 'Windows', linux: 'Linux' };

type Props = {
  ticket: Ticket;
  deviceId: string;
  isEdited: boolean;
  onOpen: (tab: DeviceTab) => void;
};

export function DeviceCard({ ticket, deviceId, isEdited, onOpen }: Props) {
  const hasIcons = useLayout().totalTextScale <= 1;
  const profile = ticket.devices.find(({ id }) => id === deviceId);
  const platform = getPlatform(getDevice(ticket.network, deviceId));
  const tabButtons = TAB_BUTTONS.filter(({ tab }) => platform !== null || tab !== 'terminal');
  useAnnouncement(`${deviceId} selected`);
  return (
    <Card gap={8} paddingVertical={12}>
      <Row gap={4} justify="space-between" isWrapping>
        <Row gap={8}>
          <Text variant="subheading">{deviceId}</Text>
          {isEdited && <Badge label="Edited" tone="primary" />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {[profile?.role, platform && OS_NAMES[platform]].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {profile?.isManaged ? (
        <ButtonRow
          buttons={tabButtons.map(({ tab, label, icon }) => ({
            label,
            icon: hasIcons ? icon : undefined,
            variant: 'secondary',
            isSmall: true,
            onPress: () => onOpen(tab),
          }))}
        />
      ) : (
        <Text variant="label" color="textSecondary">
          The provider manages this router. You can ping it, but not sign in to it.
        </Text>
      )}
    </Card>
  );
}

export function NoDeviceCard() {
  return (
    <Card>
      <Row>
        <IconTile icon={Pointer} tone="primary" />
        <Text variant="label" color="textSecondary" isFlexible>
          Tap a device to run commands on it or change its settings.
        </Text>
      </Row>
    </Card>
  );
}
