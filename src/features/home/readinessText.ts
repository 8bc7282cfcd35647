import { domains } from '../../catalog/blueprint';
import { formatPercent } from '../../components/stats/formatPercent';
import { sumBy } from '../../domain/collections/arrays';
import { roundPercent } from '../../domain/exam/scoring';
import type { Forecast } from '../../domain/readiness/forecast';
import type { EvidenceGap, Outlook, Readiness } from '../../domain/readiness/readiness';
import { formatCount, formatList } from '../../domain/text/format';

export const OUTLOOK_TITLES: Record<Outlook, string> = {
  below: 'Not yet',
  near: 'Getting close',
  marginal: 'Around target',
  above: 'Above target',
};

export function formatRange({ lowPercent, highPercent }: Forecast): string {
  return `${roundPercent(lowPercent)}–${formatPercent(highPercent)}`;
}

function describeDomainGaps({ missingCount, domainGaps }: EvidenceGap): string {
  if (domainGaps.length === 0) return '';
  if (domainGaps.length > domains.length / 2) return ' across all domains';
  const domainNames = formatList(domainGaps.map(({ domain }) => domain.shortName));
  const isOnlyGap = sumBy(domainGaps, (gap) => gap.missingCount) === missingCount;
  return isOnlyGap ? ` in ${domainNames}` : `, some in ${domainNames},`;
}

export function describeMissingEvidence(
  readiness: Exclude<Readiness, { status: 'predicted' }>,
): string {
  if (readiness.status === 'exhausted')
    return 'Too few unseen questions are left to predict a score.';
  const questionCount = formatCount(readiness.missingCount, 'more new question');
  return `Answer ${questionCount}${describeDomainGaps(readiness)} to get a predicted score.`;
}
