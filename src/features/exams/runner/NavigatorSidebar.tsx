import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import type { ExamActor } from '../../../domain/exam/examMachine';
import { Button } from '../../../ui/Button';
import { SIZES } from '../../../ui/theme/themes';
import { ItemCounts } from './ItemCounts';
import { NavigatorGrid } from './NavigatorGrid';
import { useExamItems } from './useExamItems';

const GRID_WIDTH = 272;

export function NavigatorSidebar({ actor, onSubmit }: { actor: ExamActor; onSubmit: () => void }) {
  const insets = useSafeAreaInsets();
  const { items, currentIndex, openItem } = useExamItems(actor);
  return (
    <View style={styles.sidebar(insets)}>
      <ScrollView contentContainerStyle={styles.section}>
        <ItemCounts items={items} />
        <NavigatorGrid
          items={items}
          currentIndex={currentIndex}
          width={GRID_WIDTH}
          onOpen={openItem}
        />
      </ScrollView>
      <View style={styles.section}>
        <Button label="Review and submit" variant="secondary" onPress={onSubmit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sidebar: (insets: EdgeInsets) => ({
    gap: SIZES.cardGap,
    paddingTop: insets.top + SIZES.screenMargin,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, 12),
    borderLeftWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  }),
  section: {
    width: GRID_WIDTH + 2 * SIZES.screenMargin,
    gap: SIZES.cardGap,
    paddingHorizontal: SIZES.screenMargin,
  },
}));
