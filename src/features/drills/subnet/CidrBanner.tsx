import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatAddress } from '../../../domain/ipv4/address';
import { formatCidr, type Cidr } from '../../../domain/ipv4/subnet';
import { HeroCard } from '../../../ui/HeroCard';
import { Text } from '../../../ui/Text';
import { useFittedVariant } from '../useFittedVariant';

export function CidrBanner({ cidr, isCompact }: { cidr: Cidr; isCompact: boolean }) {
  const { variant, onLayout } = useFittedVariant(formatCidr(cidr), 'figure', true);
  const typography = { variant, weight: 'medium', isMonospace: true } as const;
  return (
    <View onLayout={onLayout}>
      <HeroCard padding={12}>
        <View style={styles.line(isCompact)}>
          <Text {...typography} role="heading" color="heroText" align="center">
            {formatAddress(cidr.address)}
            <Text {...typography} color="heroAccent">{`/${cidr.prefixLength}`}</Text>
          </Text>
        </View>
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({
  line: (isCompact: boolean) => ({ paddingVertical: isCompact ? 0 : 12 }),
});
