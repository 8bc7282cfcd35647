import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Building from 'lucide-react-native/icons/building';
import Cctv from 'lucide-react-native/icons/cctv';
import Cloud from 'lucide-react-native/icons/cloud';
import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';
import Move from 'lucide-react-native/icons/move';
import Phone from 'lucide-react-native/icons/phone';
import Printer from 'lucide-react-native/icons/printer';
import Server from 'lucide-react-native/icons/server';
import Split from 'lucide-react-native/icons/split';
import Wifi from 'lucide-react-native/icons/wifi';
import type { TopologyNode } from '../../domain/topology/topology';

export const DEVICE_ICONS: Record<TopologyNode['kind'], LucideIcon> = {
  router: Move,
  switch: ArrowRightLeft,
  firewall: BrickWall,
  accessPoint: Wifi,
  server: Server,
  desktop: Monitor,
  laptop: Laptop,
  phone: Phone,
  printer: Printer,
  camera: Cctv,
  cloud: Cloud,
  loadBalancer: Split,
  site: Building,
};
