import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Ticket } from '../../domain/lab/ticket';
import type { Device } from '../../domain/network/network';
import { Columns } from '../../ui/Columns';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useLayout } from '../../ui/useLayout';
import { TopologyDiagram } from '../topology/TopologyDiagram';
import { DeviceCard, NoDeviceCard } from './DeviceCard';
import type { DeviceLocation } from './deviceLocation';
import { SiteDocumentation } from './SiteDocumentation';
import { TicketCard } from './TicketCard';

export type OverviewSlots = {
  header: ReactNode;
  /** Content above the ticket. */
  intro?: ReactNode;
  /** The footer's content. */
  actions: ReactNode;
};

type Props = OverviewSlots & {
  ticket: Ticket;
  editedDevices: readonly Device[];
  selectedDeviceId: string | undefined;
  onNavigate: (location: DeviceLocation) => void;
  onOpenTicket: () => void;
};

export function LabOverview({
  header,
  intro,
  actions,
  ticket,
  editedDevices,
  selectedDeviceId,
  onNavigate,
  onOpenTicket,
}: Props) {
  const { isTablet, isLandscapePhone } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });

  // The key makes each selection cause a layout, which scrolls the topology and the card into view.
  const deviceCard = selectedDeviceId ? (
    <Stack key={selectedDeviceId} onLayout={isTablet ? undefined : scrollToEnd}>
      <DeviceCard
        ticket={ticket}
        deviceId={selectedDeviceId}
        isEdited={editedDevices.some(({ id }) => id === selectedDeviceId)}
        onOpen={(tab) => onNavigate({ deviceId: selectedDeviceId, tab })}
      />
    </Stack>
  ) : (
    <NoDeviceCard />
  );
  const workspace = (
    <>
      <TicketCard ticket={ticket} onOpenDocumentation={isTablet ? undefined : onOpenTicket} />
      <TopologyDiagram
        topology={ticket.topology}
        selectedNodeId={selectedDeviceId}
        onSelectNode={(deviceId) => onNavigate({ deviceId, tab: null })}
      />
      {!isLandscapePhone && deviceCard}
    </>
  );

  return (
    <Screen
      isWide={isTablet}
      scrollRef={scrollRef}
      header={header}
      hasTallFooter
      footer={
        <>
          {isLandscapePhone && deviceCard}
          {actions}
        </>
      }
    >
      {intro}
      {isTablet ? (
        <Columns first={workspace} second={<SiteDocumentation ticket={ticket} />} />
      ) : (
        workspace
      )}
    </Screen>
  );
}
