import { DRILL_IDENTITIES } from '../../components/drillIdentity';
import type { EndlessDrillKind } from '../../domain/history/drillAttempt';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function DrillCard({ kind }: { kind: EndlessDrillKind }) {
  const { title, icon, tone } = DRILL_IDENTITIES[kind];
  return (
    <Card isFlexible>
      <IconTile icon={icon} tone={tone} size="large" />
      <Text variant="subheading">{title}</Text>
    </Card>
  );
}

export function DrillRow({ kind }: { kind: EndlessDrillKind }) {
  const { title, description, icon, tone } = DRILL_IDENTITIES[kind];
  return (
    <ListRow
      title={title}
      subtitle={description}
      leading={<IconTile icon={icon} tone={tone} size="large" />}
    />
  );
}
