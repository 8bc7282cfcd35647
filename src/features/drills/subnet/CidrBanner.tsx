import { formatAddress } from '../../../domain/ipv4/address';
import { formatCidr, type Cidr } from '../../../domain/ipv4/subnet';
import { HeroCard } from '../../../ui/HeroCard';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useLayout } from '../../../ui/useLayout';
import { useFittedVariant } from '../useFittedVariant';
import { useFreeHeight } from '../useFreeHeight';

const LARGE_BANNER_HEIGHT = 160;

export function CidrBanner({ cidr, isCompact }: { cidr: Cidr; isCompact: boolean }) {
  const { isTablet } = useLayout();
  const isLarge = useFreeHeight() > LARGE_BANNER_HEIGHT && isTablet;
  const paddingVertical = isLarge ? 40 : 12;
  const { variant, onLayout } = useFittedVariant(
    formatCidr(cidr),
    isLarge ? 'display' : 'figure',
    true,
  );
  const typography = { variant, weight: 'medium', isMonospace: true } as const;
  return (
    <Stack onLayout={onLayout}>
      <HeroCard padding={12}>
        <Stack box={isCompact ? undefined : { paddingVertical }}>
          <Text {...typography} role="heading" color="heroText" align="center">
            {formatAddress(cidr.address)}
            <Text {...typography} color="heroAccent">{`/${cidr.prefixLength}`}</Text>
          </Text>
        </Stack>
      </HeroCard>
    </Stack>
  );
}
