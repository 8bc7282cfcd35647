import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProblem } from '../../domain/drills/choiceProblem';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { HeroCard } from '../../ui/HeroCard';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useFittedVariant } from './useFittedVariant';
import { useIsCompact } from './useIsCompact';

type Props = Pick<ChoiceProblem, 'subject' | 'prompt'> & { children?: ReactNode };

/** An address to calculate with is on the hero gradient, and an item to recall is on a plain card. */
export function ProblemCard({ subject: { kind, text, badge }, prompt, children }: Props) {
  const isCompact = useIsCompact();
  const isHero = kind === 'address';
  const isSentence = kind === 'sentence';
  const isMonospace = isHero || kind === 'number';
  const { variant, onLayout } = useFittedVariant(
    text,
    isCompact || isHero ? 'title' : 'display',
    isMonospace,
  );
  const content = (
    <Stack gap={4} align="center" box={{ paddingVertical: isCompact ? 0 : isHero ? 12 : 24 }}>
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
    <View onLayout={onLayout}>
      {isHero ? (
        <HeroCard padding={12}>{content}</HeroCard>
      ) : (
        <Card paddingVertical={12} paddingHorizontal={12}>
          {content}
        </Card>
      )}
    </View>
  );
}
