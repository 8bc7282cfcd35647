import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, type ButtonProps } from './Button';
import { HeroCard } from './HeroCard';
import { Icon } from './Icon';
import { NodeGraph } from './NodeGraph';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = { icon: LucideIcon; title: string; message: string; action?: ButtonProps };

export function EmptyState({ icon, title, message, action }: Props) {
  return (
    <View style={styles.container}>
      <View>
        <NodeGraph color="primary" opacity={0.35} />
        <View style={styles.mark}>
          <HeroCard>
            <View>
              <Icon icon={icon} color="heroAccent" size={30} />
            </View>
          </HeroCard>
        </View>
      </View>
      <Stack gap={4}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="label" color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: 12,
    paddingVertical: 24,
  },
  mark: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
