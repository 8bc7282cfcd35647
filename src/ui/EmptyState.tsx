import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, type ButtonProps } from './Button';
import { HeroCard } from './HeroCard';
import { Icon } from './Icon';
import { NodeGraph } from './NodeGraph';
import { Stack } from './Stack';
import { Text } from './Text';
import { useLayout } from './useLayout';

type Props = { icon: LucideIcon; title: string; message: string; action?: ButtonProps };

function Illustration({ icon }: Pick<Props, 'icon'>) {
  return (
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
  );
}

/** On a phone in landscape, the illustration is beside the text, which keeps `action` in view. */
export function EmptyState({ icon, title, message, action }: Props) {
  const { isLandscapePhone } = useLayout();
  const textAlign = isLandscapePhone ? 'left' : 'center';
  return (
    <View style={styles.container(isLandscapePhone)}>
      <Illustration icon={icon} />
      <View style={styles.body(isLandscapePhone)}>
        <Stack gap={4}>
          <Text role="heading" variant="heading" align={textAlign}>
            {title}
          </Text>
          <Text variant="label" color="textSecondary" align={textAlign}>
            {message}
          </Text>
        </Stack>
        {action && (
          <View style={styles.action(isLandscapePhone)}>
            <Button {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: (isHorizontal: boolean) => ({
    flexGrow: 1,
    flexDirection: isHorizontal ? 'row' : 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: 16,
  }),
  mark: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  body: (isHorizontal: boolean) => ({
    ...(isHorizontal ? { flexShrink: 1 } : { width: '100%' }),
    maxWidth: 320,
    gap: 20,
  }),
  action: (isHorizontal: boolean) => ({
    alignSelf: isHorizontal ? 'flex-start' : 'center',
    minWidth: 240,
  }),
});
