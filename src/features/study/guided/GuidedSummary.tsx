import { useState } from 'react';
import { getObjectiveTitle } from '../../../catalog/blueprint';
import { findQuestions } from '../../../catalog/questions';
import { CONFIDENCE_LABELS } from '../../../components/question/ConfidenceSelector';
import { ItemResultRow } from '../../../components/ItemResultRow';
import { formatPercent } from '../../../components/stats/formatPercent';
import type { History } from '../../../domain/history/history';
import type { GuidedSession } from '../../../domain/history/session';
import { summarizeSession, type ObjectiveChange } from '../../../domain/study/summarizeSession';
import { formatDuration } from '../../../domain/time/format';
import { useStudyFlow } from '../../../flows/useStudyFlow';
import { useAppNavigation } from '../../../routes';
import { selectExposure } from '../../../state/exposureSelectors';
import { useFocusedHistory } from '../../../state/hooks';
import { selectAccuracy, selectOtherSessions, selectProgress } from '../../../state/selectors';
import { Card } from '../../../ui/Card';
import { ListCard } from '../../../ui/ListCard';
import { Metrics } from '../../../ui/Metrics';
import { SectionHeader } from '../../../ui/SectionHeader';
import { SummaryLayout } from '../SummaryLayout';

function getSummary(session: GuidedSession, { sessions, keyReveals }: History) {
  const otherSessions = selectOtherSessions(sessions, session.id);
  return summarizeSession(
    session,
    selectProgress(otherSessions),
    selectExposure({ sessions: otherSessions, keyReveals }),
    selectAccuracy(otherSessions).byObjectiveId,
  );
}

function describeSession(change: ObjectiveChange | undefined, missedCount: number): string {
  if (!change) return missedCount > 0 ? 'Your misses are waiting in Review.' : 'No misses.';
  const { objectiveId, beforePercent, afterPercent } = change;
  return `${getObjectiveTitle(objectiveId)} went from ${formatPercent(beforePercent)} to ${formatPercent(afterPercent)}.`;
}

export function GuidedSummary({ session }: { session: GuidedSession }) {
  const navigation = useAppNavigation();
  const history = useFocusedHistory();
  const { startReview } = useStudyFlow();
  const [summary] = useState(() => getSummary(session, history));

  const allRows = session.items.map((item, itemIndex) => ({ item, itemIndex }));
  const missedRows = allRows.filter(({ item }) => item.isCorrect === false);
  const hasMisses = missedRows.length > 0;
  const [showsAll, setShowsAll] = useState(!hasMisses);
  const rows = showsAll ? allRows : missedRows;
  const itemIndexes = rows.map(({ itemIndex }) => itemIndex);
  const filterLink = {
    label: showsAll ? `Missed ${missedRows.length}` : `All ${allRows.length}`,
    onPress: () => setShowsAll(!showsAll),
  };
  const practiceAction = {
    label: `Practice ${missedRows.length} missed`,
    onPress: () => startReview(findQuestions(missedRows.map(({ item }) => item.questionId))),
  };

  return (
    <SummaryLayout
      successCount={summary.correctCount}
      totalCount={summary.answeredCount}
      successLabel="correct"
      message={describeSession(summary.largestChange, missedRows.length)}
      nextAction={hasMisses ? practiceAction : undefined}
    >
      <Card>
        <Metrics
          metrics={[
            { label: 'Time', value: formatDuration(summary.durationMs) },
            { label: 'Misses fixed', value: String(summary.fixedMissCount) },
            { label: 'New questions', value: String(summary.newQuestionCount) },
          ]}
        />
      </Card>
      <SectionHeader
        title={showsAll ? 'Your answers' : 'Look again'}
        link={hasMisses ? filterLink : undefined}
      />
      <ListCard>
        {rows.map(({ item, itemIndex }) => (
          <ItemResultRow
            key={itemIndex}
            item={item}
            itemIndex={itemIndex}
            detail={item.confidence ? `${CONFIDENCE_LABELS[item.confidence]} confidence` : ''}
            onPress={() =>
              navigation.navigate('ItemReview', { sessionId: session.id, itemIndexes, itemIndex })
            }
          />
        ))}
      </ListCard>
    </SummaryLayout>
  );
}
