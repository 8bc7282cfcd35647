import { Icon } from './Icon';
import { RichText } from './RichText';
import { Stack } from './Stack';
import { getSquareBox, Surface } from './Surface';
import { Text } from './Text';
import { getVerdictAppearance } from './Verdict';

type Props = { isCorrect: boolean; caption: string; text: string; detail?: string };

/** Replaces a `Choice` once the answer is scored. */
export function ResultCard({ isCorrect, caption, text, detail }: Props) {
  const { icon, tone } = getVerdictAppearance(isCorrect);
  return (
    <Surface
      accessible
      isHorizontal
      background={`${tone}Subtle`}
      border={tone}
      radius="button"
      box={{ padding: 14 }}
    >
      <Surface background={tone} radius="pill" box={getSquareBox(22)}>
        <Icon icon={icon} color="surface" size={14} strokeWidth={3} />
      </Surface>
      <Stack gap={2} isFlexible>
        <Text variant="caption" weight="semibold" color={tone}>
          {caption}
        </Text>
        <RichText text={text} weight="semibold" />
        {detail !== undefined && <RichText text={detail} variant="label" color="textSecondary" />}
      </Stack>
    </Surface>
  );
}
