import type { LucideIcon } from 'lucide-react-native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Puzzle from 'lucide-react-native/icons/puzzle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { PbqKind } from '../../domain/pbq/task';
import type { Tone } from '../../ui/theme/colors';

export const PBQ_KINDS: Record<PbqKind, { label: string; icon: LucideIcon; tone: Tone }> = {
  match: { label: 'Matching', icon: Puzzle, tone: 'violet' },
  order: { label: 'Ordering', icon: ListOrdered, tone: 'teal' },
  config: { label: 'Configuration', icon: SlidersHorizontal, tone: 'blue' },
};
