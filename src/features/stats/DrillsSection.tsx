import { DRILL_APPEARANCES } from '../../components/drillAppearance';
import { formatAnswerTime, type DrillStats, type SpeedTrend } from '../../domain/drills/drillStats';
import { ENDLESS_DRILL_KINDS, type EndlessDrillKind } from '../../domain/history/drillAttempt';
import type { History } from '../../domain/history/history';
import { getAccuracyPercent } from '../../domain/stats/tally';
import { formatCount } from '../../domain/text/format';
import { useAppNavigation } from '../../routes';
import { selectDrillStats } from '../../state/drillSelectors';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { SectionHeader } from '../../ui/SectionHeader';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { PbqStatsRow } from './PbqStatsRow';
import { PercentRow } from './PercentRow';

const TREND_LABELS: Record<SpeedTrend, string> = {
  faster: 'getting faster',
  steady: 'steady pace',
  slower: 'slowing down',
};

type EntryProps = { kind: EndlessDrillKind; stats: DrillStats; onPress: () => void };

function StreakCard({ kind, stats: { streak, bestStreak }, onPress }: EntryProps) {
  const { isNarrow, isNarrowWithLargeText } = useLayout();
  const { title, icon, tone } = DRILL_APPEARANCES[kind];
  return (
    <Card
      gap={4}
      isFlexible={!isNarrowWithLargeText}
      paddingVertical={12}
      paddingHorizontal={12}
      aria-label={`${title} streak ${streak}, best ${bestStreak}`}
      onPress={onPress}
    >
      <Row gap={8}>
        {!isNarrow && <IconTile icon={icon} tone={tone} />}
        <Text variant="label" weight="semibold" isFlexible>
          {title}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">{`Streak ${streak} · best ${bestStreak}`}</Text>
    </Card>
  );
}

function describeSpeed({ tally, medianDurationMs, speedTrend }: DrillStats): string {
  if (tally.attemptCount === 0) return 'Not tried yet';
  const answerCount = formatCount(tally.attemptCount, 'answer');
  if (medianDurationMs === null) return answerCount;
  return `${formatAnswerTime(medianDurationMs)} each · ${speedTrend ? TREND_LABELS[speedTrend] : answerCount}`;
}

function DrillStatsRow({ kind, stats, onPress }: EntryProps) {
  const { title, icon, tone } = DRILL_APPEARANCES[kind];
  return (
    <PercentRow
      title={title}
      subtitle={describeSpeed(stats)}
      leading={<IconTile icon={icon} tone={tone} />}
      percent={getAccuracyPercent(stats.tally)}
      onPress={onPress}
    />
  );
}

export function DrillsSection({ history }: { history: History }) {
  const navigation = useAppNavigation();
  const { isNarrowWithLargeText } = useLayout();
  const getEntryProps = (kind: EndlessDrillKind): EntryProps => ({
    kind,
    stats: selectDrillStats(history.drillAttempts, kind),
    onPress: () => navigation.navigate('Drill', { kind }),
  });
  return (
    <>
      <SectionHeader title="Streaks" />
      <Stack gap={8} isHorizontal={!isNarrowWithLargeText}>
        <StreakCard {...getEntryProps('port')} />
        <StreakCard {...getEntryProps('subnet')} />
      </Stack>
      <SectionHeader title="Drill speed and accuracy" />
      <ListCard>
        {ENDLESS_DRILL_KINDS.map((kind) => (
          <DrillStatsRow key={kind} {...getEntryProps(kind)} />
        ))}
        <PbqStatsRow history={history} />
      </ListCard>
    </>
  );
}
