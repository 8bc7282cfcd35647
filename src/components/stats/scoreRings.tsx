import { PASS_PERCENT, roundPercent } from '../../domain/exam/scoring';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { formatPercent } from './formatPercent';
import { getScoreAppearance } from './scoreAppearance';

/** The small ring that leads a list row. */
export function RowScoreRing({ percent }: { percent: number }) {
  return (
    <ProgressRing
      percent={percent}
      diameter={42}
      strokeWidth={4}
      color={getScoreAppearance(percent).color}
    >
      <Text variant="badge" weight="bold" isTabular>
        {roundPercent(percent)}
      </Text>
    </ProgressRing>
  );
}

/** The large ring of a hero card, with a tick at the pass mark. */
export function HeroScoreRing({ percent }: { percent: number }) {
  const { isNarrow } = useLayout();
  return (
    <ProgressRing
      percent={percent}
      diameter={isNarrow ? 80 : 100}
      strokeWidth={isNarrow ? 7 : 9}
      color={getScoreAppearance(percent).heroColor}
      trackColor="heroTrack"
      targetPercent={PASS_PERCENT}
    >
      <Text variant={isNarrow ? 'heading' : 'figure'} color="heroText" isTabular>
        {formatPercent(percent)}
      </Text>
    </ProgressRing>
  );
}
