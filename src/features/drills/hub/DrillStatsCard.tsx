import { DRILL_APPEARANCES } from '../../../components/drillAppearance';
import { formatPercent } from '../../../components/stats/formatPercent';
import { formatAnswerTime, type DrillStats } from '../../../domain/drills/drillStats';
import type { EndlessDrillKind } from '../../../domain/history/drillAttempt';
import { getAccuracyPercent } from '../../../domain/stats/tally';
import { useAppNavigation } from '../../../routes';
import { selectDrillStats } from '../../../state/drillSelectors';
import { useFocusedHistory } from '../../../state/hooks';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { Chevron } from '../../../ui/ListRow';
import { Metrics } from '../../../ui/Metrics';
import { Row, Stack } from '../../../ui/Stack';
import { Surface } from '../../../ui/Surface';
import { Text } from '../../../ui/Text';

const SAMPLE_PROBLEMS: Record<EndlessDrillKind, string> = {
  port: '3389 → RDP',
  subnet: '172.16.45.130/27',
  route: '10.1.0.0/16 or /24',
  sizing: '500 hosts → /23',
  ipv6: '2001:db8::8a2e:370',
  acronym: 'MDF · SASE · VXLAN',
};

function listMetrics({ tally, medianDurationMs, bestStreak }: DrillStats) {
  return [
    { label: 'Accuracy', value: formatPercent(getAccuracyPercent(tally)) },
    { label: 'Speed', value: medianDurationMs === null ? '–' : formatAnswerTime(medianDurationMs) },
    { label: 'Best streak', value: String(bestStreak) },
  ];
}

/** A drill's entry on a tablet, with a sample problem and its statistics. */
export function DrillStatsCard({ kind }: { kind: EndlessDrillKind }) {
  const navigation = useAppNavigation();
  const stats = selectDrillStats(useFocusedHistory().drillAttempts, kind);
  const { title, description, icon, tone } = DRILL_APPEARANCES[kind];
  const metrics = listMetrics(stats);
  const statusLabel =
    stats.tally.attemptCount > 0
      ? metrics.map(({ label, value }) => `${label} ${value}`).join(', ')
      : 'Not tried yet';
  return (
    <Card
      isFlexible
      aria-label={`${title}, ${description}, ${statusLabel}`}
      onPress={() => navigation.navigate('Drill', { kind })}
    >
      <Row>
        <IconTile icon={icon} tone={tone} size="large" />
        <Stack gap={0} isFlexible>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Stack>
        <Chevron />
      </Row>
      <Stack aria-hidden box={{ flexGrow: 1 }}>
        <Surface
          justify="center"
          background={`${tone}Subtle`}
          radius="button"
          box={{ flexGrow: 1, padding: 12 }}
        >
          <Text variant="heading" weight="medium" color={tone} align="center" isMonospace>
            {SAMPLE_PROBLEMS[kind]}
          </Text>
        </Surface>
        <Metrics metrics={metrics} />
      </Stack>
    </Card>
  );
}
