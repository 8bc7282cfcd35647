import { domains } from '../../catalog/blueprint';
import type { Session } from '../../domain/history/session';
import { getAccuracyPercent, hasEnoughAttempts, MIN_ATTEMPT_COUNT } from '../../domain/stats/tally';
import { DomainScoreRow } from '../../flows/DomainScoreRow';
import { useAppNavigation } from '../../routes';
import { selectAccuracy } from '../../state/selectors';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';

export function DomainReadiness({ sessions }: { sessions: readonly Session[] }) {
  const navigation = useAppNavigation();
  const { overall, byDomainId } = selectAccuracy(sessions);
  const statsLink = { label: 'Stats', onPress: () => navigation.navigate('StatsTab') };
  return (
    <>
      <SectionHeader
        title="Readiness by domain"
        link={overall.attemptCount > 0 ? statsLink : undefined}
      />
      <Card gap={0} paddingVertical={8}>
        {domains.map((domain) => (
          <DomainScoreRow
            key={domain.id}
            domain={domain}
            percent={getAccuracyPercent(byDomainId.get(domain.id))}
            isProvisional={!hasEnoughAttempts(byDomainId.get(domain.id))}
          />
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        Accuracy on all your answers, repeats included. A bar is gray below {MIN_ATTEMPT_COUNT}{' '}
        answers.
      </Text>
    </>
  );
}
