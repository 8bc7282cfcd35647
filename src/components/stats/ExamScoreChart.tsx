import { scaleLinear } from 'd3-scale';
import { Fragment, useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { getElement } from '../../domain/collections/arrays';
import { PASS_PERCENT, type ScoredExam } from '../../domain/exam/scoring';
import { formatShortDate } from '../../domain/time/format';
import { Card } from '../../ui/Card';
import { useTheme } from '../../ui/UiProvider';
import { useMeasuredWidth } from '../../ui/useMeasuredWidth';
import { formatPercent } from './formatPercent';
import { LOW_SCORE_PERCENT } from './scoreAppearance';

const MAX_POINT_COUNT = 12;
const HEIGHT = 160;
const PLOT = { top: 22, bottom: 122, left: 56, rightMargin: 22 };

export function ExamScoreChart({ exams }: { exams: readonly ScoredExam[] }) {
  const { colors, fontFamilies } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const gradientId = useId();
  const plottedExams = exams.slice(-MAX_POINT_COUNT);
  const scores = plottedExams.map((exam) => exam.scorePercent);
  const right = width - PLOT.rightMargin;
  const scaleX = scaleLinear([0, scores.length - 1], [PLOT.left, right]);
  const scaleY = scaleLinear(
    [Math.min(LOW_SCORE_PERCENT, ...scores) - 10, Math.max(PASS_PERCENT, ...scores)],
    [PLOT.bottom, PLOT.top],
  );
  const linePath = `M${scores.map((score, index) => `${scaleX(index)} ${scaleY(score)}`).join('L')}`;
  const font = { fontFamily: fontFamilies.proportional.medium, fontSize: 11 };
  const gridLines = [
    { percent: PASS_PERCENT, textColor: colors.success, stroke: colors.chartHigh, dashes: [4, 4] },
    { percent: LOW_SCORE_PERCENT, textColor: colors.textSecondary, stroke: colors.border },
  ];

  return (
    <Card
      accessible
      role="img"
      aria-label={`Exam scores, oldest first: ${scores.map(formatPercent).join(', ')}`}
      paddingHorizontal={0}
      paddingVertical={0}
      onLayout={onLayout}
    >
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.25} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {gridLines.map(({ percent, textColor, stroke, dashes }) => (
          <Fragment key={percent}>
            <Text {...font} x={16} y={scaleY(percent) + 4} fill={textColor}>
              {formatPercent(percent)}
            </Text>
            <Line
              x1={PLOT.left - 8}
              x2={right + 6}
              y1={scaleY(percent)}
              y2={scaleY(percent)}
              stroke={stroke}
              strokeDasharray={dashes}
            />
          </Fragment>
        ))}
        <Path d={`${linePath}V${PLOT.bottom}H${PLOT.left}Z`} fill={`url(#${gradientId})`} />
        <Path
          d={linePath}
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          fill="none"
        />
        {scores.map((score, index) => (
          <Circle
            key={index}
            cx={scaleX(index)}
            cy={scaleY(score)}
            r={4}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2}
          />
        ))}
        {[0, scores.length - 1].map((index) => (
          <Text
            key={index}
            {...font}
            x={scaleX(index)}
            y={HEIGHT - 18}
            fill={colors.textSecondary}
            textAnchor={index === 0 ? 'start' : 'end'}
          >
            {formatShortDate(getElement(plottedExams, index).submittedAt)}
          </Text>
        ))}
      </Svg>
    </Card>
  );
}
