import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Device, Network } from '../../../domain/network/network';
import { Screen } from '../../../ui/Screen';
import { useLayout } from '../../../ui/useLayout';
import { AclSection } from './AclSection';
import { AdapterSection } from './AdapterSection';
import { ConfigureFooter } from './ConfigureFooter';
import { InterfaceSection } from './InterfaceSection';
import { PortSection } from './PortSection';
import { RouteSection } from './RouteSection';
import { ScrollToViewContext } from './ScrollTarget';
import { DhcpSection, DnsSection } from './serviceSections';
import type { DeviceForm } from './useDeviceForm';

/** The distance from the top of the viewport to a field that was scrolled into it. */
const SCROLL_MARGINS = { short: 16, tall: 160 };

type Props = {
  header: ReactNode;
  /** Shown beside the form on a phone in landscape, while the keypad is closed. */
  topology: ReactNode;
  network: Network;
  device: Device;
  form: DeviceForm;
};

export function ConfigurePanel({ header, topology, network, device, form }: Props) {
  const { isShort, isLandscapePhone } = useLayout();
  const scrollMargin = SCROLL_MARGINS[isShort ? 'short' : 'tall'];
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback(
    (view: View) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_, top) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, top - scrollMargin),
          animated: !isMotionReduced,
        }),
      );
    },
    [scrollMargin, isMotionReduced],
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={header}
      hasTallFooter
      footer={
        <>
          {isLandscapePhone && form.keypad.activeName === null && (
            <ScrollView>{topology}</ScrollView>
          )}
          <ConfigureFooter network={network} form={form} />
        </>
      }
    >
      <ScrollToViewContext value={scrollToView}>
        <View ref={contentRef} collapsable={false}>
          {device.kind === 'host' && <AdapterSection form={form} />}
          {device.kind === 'switch' && (
            <PortSection network={network} device={device} form={form} />
          )}
          {device.kind === 'router' && (
            <>
              <InterfaceSection network={network} deviceId={device.id} form={form} />
              <RouteSection form={form} />
            </>
          )}
          {form.values.acls.map(({ name }, aclIndex) => (
            <AclSection key={name} aclIndex={aclIndex} form={form} />
          ))}
          <DhcpSection form={form} />
          <DnsSection form={form} />
        </View>
      </ScrollToViewContext>
    </Screen>
  );
}
