import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode, Ref } from 'react';
import { View, type ScrollView } from 'react-native';
import { DRILL_IDENTITIES } from '../../components/drillIdentity';
import { formatAnswerTime, isFullyCorrect } from '../../domain/drills/drillStats';
import type { DrillResult, EndlessDrillKind } from '../../domain/history/drillAttempt';
import { useAppNavigation } from '../../routes';
import { selectDrillStats } from '../../state/drillSelectors';
import { useStoreState } from '../../state/hooks';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { BackHeader } from '../../ui/headers';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useResultAnnouncement, Verdict } from '../../ui/Verdict';
import type { Drill, PreviousAnswer } from './useDrill';
import { useIsCompact } from './useIsCompact';

function StreakBadge({ kind }: { kind: EndlessDrillKind }) {
  const streak = useStoreState(
    ({ history }) => selectDrillStats(history.drillAttempts, kind).streak,
  );
  return (
    <View accessible role="img" aria-label={`Streak: ${streak}`}>
      <Badge icon={Flame} label={String(streak)} tone={streak > 0 ? 'warning' : 'neutral'} />
    </View>
  );
}

export function PreviousAnswerLine({ fact, durationMs }: PreviousAnswer) {
  useResultAnnouncement(true, `Correct. ${fact}`);
  return (
    <Row gap={8} justify="center">
      <Icon icon={CircleCheck} color="success" size={18} />
      <Text variant="caption" color="textSecondary">
        {`Correct: ${fact} · ${formatAnswerTime(durationMs)}`}
      </Text>
    </Row>
  );
}

function describeResult({
  correctFieldCount,
  fieldCount,
  durationMs,
  isAssisted,
}: DrillResult): string {
  const score = fieldCount > 1 ? `${correctFieldCount} of ${fieldCount} right` : 'Answered';
  return isAssisted
    ? `${score} with the working. Streak unchanged.`
    : `${score} in ${formatAnswerTime(durationMs)}`;
}

type Props = {
  drill: Drill;
  result: DrillResult | null;
  /** Selects the direction or level. It follows the problem where height is scarce. */
  modeControl?: ReactNode;
  /** Stays visible while the content scrolls. */
  pinnedProblem?: ReactNode;
  /** The footer until there is a `result`. */
  keypad?: ReactNode;
  scrollRef: Ref<ScrollView>;
  children: ReactNode;
};

/** The screen structure of every drill: streak, mode, problem, and keypad or verdict. */
export function DrillFrame({
  drill,
  result,
  modeControl,
  pinnedProblem,
  keypad,
  scrollRef,
  children,
}: Props) {
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const { kind, startNextRound } = drill;
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <BackHeader
            title={DRILL_IDENTITIES[kind].title}
            onBack={navigation.goBack}
            trailing={<StreakBadge kind={kind} />}
          />
          {!isCompact && modeControl}
          {pinnedProblem}
        </>
      }
      footer={
        result ? (
          <>
            <Verdict isCorrect={isFullyCorrect(result)} detail={describeResult(result)} />
            <Button label="New problem" onPress={() => startNextRound()} />
          </>
        ) : (
          keypad
        )
      }
    >
      {children}
      {isCompact && !result && modeControl}
    </Screen>
  );
}
