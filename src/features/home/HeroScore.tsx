import Info from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { formatPercent } from '../../components/stats/scoreAppearance';
import { HeroScoreRing } from '../../components/stats/scoreRings';
import { PASS_PERCENT } from '../../domain/exam/scoring';
import type { History } from '../../domain/history/history';
import { getOutlook, type Readiness } from '../../domain/readiness/readiness';
import { getAccuracyPercent, type Tally } from '../../domain/stats/tally';
import { formatCount } from '../../domain/text/format';
import { selectReadiness } from '../../state/readinessSelectors';
import { selectAccuracy, selectScoredExams } from '../../state/selectors';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ForecastSheet } from './ForecastSheet';
import { describeMissingEvidence, formatRange, OUTLOOK_TITLES } from './readinessText';

type Props = { history: History; nowMs: number };

function describeScore(readiness: Readiness, overall: Tally) {
  if (readiness.status !== 'predicted') {
    return {
      percent: getAccuracyPercent(overall) ?? 0,
      label: 'Overall accuracy',
      title: formatCount(overall.attemptCount, 'answer'),
      footnote: describeMissingEvidence(readiness),
    };
  }
  const { forecast } = readiness;
  return {
    percent: forecast.percent,
    label: 'Predicted score · estimate',
    title: OUTLOOK_TITLES[getOutlook(forecast)],
    range: `Range ${formatRange(forecast)} · target ${PASS_PERCENT}%`,
  };
}

/** The predicted score, or overall accuracy until there is one. A press explains the prediction. */
export function HeroScore({ history: { sessions, keyReveals }, nowMs }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readiness = useMemo(
    () => selectReadiness({ sessions, keyReveals }, nowMs),
    [sessions, keyReveals, nowMs],
  );
  const { percent, label, title, range, footnote } = describeScore(
    readiness,
    selectAccuracy(sessions).overall,
  );
  const lastExam = selectScoredExams(sessions).at(-1);
  return (
    <>
      <Touchable
        accessibilityHint="Explains the predicted score"
        onPress={() => setIsSheetOpen(true)}
      >
        <Stack>
          <Row gap={16}>
            <HeroScoreRing percent={percent} />
            <Stack gap={2} isFlexible>
              <Row gap={4} justify="space-between">
                <Text variant="caption" color="heroTextSecondary">
                  {label}
                </Text>
                <Icon icon={Info} color="heroTextSecondary" size={16} />
              </Row>
              <Text variant="heading" color="heroText">
                {title}
              </Text>
              {range !== undefined && (
                <Text variant="caption" color="heroTextSecondary">
                  {range}
                </Text>
              )}
              <Text variant="caption" color="heroTextSecondary">
                {lastExam ? 'Last exam ' : 'No exam taken yet'}
                {lastExam && (
                  <Text variant="caption" weight="semibold" color="heroText">
                    {formatPercent(lastExam.scorePercent)}
                  </Text>
                )}
              </Text>
            </Stack>
          </Row>
          {footnote !== undefined && (
            <Text variant="caption" color="heroTextSecondary">
              {footnote}
            </Text>
          )}
        </Stack>
      </Touchable>
      {isSheetOpen && <ForecastSheet readiness={readiness} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
