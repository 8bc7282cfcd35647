import { countWhere, sumBy } from '../collections/arrays';
import { getDomainId, type Domain } from '../content/blueprint';
import type { Question } from '../content/question';
import { isLikelyPass } from '../exam/scoring';
import { forecastScore, type Forecast } from './forecast';
import type { FreshAnswer } from './freshAnswers';

const MIN_ANSWER_COUNT = 50;
const MIN_DOMAIN_ANSWER_COUNT = 3;
export const MAX_ANSWER_AGE_DAYS = 90;

export type EvidenceGap = {
  /** The fewest further fresh answers that give a forecast. */
  missingCount: number;
  domainGaps: { domain: Domain; missingCount: number }[];
};

export type Readiness =
  | { status: 'predicted'; answerCount: number; forecast: Forecast }
  | ({ status: 'insufficient' } & EvidenceGap)
  /** Too few fresh questions remain to supply the missing answers. */
  | { status: 'exhausted' };

export type Outlook = 'below' | 'near' | 'marginal' | 'above';

type ReadinessInput = {
  /** Newest first. */
  freshAnswers: readonly FreshAnswer[];
  /** The questions whose next answer would be fresh. */
  freshQuestions: readonly Pick<Question, 'objectiveId'>[];
  domains: readonly Domain[];
};

function findEvidenceGap(answers: readonly FreshAnswer[], domains: readonly Domain[]): EvidenceGap {
  const domainGaps = domains.flatMap((domain) => {
    const answerCount = countWhere(answers, ({ domainId }) => domainId === domain.id);
    const missingCount = MIN_DOMAIN_ANSWER_COUNT - answerCount;
    return missingCount > 0 ? { domain, missingCount } : [];
  });
  const domainMissingCount = sumBy(domainGaps, ({ missingCount }) => missingCount);
  return {
    missingCount: Math.max(MIN_ANSWER_COUNT - answers.length, domainMissingCount),
    domainGaps,
  };
}

function canFillGap(gap: EvidenceGap, freshQuestions: ReadinessInput['freshQuestions']): boolean {
  const domainIds = freshQuestions.map(({ objectiveId }) => getDomainId(objectiveId));
  return (
    domainIds.length >= gap.missingCount &&
    gap.domainGaps.every(
      ({ domain, missingCount }) => countWhere(domainIds, (id) => id === domain.id) >= missingCount,
    )
  );
}

export function assessReadiness({
  freshAnswers,
  freshQuestions,
  domains,
}: ReadinessInput): Readiness {
  const gap = findEvidenceGap(freshAnswers, domains);
  if (gap.missingCount === 0) {
    const forecast = forecastScore(freshAnswers, domains);
    return { status: 'predicted', answerCount: freshAnswers.length, forecast };
  }
  return canFillGap(gap, freshQuestions)
    ? { status: 'insufficient', ...gap }
    : { status: 'exhausted' };
}

/** Where the forecast and its range lie relative to the pass mark. */
export function getOutlook({ percent, lowPercent, highPercent }: Forecast): Outlook {
  if (isLikelyPass(lowPercent)) return 'above';
  if (isLikelyPass(percent)) return 'marginal';
  return isLikelyPass(highPercent) ? 'near' : 'below';
}
