import { useMemo, useState } from 'react';
import { PASS_PERCENT } from '../../domain/exam/scoring';
import type { History } from '../../domain/history/history';
import { getOutlook, type Readiness } from '../../domain/readiness/readiness';
import { getAccuracyPercent, type Tally } from '../../domain/stats/tally';
import { formatCount } from '../../domain/text/format';
import { selectReadiness } from '../../state/readinessSelectors';
import { selectAccuracy, selectScoredExams } from '../../state/selectors';
import { Touchable } from '../../ui/Touchable';
import { ForecastSheet } from './ForecastSheet';
import { describeMissingEvidence, formatRange, OUTLOOK_TITLES } from './readinessText';
import { ScoreSummary } from './ScoreSummary';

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
  const summary = describeScore(readiness, selectAccuracy(sessions).overall);
  const lastExam = selectScoredExams(sessions).at(-1);
  return (
    <>
      <Touchable
        accessibilityHint="Explains the predicted score"
        onPress={() => setIsSheetOpen(true)}
      >
        <ScoreSummary {...summary} lastExamPercent={lastExam?.scorePercent} />
      </Touchable>
      {isSheetOpen && <ForecastSheet readiness={readiness} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
