import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { getSquareBox, Surface } from './Surface';
import type { Tone } from './theme/colors';

const TILE_SIZES = { small: 34, large: 44 };

type Props = {
  icon: LucideIcon;
  tone: Tone;
  size?: keyof typeof TILE_SIZES;
  /** For a card of the same `tone`, on which the default background would be invisible. */
  isOnTintedCard?: boolean;
};

export function IconTile({ icon, tone, size = 'small', isOnTintedCard = false }: Props) {
  return (
    <Surface
      background={isOnTintedCard ? 'surface' : `${tone}Subtle`}
      radius={TILE_SIZES[size] * 0.3}
      box={getSquareBox(TILE_SIZES[size])}
    >
      <Icon icon={icon} color={tone} size={size === 'small' ? 18 : 22} />
    </Surface>
  );
}
