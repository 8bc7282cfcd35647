import type { LucideIcon } from 'lucide-react-native';
import Binary from 'lucide-react-native/icons/binary';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Hash from 'lucide-react-native/icons/hash';
import Route from 'lucide-react-native/icons/route';
import Ruler from 'lucide-react-native/icons/ruler';
import WholeWord from 'lucide-react-native/icons/whole-word';
import type { EndlessDrillKind } from '../domain/history/drillAttempt';
import type { Tone } from '../ui/theme/colors';

type DrillAppearance = { title: string; description: string; icon: LucideIcon; tone: Tone };

export const DRILL_APPEARANCES: Record<EndlessDrillKind, DrillAppearance> = {
  port: { title: 'Ports', description: 'Both directions', icon: EthernetPort, tone: 'blue' },
  subnet: { title: 'Subnetting', description: 'Unlimited problems', icon: Binary, tone: 'teal' },
  route: {
    title: 'Route selection',
    description: 'Which route wins?',
    icon: Route,
    tone: 'orange',
  },
  sizing: {
    title: 'Subnet sizing',
    description: 'Masks, prefixes and hosts',
    icon: Ruler,
    tone: 'teal',
  },
  ipv6: { title: 'IPv6', description: 'Classify and shorten', icon: Hash, tone: 'pink' },
  acronym: { title: 'Acronyms', description: 'Both directions', icon: WholeWord, tone: 'blue' },
};
