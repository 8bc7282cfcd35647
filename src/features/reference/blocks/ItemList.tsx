import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { RichText } from '../../../ui/RichText';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { themes } from '../../../ui/theme/themes';
import { useLayout } from '../../../ui/useLayout';

const LINE_HEIGHT = themes.light.typeScale.body.lineHeight;

export function ItemList({ items, isOrdered }: { items: readonly string[]; isOrdered: boolean }) {
  const { totalTextScale } = useLayout();
  return (
    <Stack role="list" gap={8}>
      {items.map((item, index) => (
        <Row key={item} role="listitem" align="flex-start">
          {isOrdered ? (
            <View style={styles.number(LINE_HEIGHT * totalTextScale)}>
              <Text variant="badge" color="primary">
                {index + 1}
              </Text>
            </View>
          ) : (
            <Text aria-hidden weight="bold" color="primary">
              •
            </Text>
          )}
          <RichText text={item} isFlexible />
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  number: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.primarySubtle,
  }),
}));
