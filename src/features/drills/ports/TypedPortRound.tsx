import type { ReactNode } from 'react';
import { formatTransport } from '../../../domain/content/port';
import {
  describePortFact,
  gradePorts,
  INVALID_PORTS_MESSAGE,
  type TypedPortProblem,
} from '../../../domain/drills/ports';
import { isFullyCorrect } from '../../../domain/drills/drillStats';
import { Keypad } from '../../../ui/Keypad';
import { ResultCard } from '../../../ui/ResultCard';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useKeyedState } from '../../../ui/useKeyedState';
import { useKeypadInput } from '../../../ui/useKeypadInput';
import { useScrollTo } from '../../../ui/useScrollTo';
import { DrillFrame } from '../DrillFrame';
import { PreviousAnswerLine } from '../PreviousAnswerLine';
import { ProblemCard } from '../ProblemCard';
import type { Drill } from '../useDrill';
import { useRound } from '../useRound';

const PROMPT = 'Which port does it use?';

type Props = {
  drill: Drill;
  problem: TypedPortProblem;
  modeControl: ReactNode;
  children: ReactNode;
};

type Input = { text: string; errorMessage?: string };

function getInputHint(portCount: number): string {
  if (portCount === 1) return 'Type the port number';
  return portCount === 2 ? 'Type either port, or both as a/b' : 'Type any of its ports';
}

export function TypedPortRound({
  drill,
  problem: { itemKey, fact },
  modeControl,
  children,
}: Props) {
  const { result, submitResults } = useRound(drill, itemKey);
  const { scrollRef, scrollToLayout } = useScrollTo();
  const [{ text, errorMessage }, setInput] = useKeyedState<Input>(drill.roundIndex, { text: '' });
  const { getFieldProps, keypadProps } = useKeypadInput({
    initialName: 'port',
    resetKey: drill.roundIndex,
    getText: () => text,
    setText: (_, editedText) => setInput({ text: editedText }),
  });

  function checkAnswer() {
    const grade = gradePorts(fact, text);
    if (grade === 'malformed') setInput({ text, errorMessage: INVALID_PORTS_MESSAGE });
    else if (grade === 'correct') submitResults([true], describePortFact(fact));
    else submitResults([grade === 'alternate']);
  }

  return (
    <DrillFrame
      drill={drill}
      problemText={`${fact.protocol}. ${PROMPT}`}
      result={result}
      modeControl={modeControl}
      scrollRef={scrollRef}
      keypad={
        <Keypad {...keypadProps} symbols={['/']} submitLabel="Check" onSubmit={checkAnswer} />
      }
    >
      <ProblemCard
        subject={{ kind: 'name', text: fact.protocol, badge: formatTransport(fact) }}
        prompt={fact.fullName === fact.protocol ? PROMPT : fact.fullName}
        isAnswered={result !== null}
      >
        <Stack box={{ width: '100%', maxWidth: 240, marginTop: 12, marginBottom: 4 }}>
          <TextField
            {...getFieldProps('port')}
            label="Port"
            value={text}
            variant="figure"
            isCentered
            editable={!result}
            isCorrect={result ? isFullyCorrect(result) : undefined}
            errorMessage={errorMessage}
            submitBehavior="submit"
            onSubmitEditing={checkAnswer}
          />
        </Stack>
        {!result && !errorMessage && (
          <Text variant="caption" color="textSecondary" align="center">
            {getInputHint(fact.ports.length)}
          </Text>
        )}
      </ProblemCard>
      {result && (
        <Stack onLayout={scrollToLayout}>
          <ResultCard
            isCorrect
            caption={isFullyCorrect(result) ? 'On the exam' : 'Correct answer'}
            text={describePortFact(fact)}
            detail={fact.note}
          />
        </Stack>
      )}
      {!result && drill.previousAnswer && <PreviousAnswerLine {...drill.previousAnswer} />}
      {!result && children}
    </DrillFrame>
  );
}
