import { View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import type { ExamActor } from '../../../domain/exam/examMachine';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/Stack';
import { SIZES } from '../../../ui/theme/themes';
import { ItemCounts } from './ItemCounts';
import { NAVIGATOR_PANE_WIDTH, NavigatorPane } from './NavigatorPane';
import { useExamItems } from './useExamItems';

export function NavigatorSidebar({ actor, onSubmit }: { actor: ExamActor; onSubmit: () => void }) {
  const insets = useSafeAreaInsets();
  const { items } = useExamItems(actor);
  return (
    <View style={styles.sidebar(insets)}>
      <Stack isFlexible box={{ width: NAVIGATOR_PANE_WIDTH }}>
        <ItemCounts items={items} />
        <NavigatorPane actor={actor} />
        <Button label="Review and submit" variant="secondary" onPress={onSubmit} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sidebar: (insets: EdgeInsets) => ({
    paddingTop: insets.top + SIZES.screenMargin,
    paddingLeft: SIZES.screenMargin,
    paddingRight: insets.right + SIZES.screenMargin,
    paddingBottom: Math.max(insets.bottom, 12),
    borderLeftWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  }),
}));
