import { memo } from 'react';
import { getDomainAppearance } from '../components/domainAppearance';
import { ScoreBarRow } from '../components/stats/ScoreBarRow';
import type { Domain } from '../domain/content/blueprint';
import { IconTile } from '../ui/IconTile';
import { useStudyFlow } from './useStudyFlow';

type Props = {
  domain: Domain;
  percent: number | null;
  valueLabel?: string;
  isProvisional?: boolean;
};

/** A domain's score bar. A press starts practice on the domain. */
export const DomainScoreRow = memo(function DomainScoreRow({ domain, ...score }: Props) {
  const { startPractice } = useStudyFlow();
  return (
    <ScoreBarRow
      {...score}
      title={domain.name}
      leading={<IconTile {...getDomainAppearance(domain)} />}
      onPress={() => startPractice({ domainIds: [domain.id] })}
    />
  );
});
