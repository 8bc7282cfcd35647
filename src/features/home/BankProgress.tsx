import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { RESERVE_COUNT } from '../../domain/plan/reserve';
import type { TodayPlan } from '../../state/readinessSelectors';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Props = { plan: TodayPlan; seenPercent: number };

function explainNoNewQuestions({ isExamDay, unseenCount }: TodayPlan): string | null {
  if (isExamDay) return 'Just a light warm-up today. Good luck!';
  if (unseenCount === 0) return 'No new questions are left, so the plan revisits earlier ones.';
  if (unseenCount <= RESERVE_COUNT) return 'The rest is kept unseen for your last simulations.';
  return null;
}

export function BankProgress({ plan, seenPercent }: Props) {
  const note = explainNoNewQuestions(plan);
  return (
    <View style={styles.section}>
      <Row>
        <Text variant="caption" color="textSecondary">
          {Math.floor(seenPercent)}% of the bank seen
        </Text>
        <Stack isFlexible>
          <ProgressBar percent={seenPercent} height={4} />
        </Stack>
      </Row>
      {note !== null && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 4, paddingVertical: 12 } });
