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

export function SubnetDrill() {
  const level = useStoreState(({ settings }) => settings.minSubnetPrefixLength);
  const { drill, problem } = useDrill('subnet', ({ settings, random }) =>
    generateSubnetProblem(settings.minSubnetPrefixLength, random),
  );
  return (
    <SubnetRound
      key={drill.roundIndex}
      drill={drill}
      problem={problem}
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
