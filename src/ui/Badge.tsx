import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/colors';

type Props = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon }: Props) {
  return (
    <View style={styles.badge(tone)}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: theme.radii.button,
    backgroundColor: theme.colors[`${tone}Subtle`],
  }),
}));
