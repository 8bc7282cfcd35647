import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, type ReactNode } from 'react';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import { getElement } from '../../../domain/collections/arrays';
import {
  gradeSubnetField,
  SUBNET_FIELD_NAMES,
  type SubnetAnswer,
  type SubnetFieldName,
} from '../../../domain/drills/gradeSubnetField';
import { OCTET_NAMES } from '../../../domain/drills/notation';
import { listSolutionSteps, type SubnetProblem } from '../../../domain/drills/subnetProblem';
import { splitOctets, type Ipv4Address } from '../../../domain/ipv4/address';
import { getBoundaryOctet } from '../../../domain/ipv4/blocks';
import { formatCidr } from '../../../domain/ipv4/subnet';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Deferred } from '../../../ui/Deferred';
import { Keypad } from '../../../ui/Keypad';
import { Stack } from '../../../ui/Stack';
import { useKeypadInput } from '../../../ui/useKeypadInput';
import { useLayout } from '../../../ui/useLayout';
import { useScrollTo } from '../../../ui/useScrollTo';
import { DrillFrame } from '../DrillFrame';
import { SolutionCard } from '../SolutionCard';
import type { Drill } from '../useDrill';
import { useIsCompact } from '../useIsCompact';
import { useRound } from '../useRound';
import { BitView } from './BitView';
import { CidrBanner } from './CidrBanner';
import { SubnetField } from './SubnetField';
import { SubnetLeaveGuard } from './SubnetLeaveGuard';

/** Keeps the previous field's value visible above the active field. */
const FIELD_CLEARANCE = 44;
const ACTION_APPEARANCE = { variant: 'secondary', isSmall: true } as const;

/** The leading octets, which most answers repeat, and 255. */
function listShortcuts(address: Ipv4Address): string[] {
  const octets = splitOctets(address);
  return [...[1, 2, 3].map((count) => `${octets.slice(0, count).join('.')}.`), '255'];
}

type Props = {
  drill: Drill;
  problem: SubnetProblem;
  form: UseFormReturn<SubnetAnswer>;
  modeControl: ReactNode;
};

export function SubnetRound({ drill, problem: { itemKey, cidr }, form, modeControl }: Props) {
  const { result, isSolutionShown, showSolution, submitResults } = useRound(drill, itemKey);
  const { scrollRef, scrollToOffset, scrollToLayoutOnce } = useScrollTo(drill.roundIndex);
  const { isNarrow } = useLayout();
  const isCompact = useIsCompact();
  const fieldOffsetsRef = useRef(new Map<SubnetFieldName, number>());
  const { control, getValues, setValue, clearErrors, handleSubmit } = form;
  const { activeName, activateField, getFieldProps, keypadProps } = useKeypadInput<SubnetFieldName>(
    {
      initialName: 'network',
      resetKey: drill.roundIndex,
      getText: (name) => getValues(name),
      setText: (name, text) => {
        setValue(name, text);
        clearErrors(name);
      },
    },
  );

  function scrollToField(name: SubnetFieldName, clearance = 0) {
    scrollToOffset((fieldOffsetsRef.current.get(name) ?? 0) - clearance);
  }

  function activateNextField() {
    const nextIndex = SUBNET_FIELD_NAMES.findIndex((name) => name === activeName) + 1;
    const name = SUBNET_FIELD_NAMES[nextIndex] ?? 'network';
    activateField(name);
    scrollToField(name, FIELD_CLEARANCE);
  }

  function activateMalformedField(errors: FieldErrors<SubnetAnswer>) {
    const malformedName = SUBNET_FIELD_NAMES.find((name) => errors[name]) ?? 'network';
    activateField(malformedName);
    scrollToField(malformedName);
  }

  function submitAnswer(answer: SubnetAnswer) {
    const fieldResults = SUBNET_FIELD_NAMES.map(
      (name) => gradeSubnetField(cidr, name, answer[name]).status === 'correct',
    );
    activateField(null);
    submitResults(fieldResults);
    scrollToField(SUBNET_FIELD_NAMES[isCompact ? fieldResults.indexOf(false) : 0] ?? 'network');
  }

  function replaceKeypadWithSolution() {
    clearErrors();
    activateField(null);
    showSolution();
  }

  const checkAnswer = () => void handleSubmit(submitAnswer, activateMalformedField)();
  const octet = getBoundaryOctet(cidr);
  const solutionButton = {
    ...ACTION_APPEARANCE,
    label: 'Show working',
    icon: Lightbulb,
    onPress: replaceKeypadWithSolution,
  };
  const skipButton = {
    ...ACTION_APPEARANCE,
    label: 'New problem',
    icon: RefreshCw,
    onPress: () => drill.startNextRound(),
  };

  return (
    <DrillFrame
      drill={drill}
      problemText={formatCidr(cidr)}
      result={result}
      scrollRef={scrollRef}
      modeControl={!isSolutionShown && modeControl}
      pinnedProblem={<CidrBanner cidr={cidr} isCompact={isCompact || isSolutionShown} />}
      keypad={
        activeName === null && !result ? (
          <ButtonRow
            buttons={[
              { label: 'Keypad', variant: 'secondary', onPress: activateNextField },
              { label: 'Check', onPress: checkAnswer },
            ]}
          />
        ) : (
          <Keypad
            {...keypadProps}
            symbols={['.', '–']}
            shortcuts={listShortcuts(cidr.address)}
            onNextField={activateNextField}
            submitLabel="Check"
            onSubmit={checkAnswer}
          />
        )
      }
    >
      <Stack gap={8}>
        {SUBNET_FIELD_NAMES.map((name) => (
          <SubnetField
            key={name}
            {...getFieldProps(name)}
            name={name}
            control={control}
            cidr={cidr}
            isChecked={result !== null}
            onLayout={({ nativeEvent }) => fieldOffsetsRef.current.set(name, nativeEvent.layout.y)}
            onSubmitEditing={name === 'hostCount' ? checkAnswer : activateNextField}
          />
        ))}
      </Stack>
      {isSolutionShown && (
        <Deferred>
          <SolutionCard
            steps={listSolutionSteps(cidr)}
            badge={`${getElement(OCTET_NAMES, octet.index)} = ${octet.value}`}
            onLayout={result ? undefined : scrollToLayoutOnce}
          >
            <BitView octet={octet} />
          </SolutionCard>
        </Deferred>
      )}
      {!result && (
        <ButtonRow
          buttons={isSolutionShown ? [skipButton] : [solutionButton, skipButton]}
          isStacked={isNarrow}
        />
      )}
      {!result && <SubnetLeaveGuard control={control} />}
    </DrillFrame>
  );
}
