import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';
import { DRILL_APPEARANCES } from '../../components/drillAppearance';
import type { EndlessDrillKind } from '../../domain/history/drillAttempt';
import { useAppNavigation } from '../../routes';
import { selectDrillStats } from '../../state/drillSelectors';
import { useStoreState } from '../../state/hooks';
import { Badge } from '../../ui/Badge';
import { BackHeader } from '../../ui/headers';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Drill } from './useDrill';

function StreakBadge({ kind }: { kind: EndlessDrillKind }) {
  const streak = useStoreState(
    ({ history }) => selectDrillStats(history.drillAttempts, kind).streak,
  );
  return (
    <View accessible role="img" aria-label={`Streak: ${streak}`}>
      <Badge icon={Flame} label={String(streak)} tone={streak > 0 ? 'warning' : 'neutral'} />
    </View>
  );
}

export function DrillHeader({
  drill: { kind, target },
  isAnswered,
}: {
  drill: Drill;
  isAnswered: boolean;
}) {
  const navigation = useAppNavigation();
  const { title } = DRILL_APPEARANCES[kind];
  const streakBadge = <StreakBadge kind={kind} />;
  if (!target) {
    return <BackHeader title={title} onBack={navigation.goBack} trailing={streakBadge} />;
  }
  const { answeredCount, targetCount } = target;
  const position = isAnswered ? answeredCount : answeredCount + 1;
  return (
    <Row gap={8}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <Stack gap={4} isFlexible>
        <Row gap={4}>
          <Text role="heading" variant="control" numberOfLines={1} isFlexible>
            {title}
          </Text>
          <Text variant="control" color="textSecondary" isTabular>
            {position}/{targetCount}
          </Text>
        </Row>
        <ProgressBar percent={(100 * position) / targetCount} />
      </Stack>
      {streakBadge}
    </Row>
  );
}
