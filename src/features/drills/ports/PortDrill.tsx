import { portFacts } from '../../../catalog/ports';
import { countWhere } from '../../../domain/collections/arrays';
import { generatePortProblem } from '../../../domain/drills/ports';
import { useStoreState } from '../../../state/hooks';
import { Card } from '../../../ui/Card';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Stack } from '../../../ui/Stack';
import { Switch } from '../../../ui/Switch';
import { ChoiceRound } from '../ChoiceRound';
import { useDrill } from '../useDrill';
import { TypedPortRound } from './TypedPortRound';

const DIRECTIONS = [
  { value: 'portToProtocol', label: 'Port → protocol' },
  { value: 'protocolToPort', label: 'Protocol → port' },
  { value: 'mixed', label: 'Mixed' },
] as const;

const EXTRA_PROTOCOL_COUNT = countWhere(portFacts, ({ isInObjectives }) => !isInObjectives);

export function PortDrill() {
  const { portDirection, hasExtraPorts } = useStoreState(({ settings }) => settings);
  const { drill, problem } = useDrill('port', ({ settings, attempts, random }) =>
    generatePortProblem(portFacts, settings, attempts, random),
  );
  const modeControl = (
    <SegmentedControl
      label="Direction"
      segments={DIRECTIONS}
      value={portDirection}
      onChange={(value) => drill.changeSetting('portDirection', value)}
    />
  );
  const extrasSwitch = (
    <Stack box={{ marginTop: 'auto' }}>
      <Card paddingVertical={8}>
        <Switch
          label="Extra protocols"
          caption={`${EXTRA_PROTOCOL_COUNT} more that are not in the exam’s port list`}
          value={hasExtraPorts}
          onChange={(value) => drill.changeSetting('hasExtraPorts', value)}
        />
      </Card>
    </Stack>
  );
  return 'fact' in problem ? (
    <TypedPortRound drill={drill} problem={problem} modeControl={modeControl}>
      {extrasSwitch}
    </TypedPortRound>
  ) : (
    <ChoiceRound drill={drill} problem={problem} modeControl={modeControl}>
      {extrasSwitch}
    </ChoiceRound>
  );
}
