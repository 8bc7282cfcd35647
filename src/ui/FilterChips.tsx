import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from './Chip';
import type { Segment } from './SegmentedControl';
import { SIZES } from './theme/themes';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  filters: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice among more values than a `SegmentedControl` holds. Scrolls to the screen's edges. */
export function FilterChips<Value>({ label, filters, value, onChange }: Props<Value>) {
  return (
    <ScrollView
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {filters.map((filter) => (
        <Chip
          key={String(filter.value)}
          label={filter.label}
          isSelected={filter.value === value}
          onPress={() => onChange(filter.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.screenMargin },
  chips: { gap: 8, paddingHorizontal: SIZES.screenMargin },
});
