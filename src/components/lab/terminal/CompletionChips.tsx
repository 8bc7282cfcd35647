import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Completion } from '../../../domain/terminal/completions';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme/themes';

const CHIP_GAP = 8;
/** Half of a fourth row shows that the chips scroll. A constant height prevents a layout shift. */
const WRAPPED_HEIGHT = 3.5 * SIZES.touchTarget + 3 * CHIP_GAP;

type Props = {
  completions: Completion[];
  isSingleRow: boolean;
  onSelect: (input: string) => void;
};

export function CompletionChips({ completions, isSingleRow, onSelect }: Props) {
  return (
    <View style={styles.frame(isSingleRow)}>
      {completions.length === 0 ? (
        <Text variant="caption" color="textSecondary" align="center">
          No more suggestions. Tap Run.
        </Text>
      ) : (
        <ScrollView
          horizontal={isSingleRow}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <View style={styles.chips(isSingleRow)}>
            {completions.map(({ token, label, input }) => (
              <Chip
                key={token}
                aria-label={label ? `${token}, ${label}` : token}
                label={token}
                caption={label}
                isMonospace
                onPress={() => onSelect(input)}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: (isSingleRow: boolean) => ({
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    height: isSingleRow ? undefined : WRAPPED_HEIGHT,
  }),
  chips: (isSingleRow: boolean) => ({
    flexDirection: 'row',
    flexWrap: isSingleRow ? 'nowrap' : 'wrap',
    gap: CHIP_GAP,
  }),
});
