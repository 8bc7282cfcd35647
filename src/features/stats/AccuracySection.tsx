import { useState } from 'react';
import { domains, getObjectiveLabel } from '../../catalog/blueprint';
import { NOT_ENOUGH_DATA } from '../../components/stats/scoreAppearance';
import { ScoreBarRow } from '../../components/stats/ScoreBarRow';
import type { Domain } from '../../domain/content/blueprint';
import type { Accuracy } from '../../domain/stats/accuracy';
import { getAccuracyPercent, hasEnoughAttempts, MIN_ATTEMPT_COUNT } from '../../domain/stats/tally';
import { DomainScoreRow } from '../../flows/DomainScoreRow';
import { useStudyFlow } from '../../flows/useStudyFlow';
import { Card } from '../../ui/Card';
import { ExpandAccessory } from '../../ui/RowAccessory';
import { SectionHeader } from '../../ui/SectionHeader';
import { Row, Stack } from '../../ui/Stack';
import { useLayout } from '../../ui/useLayout';

function DomainAccuracy({ domain, accuracy }: { domain: Domain; accuracy: Accuracy }) {
  const { startPractice } = useStudyFlow();
  const { isNarrow } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Row gap={0}>
        <Stack isFlexible>
          <DomainScoreRow
            domain={domain}
            percent={getAccuracyPercent(accuracy.byDomainId.get(domain.id))}
            isProvisional={!hasEnoughAttempts(accuracy.byDomainId.get(domain.id))}
          />
        </Stack>
        <ExpandAccessory
          title={domain.name}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && (
        <Stack
          gap={0}
          box={{
            paddingLeft: isNarrow ? 8 : 46,
            paddingRight: isNarrow ? 0 : 32,
            paddingBottom: 8,
          }}
        >
          {domain.objectives.map(({ id }) => {
            const percent = getAccuracyPercent(accuracy.byObjectiveId.get(id), MIN_ATTEMPT_COUNT);
            return (
              <ScoreBarRow
                key={id}
                title={getObjectiveLabel(id)}
                percent={percent}
                valueLabel={percent === null ? NOT_ENOUGH_DATA : undefined}
                onPress={() => startPractice({ objectiveIds: [id] })}
              />
            );
          })}
        </Stack>
      )}
    </>
  );
}

export function AccuracySection({ accuracy }: { accuracy: Accuracy }) {
  return (
    <>
      <SectionHeader title="Accuracy" />
      <Card gap={0} paddingVertical={8}>
        {domains.map((domain) => (
          <DomainAccuracy key={domain.id} domain={domain} accuracy={accuracy} />
        ))}
      </Card>
    </>
  );
}
