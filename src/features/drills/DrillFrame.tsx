import type { ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';
import { formatAnswerTime, isFullyCorrect } from '../../domain/drills/drillStats';
import type { DrillResult } from '../../domain/history/drillAttempt';
import { useAppNavigation } from '../../routes';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { Verdict } from '../../ui/Verdict';
import { DrillHeader } from './DrillHeader';
import type { Drill } from './useDrill';
import { useIsCompact } from './useIsCompact';
import { getRemainingCount } from './useTarget';

/** Null for the first problem, which a screen reader reaches as part of the new screen. */
function describeNextProblem({ roundIndex, previousAnswer }: Drill, problemText: string) {
  if (roundIndex === 0) return null;
  return `${previousAnswer ? `Correct. ${previousAnswer.fact}. ` : ''}Next: ${problemText}`;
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

function ResultActions({ drill: { target, startNextRound } }: { drill: Drill }) {
  const navigation = useAppNavigation();
  if (getRemainingCount(target) > 0)
    return <Button label="New problem" onPress={() => startNextRound()} />;
  return (
    <ButtonRow
      buttons={[
        { label: 'Keep going', variant: 'secondary', onPress: () => startNextRound() },
        { label: 'Done', onPress: navigation.goBack },
      ]}
    />
  );
}

type Props = {
  drill: Drill;
  /** Announced to screen readers. */
  problemText: string;
  result: DrillResult | null;
  /** Selects the direction or level. It follows the problem where height is scarce. */
  modeControl?: ReactNode;
  /** Stays visible while the content scrolls. */
  pinnedProblem?: ReactNode;
  /** The footer until there is a `result`. It then stays mounted for the next problem. */
  keypad?: ReactNode;
  scrollRef: Ref<ScrollView>;
  /** Remounted for each problem. Android cannot focus an input in the commit that enables it. */
  children: ReactNode;
};

/** The screen structure of every drill: streak, mode, problem, and keypad or verdict. */
export function DrillFrame({
  drill,
  problemText,
  result,
  modeControl,
  pinnedProblem,
  keypad,
  scrollRef,
  children,
}: Props) {
  const isCompact = useIsCompact();
  useAnnouncement(result ? null : describeNextProblem(drill, problemText));
  return (
    <Screen
      scrollRef={scrollRef}
      contentKey={drill.roundIndex}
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
