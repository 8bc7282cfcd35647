import { getObjectiveLabel, objectives } from '../catalog/blueprint';
import { formatPercent } from '../components/stats/formatPercent';
import { PracticeRow } from '../components/stats/PracticeRow';
import { RowScoreRing } from '../components/stats/scoreRings';
import { findWeakestObjectives, type Accuracy } from '../domain/stats/accuracy';
import { MIN_ATTEMPT_COUNT } from '../domain/stats/tally';
import { formatCount } from '../domain/text/format';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { useStudyFlow } from './useStudyFlow';

export function StudyNextSection({ accuracy }: { accuracy: Accuracy }) {
  const { startPractice } = useStudyFlow();
  const weakestObjectives = findWeakestObjectives(objectives, accuracy.byObjectiveId);
  return (
    <>
      <SectionHeader title="Study next" />
      <ListCard>
        {weakestObjectives.length === 0 && (
          <PracticeRow
            title="A mix of everything"
            subtitle={`Weak objectives show here after ${MIN_ATTEMPT_COUNT} attempts each.`}
            onPress={() => startPractice()}
          />
        )}
        {weakestObjectives.map(({ objective, percent, attemptCount }) => (
          <PracticeRow
            key={objective.id}
            leading={<RowScoreRing percent={percent} />}
            title={getObjectiveLabel(objective.id)}
            subtitle={`${formatPercent(percent)} of ${formatCount(attemptCount, 'attempt')}`}
            onPress={() => startPractice({ objectiveIds: [objective.id] })}
          />
        ))}
      </ListCard>
    </>
  );
}
