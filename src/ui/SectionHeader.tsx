import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';
import { SIZES } from './theme/themes';
import { Touchable } from './Touchable';

type Props = { title: string; link?: { label: string; onPress: () => void } };

export function SectionHeader({ title, link }: Props) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="subheading" isFlexible>
        {title}
      </Text>
      {link && (
        <Touchable onPress={link.onPress} style={styles.link}>
          <Text variant="control" color="primary">
            {link.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the link's touch target extend into the gaps between cards.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginTop: -4,
    marginBottom: -12,
    paddingHorizontal: 4,
  },
  link: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
