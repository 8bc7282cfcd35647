import { DRILL_IDENTITIES } from '../../components/drillIdentity';
import { formatPercent } from '../../components/stats/scoreAppearance';
import { formatAnswerTime, type DrillStats, type SpeedTrend } from '../../domain/drills/drillStats';
import type { DrillAttempt, EndlessDrillKind } from '../../domain/history/drillAttempt';
import { getAccuracyPercent } from '../../domain/stats/tally';
import { formatCount } from '../../domain/text/format';
import { useAppNavigation } from '../../routes';
import { selectDrillStats } from '../../state/drillSelectors';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { Chevron, ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

const DRILL_KINDS: readonly EndlessDrillKind[] = [
  'port',
  'subnet',
  'route',
  'sizing',
  'ipv6',
  'acronym',
];
const TREND_LABELS: Record<SpeedTrend, string> = {
  faster: 'getting faster',
  steady: 'steady pace',
  slower: 'slowing down',
};

type EntryProps = { kind: EndlessDrillKind; stats: DrillStats; onPress: () => void };

function StreakCard({
  kind,
  label,
  stats: { streak, bestStreak },
  onPress,
}: EntryProps & { label: string }) {
  const { isNarrow } = useLayout();
  const { title, icon, tone } = DRILL_IDENTITIES[kind];
  return (
    <Card
      isFlexible={!isNarrow}
      paddingVertical={12}
      paddingHorizontal={12}
      aria-label={`${title} streak ${streak}, best ${bestStreak}`}
      onPress={onPress}
    >
      <Row>
        <IconTile icon={icon} tone={tone} size="large" />
        <Stack gap={0} isFlexible>
          <Text variant="label" weight="semibold">{`${label} ${streak}`}</Text>
          <Text variant="caption" color="textSecondary">{`Best ${bestStreak}`}</Text>
        </Stack>
      </Row>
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
  const { title, icon, tone } = DRILL_IDENTITIES[kind];
  const percent = getAccuracyPercent(stats.tally);
  return (
    <ListRow
      title={title}
      subtitle={describeSpeed(stats)}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Row gap={4}>
          {percent !== null && (
            <Text variant="control" isTabular>
              {formatPercent(percent)}
            </Text>
          )}
          <Chevron />
        </Row>
      }
      onPress={onPress}
    />
  );
}

export function DrillsSection({ attempts }: { attempts: readonly DrillAttempt[] }) {
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();
  const getEntryProps = (kind: EndlessDrillKind): EntryProps => ({
    kind,
    stats: selectDrillStats(attempts, kind),
    onPress: () => navigation.navigate('Drill', { kind }),
  });
  return (
    <>
      <SectionHeader title="Streaks" />
      <Stack gap={8} isHorizontal={!isNarrow}>
        <StreakCard label="Ports" {...getEntryProps('port')} />
        <StreakCard label="Subnets" {...getEntryProps('subnet')} />
      </Stack>
      <SectionHeader title="Drill speed and accuracy" />
      <ListCard>
        {DRILL_KINDS.map((kind) => (
          <DrillStatsRow key={kind} {...getEntryProps(kind)} />
        ))}
      </ListCard>
    </>
  );
}
