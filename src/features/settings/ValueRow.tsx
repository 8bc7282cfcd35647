import type { LucideIcon } from 'lucide-react-native';
import { IconTile } from '../../ui/IconTile';
import { Chevron, ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

type Props = { icon: LucideIcon; title: string; value: string; onPress: () => void };

/** A setting whose value is changed on a sheet or in a dialog. */
export function ValueRow({ icon, title, value, onPress }: Props) {
  const { isNarrow } = useLayout();
  return (
    <ListRow
      aria-label={`${title}: ${value}`}
      leading={<IconTile icon={icon} tone="primary" />}
      title={title}
      subtitle={isNarrow ? value : undefined}
      trailing={
        <Row gap={8}>
          {!isNarrow && (
            <Text variant="label" color="textSecondary">
              {value}
            </Text>
          )}
          <Chevron />
        </Row>
      }
      onPress={onPress}
    />
  );
}
