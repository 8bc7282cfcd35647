import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { BackHeader } from '../../ui/headers';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { Row, Stack } from '../../ui/Stack';
import { useLayout } from '../../ui/useLayout';
import type { DeviceLocation, DeviceTab } from './deviceLocation';

const TABS: Segment<DeviceTab>[] = [
  { value: 'terminal', label: 'Terminal' },
  { value: 'configure', label: 'Configure' },
];

/** Not a `minWidth`: Yoga would expand the tabs over the title once their labels exceed it. */
const INLINE_TABS_WIDTH = 230;

type Props = {
  deviceId: string;
  tab: DeviceTab;
  hasTerminal: boolean;
  accessory: ReactNode;
  onNavigate: (location: DeviceLocation) => void;
  onOpenTicket: () => void;
};

export function DeviceHeader({
  deviceId,
  tab,
  hasTerminal,
  accessory,
  onNavigate,
  onOpenTicket,
}: Props) {
  const { isLandscapePhone, isTablet } = useLayout();
  const hasInlineTabs = isLandscapePhone && hasTerminal && !accessory;
  const tabs = hasTerminal && (
    <SegmentedControl
      label="Device view"
      segments={TABS}
      value={tab}
      onChange={(nextTab) => nextTab !== tab && onNavigate({ deviceId, tab: nextTab })}
    />
  );
  return (
    <>
      <BackHeader
        title={deviceId}
        onBack={() => onNavigate({ deviceId, tab: null })}
        trailing={
          <Row gap={8}>
            {hasInlineTabs && <Stack box={{ width: INLINE_TABS_WIDTH }}>{tabs}</Stack>}
            {accessory}
            {!isTablet && (
              <IconButton
                icon={TicketIcon}
                label="Ticket and documentation"
                onPress={onOpenTicket}
              />
            )}
          </Row>
        }
      />
      {!hasInlineTabs && tabs}
    </>
  );
}
