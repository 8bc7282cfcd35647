import { View } from 'react-native';
import { formatAddress } from '../../../domain/ipv4/address';
import { formatCidr, type Cidr } from '../../../domain/ipv4/subnet';
import { HeroCard } from '../../../ui/HeroCard';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useFittedVariant } from '../useFittedVariant';

export function CidrBanner({ cidr, isCompact }: { cidr: Cidr; isCompact: boolean }) {
  const { variant, onLayout } = useFittedVariant(formatCidr(cidr), 'figure', true);
  const typography = { variant, weight: 'medium', isMonospace: true } as const;
  return (
    <View onLayout={onLayout}>
      <HeroCard padding={12}>
        <Stack box={{ paddingVertical: isCompact ? 0 : 12 }}>
          <Text {...typography} role="heading" color="heroText" align="center">
            {formatAddress(cidr.address)}
            <Text {...typography} color="heroAccent">{`/${cidr.prefixLength}`}</Text>
          </Text>
        </Stack>
      </HeroCard>
    </View>
  );
}
