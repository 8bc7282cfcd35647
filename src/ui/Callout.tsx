import type { LucideIcon } from 'lucide-react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { RichText } from './RichText';
import { Row } from './Stack';
import { Text } from './Text';
import type { Tone } from './theme/colors';

type Props = { icon: LucideIcon; tone: Tone; title: string; message: string };

export function Callout({ icon, tone, title, message }: Props) {
  return (
    <Card tone={tone} gap={4}>
      <Row gap={8}>
        <Icon icon={icon} color={tone} size={18} />
        <Text variant="label" weight="semibold" color={tone}>
          {title}
        </Text>
      </Row>
      <RichText text={message} variant="label" />
    </Card>
  );
}
