import { useState, type ReactNode, type Ref } from 'react';
import { updateEditedDevices } from '../../domain/lab/labItem';
import type { Ticket } from '../../domain/lab/ticket';
import type { Device } from '../../domain/network/network';
import type { DeviceLocation } from './deviceLocation';
import { DeviceView, type DeviceViewHandle } from './DeviceView';
import { LabOverview, type OverviewSlots } from './LabOverview';
import { useTerminals } from './terminal/useTerminals';
import { TicketSheet } from './TicketSheet';

type Props = OverviewSlots & {
  ticket: Ticket;
  /** The devices whose settings differ from the ticket's. */
  value: readonly Device[];
  onChange: (editedDevices: Device[]) => void;
  /** Shown in a device's header, which replaces `header`: an exam's timer, for example. */
  deviceHeaderAccessory?: ReactNode;
  /** Holds a handle only while a device is open. The owner routes the system's back action to it. */
  deviceViewRef?: Ref<DeviceViewHandle>;
};

/** The whole screen of a ticket in progress. Give it a new `key` for another ticket. */
export function LabView({
  ticket,
  value,
  onChange,
  deviceHeaderAccessory,
  deviceViewRef,
  ...slots
}: Props) {
  const [location, setLocation] = useState<DeviceLocation | null>(null);
  const [isTicketOpen, setIsTicketOpen] = useState(false);
  const getTerminal = useTerminals(ticket, value);
  const openTicket = () => setIsTicketOpen(true);

  return (
    <>
      {location?.tab ? (
        <DeviceView
          key={location.deviceId}
          ref={deviceViewRef}
          ticket={ticket}
          tab={location.tab}
          terminal={getTerminal(location.deviceId)}
          headerAccessory={deviceHeaderAccessory}
          onApply={(device) => onChange(updateEditedDevices(ticket, value, device))}
          onNavigate={setLocation}
          onOpenTicket={openTicket}
        />
      ) : (
        <LabOverview
          {...slots}
          ticket={ticket}
          editedDevices={value}
          selectedDeviceId={location?.deviceId}
          onNavigate={setLocation}
          onOpenTicket={openTicket}
        />
      )}
      {isTicketOpen && <TicketSheet ticket={ticket} onClose={() => setIsTicketOpen(false)} />}
    </>
  );
}
