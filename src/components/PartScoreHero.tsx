import { HeroCard } from '../ui/HeroCard';
import { ProgressRing } from '../ui/ProgressRing';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { correctPartCount: number; partCount: number; caption: string; title: string };

/** The score of a PBQ or a lab ticket. */
export function PartScoreHero({ correctPartCount, partCount, caption, title }: Props) {
  return (
    <HeroCard padding={16}>
      <Row gap={16} accessible>
        <ProgressRing
          percent={(100 * correctPartCount) / partCount}
          diameter={70}
          strokeWidth={7}
          color={correctPartCount === partCount ? 'heroAccent' : 'heroWarning'}
          trackColor="heroTrack"
        >
          <Text variant="button" weight="bold" color="heroText" isTabular>
            {`${correctPartCount}/${partCount}`}
          </Text>
        </ProgressRing>
        <Stack gap={2} isFlexible>
          <Text variant="caption" color="heroTextSecondary">
            {caption}
          </Text>
          <Text role="heading" variant="heading" color="heroText">
            {title}
          </Text>
        </Stack>
      </Row>
    </HeroCard>
  );
}
