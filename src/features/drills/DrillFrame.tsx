import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';
import { formatAnswerTime, isFullyCorrect } from '../../domain/drills/drillStats';
import type { DrillResult } from '../../domain/history/drillAttempt';
import { useAppNavigation } from '../../routes';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useResultAnnouncement } from '../../ui/useResultAnnouncement';
import { Verdict } from '../../ui/Verdict';
import { DrillHeader } from './DrillHeader';
import type { Drill, PreviousAnswer } from './useDrill';
import { useIsCompact } from './useIsCompact';
import { getRemainingCount } from './useTarget';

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
  const score = fieldCount > 1 ? `${correctFieldCount} of ${fieldCount} correct` : 'Answered';
  return isAssisted
    ? `${score} with the working. Streak unchanged.`
    : `${score} in ${formatAnswerTime(durationMs)}`;
}

function ResultActions({ drill: { target, clearTarget, startNextRound } }: { drill: Drill }) {
  const navigation = useAppNavigation();

  function continueWithoutTarget() {
    clearTarget();
    startNextRound();
  }

  if (getRemainingCount(target) > 0)
    return <Button label="New problem" onPress={() => startNextRound()} />;
  return (
    <ButtonRow
      buttons={[
        { label: 'Keep going', variant: 'secondary', onPress: continueWithoutTarget },
        { label: 'Done', onPress: navigation.goBack },
      ]}
    />
  );
}

type Props = {
  drill: Drill;
  result: DrillResult | null;
  /** Selects the direction or level. It follows the problem where height is scarce. */
  modeControl?: ReactNode;
  /** Stays visible while the content scrolls. */
  pinnedProblem?: ReactNode;
  /** The footer until there is a `result`. It then stays mounted for the next problem. */
  keypad?: ReactNode;
  scrollRef: Ref<ScrollView>;
  contentKey?: number;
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
  contentKey,
  children,
}: Props) {
  const isCompact = useIsCompact();
  return (
    <Screen
      scrollRef={scrollRef}
      contentKey={contentKey}
      header={
        <>
          <DrillHeader drill={drill} isAnswered={result !== null} />
          {!isCompact && modeControl}
          {pinnedProblem}
        </>
      }
      hasTallFooter
      footer={
        (result || keypad) && (
          <>
            {result && (
              <>
                <Verdict isCorrect={isFullyCorrect(result)} detail={describeResult(result)} />
                <ResultActions drill={drill} />
              </>
            )}
            <Stack aria-hidden={result !== null} box={{ display: result ? 'none' : 'flex' }}>
              {keypad}
            </Stack>
          </>
        )
      }
    >
      {children}
      {isCompact && !result && modeControl}
    </Screen>
  );
}
