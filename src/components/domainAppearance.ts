import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Layers from 'lucide-react-native/icons/layers';
import Network from 'lucide-react-native/icons/network';
import Router from 'lucide-react-native/icons/router';
import Shield from 'lucide-react-native/icons/shield';
import Wrench from 'lucide-react-native/icons/wrench';
import { domains } from '../catalog/blueprint';
import type { Domain } from '../domain/content/blueprint';
import { getCategoryTone, type Tone } from '../ui/theme/colors';

const ICONS_BY_NAME: Record<string, LucideIcon> = {
  activity: Activity,
  layers: Layers,
  router: Router,
  shield: Shield,
  wrench: Wrench,
};

export function getDomainAppearance(domain: Domain): { icon: LucideIcon; tone: Tone } {
  return {
    icon: ICONS_BY_NAME[domain.icon] ?? Network,
    tone: getCategoryTone(domains.indexOf(domain)),
  };
}
