import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { SIZES } from './theme/themes';

type TabHeaderProps = { title: string; caption?: string; trailing?: ReactNode };

/** The large title of a tab's first screen. */
export function TabHeader({ title, caption, trailing }: TabHeaderProps) {
  return (
    <View style={styles.tabHeader}>
      <Stack gap={0} isFlexible>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Stack>
      {trailing}
    </View>
  );
}

type BackHeaderProps = { title: string; onBack: () => void; trailing?: ReactNode };

export function BackHeader({ title, onBack, trailing }: BackHeaderProps) {
  return (
    <Row gap={8}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <Text role="heading" variant="subheading" align="center" numberOfLines={2} isFlexible>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: SIZES.touchTarget },
  trailing: { minWidth: SIZES.touchTarget, alignItems: 'flex-end' },
});
