import type { PartResult } from '../../../domain/pbq/scorePbq';
import { Icon } from '../../../ui/Icon';
import { ListCard } from '../../../ui/ListCard';
import { RichText } from '../../../ui/RichText';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Row, Stack } from '../../../ui/Stack';
import { StepNumber } from '../../../ui/StepNumber';
import { Text } from '../../../ui/Text';
import { getVerdictAppearance } from '../../../ui/Verdict';

function StepResult({ part, position }: { part: PartResult; position: number }) {
  const { icon, tone, label } = getVerdictAppearance(part.isCorrect);
  const [answerLine = 'Not answered'] = part.answerLines;
  return (
    <Row accessible align="stretch" box={{ paddingVertical: 12 }}>
      <StepNumber number={position} variant="tinted" />
      <Stack gap={4} isFlexible>
        <RichText text={part.label} variant="label" weight="semibold" />
        <Row gap={4} align="flex-start">
          <Icon icon={icon} color={tone} size={18} />
          <Text variant="caption" weight="semibold" color={tone} isFlexible>
            {`${label} · ${answerLine}`}
          </Text>
        </Row>
        <RichText text={part.explanation} variant="caption" color="textSecondary" />
      </Stack>
    </Row>
  );
}

/** `parts` are in the correct order. */
export function OrderResult({ parts }: { parts: readonly PartResult[] }) {
  return (
    <>
      <SectionHeader title="Correct order" />
      <ListCard>
        {parts.map((part, index) => (
          <StepResult key={part.id} part={part} position={index + 1} />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        A step counts in its own position, or straight after the step it should follow.
      </Text>
    </>
  );
}
