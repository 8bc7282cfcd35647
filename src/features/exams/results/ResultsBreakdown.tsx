import { memo } from 'react';
import { domains, getObjectiveLabel } from '../../../catalog/blueprint';
import { PracticeRow } from '../../../components/stats/PracticeRow';
import { rankObjectivesByLostPoints, getDomainPoints } from '../../../domain/exam/examBreakdown';
import { getScorePercent } from '../../../domain/exam/scoring';
import type { ExamItem } from '../../../domain/history/session';
import { formatCount, formatPoints } from '../../../domain/text/format';
import { DomainScoreRow } from '../../../flows/DomainScoreRow';
import { useStudyFlow } from '../../../flows/useStudyFlow';
import { Card } from '../../../ui/Card';
import { ListCard } from '../../../ui/ListCard';
import { SectionHeader } from '../../../ui/SectionHeader';

export const ResultsBreakdown = memo(function ResultsBreakdown({
  items,
}: {
  items: readonly ExamItem[];
}) {
  const { startPractice } = useStudyFlow();
  const rankedObjectives = rankObjectivesByLostPoints(items);
  return (
    <>
      <Card gap={0} paddingVertical={8}>
        {domains.map((domain) => {
          const points = getDomainPoints(items, domain.id);
          return (
            <DomainScoreRow
              key={domain.id}
              domain={domain}
              percent={getScorePercent(points)}
              valueLabel={`${formatPoints(points.earned)}/${points.possible}`}
            />
          );
        })}
      </Card>
      {rankedObjectives.length > 0 && (
        <>
          <SectionHeader title="Where you lost the most" />
          <ListCard>
            {rankedObjectives.map(({ objectiveId, lostPoints, possiblePoints }) => (
              <PracticeRow
                key={objectiveId}
                title={getObjectiveLabel(objectiveId)}
                subtitle={`Lost ${formatPoints(lostPoints)} of ${formatCount(possiblePoints, 'point')}`}
                onPress={() => startPractice({ objectiveIds: [objectiveId] })}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
});
