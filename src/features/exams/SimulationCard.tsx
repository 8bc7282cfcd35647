import { formatPercent } from '../../components/stats/formatPercent';
import { EXAM_FORMATS, PBQ_SIMULATION } from '../../domain/exam/examFormats';
import { useActions, useStoreState } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { Row, Stack } from '../../ui/Stack';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { PbqWeightingNote } from './PbqWeightingNote';

function Figure({ value, label }: { value: string | number; label: string }) {
  return (
    <Stack gap={0} accessible>
      <Text variant="title" color="heroText" isTabular>
        {value}
      </Text>
      <Text variant="caption" color="heroTextSecondary">
        {label}
      </Text>
    </Stack>
  );
}

type Props = { lastScorePercent: number | undefined; onStart: () => void };

export function SimulationCard({ lastScorePercent, onStart }: Props) {
  const includesPbqs = useStoreState(({ settings }) => settings.includesPbqs);
  const { updateSettings } = useActions();
  const { title, questionCount, minuteCount } = EXAM_FORMATS.simulation;
  return (
    <HeroCard>
      <Stack gap={0}>
        <Text role="heading" variant="heading" color="heroText">
          {title}
        </Text>
        <Text variant="caption" color="heroTextSecondary">
          Full length, weighted like the real exam.
        </Text>
      </Stack>
      <Row gap={24} isWrapping>
        {includesPbqs ? (
          <Figure value={PBQ_SIMULATION.taskCount + PBQ_SIMULATION.questionCount} label="items" />
        ) : (
          <Figure value={questionCount} label="questions" />
        )}
        <Figure value={minuteCount} label="minutes" />
        {lastScorePercent !== undefined && (
          <Figure value={formatPercent(lastScorePercent)} label="last score" />
        )}
      </Row>
      <Switch
        background="hero"
        label="Include PBQs"
        caption={`${PBQ_SIMULATION.taskCount} performance-based questions, then ${PBQ_SIMULATION.questionCount} multiple choice`}
        value={includesPbqs}
        onChange={(value) => updateSettings({ includesPbqs: value })}
      />
      {includesPbqs && <PbqWeightingNote />}
      <Button variant="hero" label="Start simulation" onPress={onStart} />
    </HeroCard>
  );
}
