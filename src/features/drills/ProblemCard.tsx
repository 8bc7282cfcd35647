import type { ReactNode } from 'react';
import type { ChoiceProblem } from '../../domain/drills/choiceProblem';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { HeroCard } from '../../ui/HeroCard';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { useFittedVariant } from './useFittedVariant';
import { useFreeHeight } from './useFreeHeight';
import { useIsCompact } from './useIsCompact';

type Props = Pick<ChoiceProblem, 'subject' | 'prompt'> & {
  isAnswered: boolean;
  children?: ReactNode;
};

/** An address to calculate with is on the hero gradient, and an item to recall is on a plain card. */
export function ProblemCard({
  subject: { kind, text, badge },
  prompt,
  isAnswered,
  children,
}: Props) {
  const isCompact = useIsCompact();
  const { isTablet } = useLayout();
  const freeHeight = useFreeHeight();
  const isHero = kind === 'address';
  const isSentence = kind === 'sentence';
  const isMonospace = isHero || kind === 'number';
  const { variant, onLayout } = useFittedVariant(
    text,
    isCompact || (isHero && !isTablet) ? 'title' : 'display',
    isMonospace,
  );
  const paddingVertical = isHero ? 12 : 24;
  const content = (
    <Stack
      gap={4}
      align="center"
      justify="center"
      box={isCompact ? undefined : { paddingVertical, minHeight: isAnswered ? 0 : freeHeight }}
    >
      {badge !== undefined && !isCompact && <Badge label={badge} />}
      <Text
        role="heading"
        variant={isSentence ? 'subheading' : variant}
        weight={isHero ? 'medium' : undefined}
        color={isHero ? 'heroText' : 'text'}
        align={isHero ? 'left' : 'center'}
        isMonospace={isMonospace}
      >
        {text}
      </Text>
      <Text
        variant={isCompact ? 'caption' : 'label'}
        color={isHero ? 'heroTextSecondary' : 'textSecondary'}
        align="center"
      >
        {prompt}
      </Text>
      {children}
    </Stack>
  );
  return (
    <Stack onLayout={onLayout}>
      {isHero ? (
        <HeroCard padding={12}>{content}</HeroCard>
      ) : (
        <Card paddingVertical={12} paddingHorizontal={12}>
          {content}
        </Card>
      )}
    </Stack>
  );
}
