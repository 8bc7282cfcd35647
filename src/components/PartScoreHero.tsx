import { HeroCard } from '../ui/HeroCard';
import { ProgressRing } from '../ui/ProgressRing';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { getScoreAppearance } from './stats/scoreAppearance';

type Props = { correctPartCount: number; partCount: number; caption: string; title: string };

/** The score of a PBQ or a lab ticket. */
export function PartScoreHero({ correctPartCount, partCount, caption, title }: Props) {
  const percent = (100 * correctPartCount) / partCount;
  return (
    <HeroCard padding={16}>
      <Row gap={16} accessible>
        <ProgressRing
          percent={percent}
          diameter={70}
          strokeWidth={7}
          color={getScoreAppearance(percent).heroColor}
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
