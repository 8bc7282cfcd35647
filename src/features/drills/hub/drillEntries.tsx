import Flame from 'lucide-react-native/icons/flame';
import { DRILL_APPEARANCES } from '../../../components/drillAppearance';
import { formatAnswerTime } from '../../../domain/drills/drillStats';
import type { EndlessDrillKind } from '../../../domain/history/drillAttempt';
import { useAppNavigation } from '../../../routes';
import { selectDrillStats } from '../../../state/drillSelectors';
import { useFocusedHistory } from '../../../state/hooks';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useLayout } from '../../../ui/useLayout';

type Props = { kind: EndlessDrillKind };

export function DrillCard({ kind }: Props) {
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();
  const { bestStreak, medianDurationMs } = selectDrillStats(
    useFocusedHistory().drillAttempts,
    kind,
  );
  const { title, description, icon, tone } = DRILL_APPEARANCES[kind];
  const caption =
    medianDurationMs === null
      ? description
      : `${formatAnswerTime(medianDurationMs)} per ${kind === 'subnet' ? 'problem' : 'answer'}`;
  return (
    <Card
      isFlexible
      gap={8}
      paddingHorizontal={isNarrow ? 12 : 16}
      aria-label={`${title}, ${caption}, best streak ${bestStreak}`}
      onPress={() => navigation.navigate('Drill', { kind })}
    >
      <IconTile icon={icon} tone={tone} size="large" />
      <Stack gap={0} box={{ flexGrow: 1 }}>
        <Text variant={isNarrow ? 'control' : 'subheading'}>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Stack>
      <Row>
        <Badge
          icon={Flame}
          label={`Best ${bestStreak}`}
          tone={bestStreak > 0 ? 'warning' : 'neutral'}
        />
      </Row>
    </Card>
  );
}

export function DrillRow({ kind }: Props) {
  const navigation = useAppNavigation();
  const { title, description, icon, tone } = DRILL_APPEARANCES[kind];
  return (
    <ListRow
      title={title}
      subtitle={description}
      leading={<IconTile icon={icon} tone={tone} size="large" />}
      onPress={() => navigation.navigate('Drill', { kind })}
    />
  );
}
