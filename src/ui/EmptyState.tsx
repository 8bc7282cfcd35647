import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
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
      <Stack align="center" justify="center" box={{ position: 'absolute', inset: 0 }}>
        <HeroCard>
          <View>
            <Icon icon={icon} color="heroAccent" size={30} />
          </View>
        </HeroCard>
      </Stack>
    </View>
  );
}

/** On a phone in landscape, the illustration is beside the text, which keeps `action` in view. */
export function EmptyState({ icon, title, message, action }: Props) {
  const { isLandscapePhone } = useLayout();
  const textAlign = isLandscapePhone ? 'left' : 'center';
  return (
    <Stack
      gap={20}
      align="center"
      justify="center"
      isHorizontal={isLandscapePhone}
      box={{ flexGrow: 1, paddingVertical: 16 }}
    >
      <Illustration icon={icon} />
      <Stack
        gap={20}
        box={{ maxWidth: 320, ...(isLandscapePhone ? { flexShrink: 1 } : { width: '100%' }) }}
      >
        <Stack gap={4}>
          <Text role="heading" variant="heading" align={textAlign}>
            {title}
          </Text>
          <Text variant="label" color="textSecondary" align={textAlign}>
            {message}
          </Text>
        </Stack>
        {action && (
          <Stack box={{ alignSelf: isLandscapePhone ? 'flex-start' : 'center', minWidth: 240 }}>
            <Button {...action} />
          </Stack>
        )}
      </Stack>
    </Stack>
  );
}
