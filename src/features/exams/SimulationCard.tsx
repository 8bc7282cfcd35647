import { formatPercent } from '../../components/stats/scoreAppearance';
import { EXAM_FORMATS } from '../../domain/exam/examFormats';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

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
        <Figure value={questionCount} label="questions" />
        <Figure value={minuteCount} label="minutes" />
        {lastScorePercent !== undefined && (
          <Figure value={formatPercent(lastScorePercent)} label="last score" />
        )}
      </Row>
      <Button variant="hero" label="Start simulation" onPress={onStart} />
    </HeroCard>
  );
}
