import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import type { ColorName, Tone } from './theme/colors';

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
    <View style={styles.tile(isOnTintedCard ? 'surface' : `${tone}Subtle`, TILE_SIZES[size])}>
      <Icon icon={icon} color={tone} size={size === 'small' ? 18 : 22} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (background: ColorName, size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.3,
    backgroundColor: theme.colors[background],
  }),
}));
