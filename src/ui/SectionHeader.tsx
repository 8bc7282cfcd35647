import { StyleSheet } from 'react-native-unistyles';
import { Row } from './Stack';
import { Text } from './Text';
import { SIZES } from './theme/themes';
import { Touchable } from './Touchable';

type Props = { title: string; link?: { label: string; onPress: () => void } };

/** The negative margins extend the touch target of `link` into the gaps between cards. */
export function SectionHeader({ title, link }: Props) {
  return (
    <Row
      gap={0}
      box={{ minHeight: SIZES.touchTarget, marginTop: -4, marginBottom: -12, paddingHorizontal: 4 }}
    >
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
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
