import { questions } from '../../catalog/questions';
import { RESERVE_COUNT } from '../../domain/plan/reserve';
import { formatInteger } from '../../domain/text/format';
import type { TodayPlan } from '../../state/readinessSelectors';
import { ProgressBar } from '../../ui/ProgressBar';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Props = { plan: TodayPlan; seenCount: number };

function explainNoNewQuestions({ isExamDay, unseenCount }: TodayPlan): string | null {
  if (isExamDay) return 'Just a light warm-up today. Good luck!';
  if (unseenCount === 0) return 'No new questions are left, so the plan revisits earlier ones.';
  if (unseenCount <= RESERVE_COUNT) return 'The rest is kept unseen for your last simulations.';
  return null;
}

export function BankProgress({ plan, seenCount }: Props) {
  const note = explainNoNewQuestions(plan);
  return (
    <Stack gap={4} box={{ paddingVertical: 12 }}>
      <Text variant="caption" color="textSecondary">
        {formatInteger(seenCount)} of {formatInteger(questions.length)} questions seen
      </Text>
      <ProgressBar percent={(100 * seenCount) / questions.length} height={4} />
      {note !== null && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </Stack>
  );
}
