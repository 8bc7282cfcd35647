import { scaleLinear } from 'd3-scale';
import Svg, { Rect } from 'react-native-svg';
import { CONFIDENCE_LABELS } from '../../components/question/ConfidenceSelector';
import { formatPercent } from '../../components/stats/formatPercent';
import { CONFIDENCE_LEVELS, type Confidence } from '../../domain/history/items';
import { getAccuracyPercent, MIN_ATTEMPT_COUNT, type Tally } from '../../domain/stats/tally';
import { formatCount } from '../../domain/text/format';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/UiProvider';
import { useLayout } from '../../ui/useLayout';

const BAR_WIDTH = 64;
const BAR_OPACITIES: Record<Confidence, number> = { low: 0.45, medium: 0.72, high: 1 };
const scaleBarHeight = scaleLinear([0, 100], [4, 100]);

function CalibrationBar({ level, tally }: { level: Confidence; tally: Tally }) {
  const { colors } = useTheme();
  // With `isNarrow`, every count has a line break, which keeps the bars on one baseline.
  const { isNarrow } = useLayout();
  const percent = getAccuracyPercent(tally);
  const height = scaleBarHeight(percent ?? 0);
  return (
    <Stack
      gap={4}
      align="center"
      isFlexible
      accessible
      role="img"
      aria-label={`${CONFIDENCE_LABELS[level]} confidence: ${formatPercent(percent)} of ${formatCount(tally.attemptCount, 'answer')}`}
    >
      <Text variant="label" weight="semibold" isTabular>
        {formatPercent(percent)}
      </Text>
      <Svg width={BAR_WIDTH} height={height}>
        <Rect
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(10, height / 2)}
          fill={percent ? colors.primary : colors.border}
          opacity={BAR_OPACITIES[level]}
        />
      </Svg>
      <Stack gap={0} align="center">
        <Text variant="caption" weight="semibold">
          {CONFIDENCE_LABELS[level]}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {formatCount(tally.attemptCount, 'answer').replace(' ', isNarrow ? '\n' : ' ')}
        </Text>
      </Stack>
    </Stack>
  );
}

export function CalibrationSection({ calibration }: { calibration: Record<Confidence, Tally> }) {
  const highConfidencePercent = getAccuracyPercent(calibration.high, MIN_ATTEMPT_COUNT);
  return (
    <>
      <SectionHeader title="Can you trust your gut?" />
      <Card>
        <Row gap={4} align="flex-end">
          {CONFIDENCE_LEVELS.map((level) => (
            <CalibrationBar key={level} level={level} tally={calibration[level]} />
          ))}
        </Row>
        <Text variant="caption" color="textSecondary" align="center">
          {highConfidencePercent === null
            ? 'How often you are right at each level of confidence.'
            : `When you feel sure, you are right ${formatPercent(highConfidencePercent)} of the time.`}
        </Text>
      </Card>
    </>
  );
}
