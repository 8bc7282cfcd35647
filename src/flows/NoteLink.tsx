import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native-unistyles';
import { useAppNavigation } from '../routes';
import { Icon } from '../ui/Icon';
import { Chevron } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { SIZES } from '../ui/theme/themes';
import { Touchable } from '../ui/Touchable';

export function NoteLink({ topic, label }: { topic: string; label: string }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`Read the note: ${label}`}
      onPress={() => navigation.push('TopicNote', { topic })}
      style={styles.link}
    >
      <Icon icon={BookOpen} color="primary" size={18} />
      <Text variant="caption" weight="medium" color="primary" isFlexible>
        {label}
      </Text>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingVertical: 4,
  },
});
