import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { formatPercent } from '../../components/stats/formatPercent';
import { getAccuracyPercent } from '../../domain/stats/tally';
import { formatInteger } from '../../domain/text/format';
import { ExamScoresSection } from '../../flows/ExamScoresSection';
import { StudyNextSection } from '../../flows/StudyNextSection';
import { useStudyFlow } from '../../flows/useStudyFlow';
import { selectSeenCount } from '../../state/exposureSelectors';
import { useFocusedHistory } from '../../state/hooks';
import { selectLabStats } from '../../state/labSelectors';
import { selectAccuracy, selectProgress, selectScoredExams } from '../../state/selectors';
import { Card } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { Deferred } from '../../ui/Deferred';
import { EmptyState } from '../../ui/EmptyState';
import { TabHeader } from '../../ui/headers';
import { Metrics } from '../../ui/Metrics';
import { Screen } from '../../ui/Screen';
import { AccuracySection } from './AccuracySection';
import { CalibrationSection } from './CalibrationSection';
import { DrillsSection } from './DrillsSection';
import { LabSection } from './LabSection';

export function StatsScreen() {
  const { nowMs, ...history } = useFocusedHistory();
  const { sessions, drillAttempts } = history;
  const { startPractice } = useStudyFlow();
  const accuracy = selectAccuracy(sessions);
  const exams = selectScoredExams(sessions);
  const labStats = selectLabStats(sessions);
  const hasHistory =
    accuracy.overall.attemptCount +
      exams.length +
      drillAttempts.length +
      labStats.overall.attemptCount >
    0;

  return (
    <Screen isWide header={<TabHeader title="Stats" />}>
      {hasHistory ? (
        <>
          <Card>
            <Metrics
              metrics={[
                { label: 'Answers', value: formatInteger(accuracy.overall.attemptCount) },
                {
                  label: 'Accuracy',
                  value: formatPercent(getAccuracyPercent(accuracy.overall)),
                },
                { label: 'Questions seen', value: formatInteger(selectSeenCount(history)) },
              ]}
            />
          </Card>
          <Columns
            first={
              <>
                <StudyNextSection accuracy={accuracy} />
                <ExamScoresSection exams={exams} nowMs={nowMs} />
                <Deferred>
                  <AccuracySection accuracy={accuracy} />
                </Deferred>
              </>
            }
            second={
              <Deferred>
                <CalibrationSection calibration={selectProgress(sessions).calibration} />
                <LabSection stats={labStats} />
                <DrillsSection history={history} />
              </Deferred>
            }
          />
        </>
      ) : (
        <EmptyState
          icon={ChartNoAxesColumn}
          title="No stats yet"
          message="Answer a few questions to see where you are strong and what to study next."
          action={{ label: 'Start a guided session', onPress: () => startPractice() }}
        />
      )}
    </Screen>
  );
}
