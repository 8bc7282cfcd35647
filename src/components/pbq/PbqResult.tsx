import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useMemo, type ReactNode } from 'react';
import type { PbqAnswer } from '../../domain/pbq/answer';
import { scorePbq, type PartResult } from '../../domain/pbq/scorePbq';
import type { PbqTask } from '../../domain/pbq/task';
import { Callout } from '../../ui/Callout';
import { Card } from '../../ui/Card';
import { Deferred } from '../../ui/Deferred';
import { IconTile } from '../../ui/IconTile';
import { RichText } from '../../ui/RichText';
import { Row, Stack } from '../../ui/Stack';
import { Surface } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme/colors';
import { getVerdictAppearance } from '../../ui/Verdict';
import { TopologyDiagram } from '../topology/TopologyDiagram';
import { OrderResult } from './order/OrderResult';
import { TaskScenario } from './TaskScenario';

/** About as many parts as a phone's viewport shows below the scenario. */
const INITIAL_PART_COUNT = 2;

type AnswerBoxProps = { caption: string; lines: readonly string[]; tone: Tone; note?: string };

function AnswerBox({ caption, lines, tone, note }: AnswerBoxProps) {
  return (
    <Surface
      gap={2}
      background={`${tone}Subtle`}
      radius="field"
      box={{ paddingHorizontal: 12, paddingVertical: 8 }}
    >
      <Text variant="caption" weight="semibold" color={tone}>
        {caption}
      </Text>
      {lines.map((line) => (
        <RichText key={line} text={line} variant="label" weight="medium" />
      ))}
      {note !== undefined && <RichText text={note} variant="caption" color={tone} />}
    </Surface>
  );
}

function PartCard({ part, expectedCaption }: { part: PartResult; expectedCaption: string }) {
  const { icon, tone, label } = getVerdictAppearance(part.isCorrect);
  return (
    <Card accessible gap={8}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Stack gap={0} isFlexible>
          <Text variant="caption" weight="semibold" color={tone}>
            {label}
          </Text>
          <RichText text={part.label} variant="label" weight="semibold" />
        </Stack>
      </Row>
      <AnswerBox
        caption="Your answer"
        lines={part.answerLines.length > 0 ? part.answerLines : ['Not answered']}
        tone={tone}
        note={part.failureReason}
      />
      {!part.isCorrect && (
        <AnswerBox caption={expectedCaption} lines={part.expectedLines} tone="success" />
      )}
      <RichText text={part.explanation} variant="label" color="textSecondary" />
    </Card>
  );
}

type Props = { task: PbqTask; answer: PbqAnswer | null; references: ReactNode };

/** The content of a `Screen`: the scenario, then each part's result and explanation. */
export function PbqResult({ task, answer, references }: Props) {
  const { parts } = useMemo(() => scorePbq(task, answer), [task, answer]);
  const expectedCaption = task.kind === 'config' ? 'Correct answer (example)' : 'Correct answer';
  const resultViews =
    task.kind === 'order'
      ? [<OrderResult key="order" parts={parts} />]
      : parts.map((part) => (
          <PartCard key={part.id} part={part} expectedCaption={expectedCaption} />
        ));
  return (
    <Stack>
      <TaskScenario task={task} />
      {task.kind === 'config' && <TopologyDiagram topology={task.topology} />}
      {resultViews.slice(0, INITIAL_PART_COUNT)}
      <Deferred>
        {resultViews.slice(INITIAL_PART_COUNT)}
        <Callout icon={Lightbulb} tone="primary" title="Remember" message={task.explanation} />
        {references}
      </Deferred>
    </Stack>
  );
}
