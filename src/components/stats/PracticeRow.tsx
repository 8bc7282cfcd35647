import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useLayout } from '../../ui/useLayout';

type Props = { title: string; subtitle: string; leading?: ReactNode; onPress: () => void };

/** A row that starts practice on its subject. */
export function PracticeRow({ leading, ...props }: Props) {
  const { isNarrowWithLargeText } = useLayout();
  return (
    <ListRow
      {...props}
      leading={!isNarrowWithLargeText && leading}
      aria-label={`Practice ${props.title}, ${props.subtitle}`}
      trailing={
        <View style={styles.playMark}>
          <Icon icon={Play} color="primary" size={18} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  playMark: {
    padding: 12,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.primarySubtle,
  },
}));
