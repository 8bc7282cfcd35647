import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { Surface } from './Surface';
import { Text } from './Text';
import type { Tone } from './theme/colors';

const BADGE_BOX = { gap: 5, maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5 } as const;

type Props = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = 'neutral', icon }: Props) {
  return (
    <Surface
      isHorizontal
      align="center"
      background={`${tone}Subtle`}
      radius="button"
      box={BADGE_BOX}
    >
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </Surface>
  );
}
