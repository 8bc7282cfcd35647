import { ScoreBarRow } from '../../components/stats/ScoreBarRow';
import { sortBy } from '../../domain/collections/arrays';
import { FAULT_DEFINITIONS } from '../../domain/lab/faultTable';
import type { LabStats } from '../../domain/lab/labStats';
import { getAccuracyPercent } from '../../domain/stats/tally';
import { formatCount } from '../../domain/text/format';
import { useLabFlow } from '../../flows/useLabFlow';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';

export function LabSection({ stats: { overall, byFaultKind } }: { stats: LabStats }) {
  const { requestLab, dialog } = useLabFlow();
  if (overall.attemptCount === 0) return null;
  const weakestFirst = sortBy([...byFaultKind], ([, tally]) => getAccuracyPercent(tally) ?? 0);
  return (
    <>
      <SectionHeader title="Troubleshooting lab" />
      <Card gap={4} paddingVertical={12}>
        <Text variant="caption" color="textSecondary">
          {overall.correctCount} of {formatCount(overall.attemptCount, 'ticket')} fixed. Tap a fault
          to practice it.
        </Text>
        {weakestFirst.map(([faultKind, tally]) => (
          <ScoreBarRow
            key={faultKind}
            title={FAULT_DEFINITIONS[faultKind].title}
            percent={getAccuracyPercent(tally)}
            valueLabel={`${tally.correctCount} of ${tally.attemptCount}`}
            onPress={() => requestLab({ faultKind })}
          />
        ))}
      </Card>
      {dialog}
    </>
  );
}
