import type { ComponentType } from 'react';
import type { EndlessDrillKind } from '../../domain/history/drillAttempt';
import type { RootScreenProps } from '../../routes';
import { AcronymDrill, Ipv6Drill, RouteDrill, SizingDrill } from './choiceDrills';
import { PortDrill } from './ports/PortDrill';
import { SubnetDrill } from './subnet/SubnetDrill';

const DRILL_COMPONENTS: Record<EndlessDrillKind, ComponentType> = {
  port: PortDrill,
  subnet: SubnetDrill,
  route: RouteDrill,
  sizing: SizingDrill,
  ipv6: Ipv6Drill,
  acronym: AcronymDrill,
};

export function DrillScreen({ route }: RootScreenProps<'Drill'>) {
  const DrillComponent = DRILL_COMPONENTS[route.params.kind];
  return <DrillComponent />;
}
