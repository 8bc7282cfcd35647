import { memo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { SubnetAnswer } from '../../../domain/drills/gradeSubnetField';
import { generateSubnetProblem } from '../../../domain/drills/subnetProblem';
import { useStoreState } from '../../../state/hooks';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useDrill } from '../useDrill';
import { SubnetRound } from './SubnetRound';

const LEVELS = [
  { value: 24, label: '/24–/30' },
  { value: 16, label: '/16–/30' },
  { value: 8, label: '/8–/30' },
] as const;

const EMPTY_ANSWER: SubnetAnswer = { network: '', broadcast: '', usableRange: '', hostCount: '' };

/** Memoized, because `useForm` renders its component a second time on mount. */
const SubnetRounds = memo(function SubnetRounds({ form }: { form: UseFormReturn<SubnetAnswer> }) {
  const level = useStoreState(({ settings }) => settings.minSubnetPrefixLength);
  const { drill, problem } = useDrill(
    'subnet',
    ({ settings, random }) => generateSubnetProblem(settings.minSubnetPrefixLength, random),
    form.reset,
  );
  return (
    <SubnetRound
      drill={drill}
      problem={problem}
      form={form}
      modeControl={
        <SegmentedControl
          label="Difficulty"
          segments={LEVELS}
          value={level}
          onChange={(value) => drill.changeSetting('minSubnetPrefixLength', value)}
        />
      }
    />
  );
});

export function SubnetDrill() {
  const form = useForm({ defaultValues: EMPTY_ANSWER, shouldFocusError: false });
  return <SubnetRounds form={form} />;
}
