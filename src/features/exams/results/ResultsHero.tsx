import { formatPercent } from '../../../components/stats/formatPercent';
import { HeroScoreRing } from '../../../components/stats/scoreRings';
import { getMeanQuestionDurationMs } from '../../../domain/exam/examBreakdown';
import { getTimeUsedMs, hasPbqs } from '../../../domain/exam/examSession';
import {
  getPointsToPass,
  isLikelyPass,
  PASS_PERCENT,
  roundPercent,
  sumPoints,
  type ScoredExam,
} from '../../../domain/exam/scoring';
import { formatCount, formatPoints } from '../../../domain/text/format';
import { formatDuration } from '../../../domain/time/format';
import { Divider } from '../../../ui/Divider';
import { HeroCard } from '../../../ui/HeroCard';
import { Metrics } from '../../../ui/Metrics';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useLayout } from '../../../ui/useLayout';
import { PbqWeightingNote } from '../PbqWeightingNote';

function describeChange(exam: ScoredExam, previousExam: ScoredExam): string {
  const change = roundPercent(exam.scorePercent) - roundPercent(previousExam.scorePercent);
  if (change === 0) return `The same as your previous ${exam.mode}.`;
  const previousScore = formatPercent(previousExam.scorePercent);
  return `${change > 0 ? 'Up' : 'Down'} from ${previousScore} on your previous ${exam.mode}.`;
}

type Props = { exam: ScoredExam; previousExam: ScoredExam | undefined };

export function ResultsHero({ exam, previousExam }: Props) {
  const { isNarrow } = useLayout();
  const points = sumPoints(exam.items);
  const isLikely = isLikelyPass(exam.scorePercent);
  const isWeighted = hasPbqs(exam.items);
  const missingPoints = getPointsToPass(points);
  const missingPointsText = isWeighted
    ? formatCount(missingPoints, 'more point')
    : `${missingPoints} more correct`;
  const passEstimateText = isLikely
    ? `You reached the ${PASS_PERCENT}% target.`
    : `${missingPointsText} would reach ${PASS_PERCENT}%.`;
  const estimateCaption = (
    <Text variant="caption" color="heroTextSecondary">
      {passEstimateText} An estimate only.
    </Text>
  );
  return (
    <HeroCard>
      <Row gap={16}>
        <HeroScoreRing percent={exam.scorePercent} />
        <Stack gap={0} isFlexible>
          <Text variant="caption" color="heroTextSecondary">
            Pass estimate
          </Text>
          <Text variant={isNarrow ? 'heading' : 'title'} color="heroText">
            {isLikely ? 'Likely' : 'Not yet'}
          </Text>
          {!isNarrow && estimateCaption}
        </Stack>
      </Row>
      {isNarrow && estimateCaption}
      <Divider color="heroTrack" />
      <Metrics
        isOnHero
        metrics={[
          {
            label: isWeighted ? 'Points' : 'Correct',
            value: `${formatPoints(points.earned)}/${points.possible}`,
          },
          { label: 'Time used', value: formatDuration(getTimeUsedMs(exam)) },
          { label: 'Per question', value: formatDuration(getMeanQuestionDurationMs(exam.items)) },
        ]}
      />
      {previousExam && (
        <Text
          variant="caption"
          color="heroTextSecondary"
          align={isNarrow || isWeighted ? 'left' : 'center'}
        >
          {describeChange(exam, previousExam)}
        </Text>
      )}
      {isWeighted && <PbqWeightingNote />}
    </HeroCard>
  );
}
