import { useForm } from 'react-hook-form';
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

export function SubnetDrill() {
  const level = useStoreState(({ settings }) => settings.minSubnetPrefixLength);
  const form = useForm({ defaultValues: EMPTY_ANSWER, shouldFocusError: false });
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
}
