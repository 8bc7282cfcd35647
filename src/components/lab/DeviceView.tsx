import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Ticket } from '../../domain/lab/ticket';
import type { Device } from '../../domain/network/network';
import { getPlatform } from '../../domain/terminal/command';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { useLayout } from '../../ui/useLayout';
import { TopologyDiagram } from '../topology/TopologyDiagram';
import { ConfigurePanel } from './configure/ConfigurePanel';
import { UnappliedChangesDialog } from './configure/UnappliedChangesDialog';
import { useDeviceForm } from './configure/useDeviceForm';
import { DeviceHeader } from './DeviceHeader';
import type { DeviceLocation, DeviceTab } from './deviceLocation';
import { SiteDocumentation } from './SiteDocumentation';
import { TerminalPanel } from './terminal/TerminalPanel';
import type { DeviceTerminal } from './terminal/useTerminals';
import { TicketCard } from './TicketCard';

export type DeviceViewHandle = {
  hasUnappliedChanges: boolean;
  /** Returns to the topology, after a confirmation if the form has unapplied changes. */
  requestClose: () => void;
};

type Props = {
  ticket: Ticket;
  tab: DeviceTab;
  terminal: DeviceTerminal;
  headerAccessory: ReactNode;
  onApply: (device: Device) => void;
  /** Must be a stable reference, because the handle depends on it. */
  onNavigate: (location: DeviceLocation) => void;
  onOpenTicket: () => void;
  ref?: Ref<DeviceViewHandle>;
};

export function DeviceView({
  ticket,
  tab,
  terminal,
  headerAccessory,
  onApply,
  onNavigate,
  onOpenTicket,
  ref,
}: Props) {
  const { isTablet } = useLayout();
  const { device } = terminal;
  const form = useDeviceForm(device, onApply);
  const [pendingLocation, setPendingLocation] = useState<DeviceLocation | null>(null);
  const hasUnappliedChanges = form.changeCount > 0;
  const requestNavigation = hasUnappliedChanges ? setPendingLocation : onNavigate;
  useImperativeHandle(
    ref,
    () => ({
      hasUnappliedChanges,
      requestClose: () => requestNavigation({ deviceId: device.id, tab: null }),
    }),
    [hasUnappliedChanges, requestNavigation, device.id],
  );

  function applyAndNavigate(location: DeviceLocation) {
    setPendingLocation(null);
    if (form.applyChanges()) onNavigate(location);
  }

  function discardAndNavigate(location: DeviceLocation) {
    setPendingLocation(null);
    form.undoChanges();
    onNavigate(location);
  }

  const hasTerminal = getPlatform(device) !== null;
  const header = (
    <DeviceHeader
      deviceId={device.id}
      tab={tab}
      hasTerminal={hasTerminal}
      accessory={headerAccessory}
      onNavigate={requestNavigation}
      onOpenTicket={onOpenTicket}
    />
  );
  const topology = (
    <TopologyDiagram
      topology={ticket.topology}
      selectedNodeId={device.id}
      selectableNodeIds={ticket.devices.filter(({ isManaged }) => isManaged).map(({ id }) => id)}
      onSelectNode={(deviceId) => deviceId !== device.id && requestNavigation({ deviceId, tab })}
    />
  );

  return (
    <Row gap={0} align="stretch" isFlexible>
      {isTablet && (
        <View style={styles.sitePane}>
          <Screen header={<TabHeader title={ticket.siteName} />}>
            <TicketCard ticket={ticket} />
            {topology}
            <SiteDocumentation ticket={ticket} />
          </Screen>
        </View>
      )}
      {tab === 'terminal' && hasTerminal ? (
        <TerminalPanel header={header} topology={topology} terminal={terminal} />
      ) : (
        <ConfigurePanel
          header={header}
          topology={topology}
          network={ticket.network}
          device={device}
          form={form}
        />
      )}
      {pendingLocation && (
        <UnappliedChangesDialog
          deviceId={device.id}
          changeCount={form.changeCount}
          onApply={() => applyAndNavigate(pendingLocation)}
          onDiscard={() => discardAndNavigate(pendingLocation)}
          onClose={() => setPendingLocation(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  sitePane: { flex: 1, borderRightWidth: 1, borderColor: theme.colors.border },
}));
