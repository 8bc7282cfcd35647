import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from './Chip';
import type { Segment } from './SegmentedControl';
import { Row } from './Stack';
import { SIZES } from './theme/themes';
import { useLayout } from './useLayout';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  filters: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice among more values than a `SegmentedControl` holds. Wraps on a tablet, else scrolls. */
export function FilterChips<Value>({ label, filters, value, onChange }: Props<Value>) {
  const { isTablet } = useLayout();
  const chips = filters.map((filter) => (
    <Chip
      key={String(filter.value)}
      label={filter.label}
      isSelected={filter.value === value}
      onPress={() => onChange(filter.value)}
    />
  ));
  if (isTablet) {
    return (
      <Row role="radiogroup" aria-label={label} gap={8} isWrapping>
        {chips}
      </Row>
    );
  }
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
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.screenMargin },
  chips: { gap: 8, paddingHorizontal: SIZES.screenMargin },
});
