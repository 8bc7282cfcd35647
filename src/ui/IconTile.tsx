import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import type { Tone } from './theme/colors';

const TILE_SIZES = { small: 34, large: 44 };

type Props = { icon: LucideIcon; tone: Tone; size?: keyof typeof TILE_SIZES };

export function IconTile({ icon, tone, size = 'small' }: Props) {
  return (
    <View style={styles.tile(tone, TILE_SIZES[size])}>
      <Icon icon={icon} color={tone} size={size === 'small' ? 18 : 22} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (tone: Tone, size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.3,
    backgroundColor: theme.colors[`${tone}Subtle`],
  }),
}));
