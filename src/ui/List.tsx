import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from './theme/themes';
import { useScrollDivider } from './useScrollDivider';

// LegendList takes plain style objects only.
const LIST_STYLE = { flex: 1 };
const CONTENT_STYLE = {
  paddingLeft: SIZES.screenMargin,
  paddingRight: SIZES.screenMargin,
  paddingTop: 4,
};
const FIRST_ROW_INDEXES = [0];
// Only LegendList's native scroll view accepts these props.
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

type Props<Row> = {
  rows: readonly Row[];
  getKey: (row: Row) => string;
  /** Rows render again whenever this function changes. */
  renderRow: (row: Row, index: number) => ReactElement;
  estimatedRowHeight: number;
  header?: ReactElement;
  /** Keeps the rows that a tall `header` pushes out of the viewport from the first render. */
  estimatedHeaderHeight?: number;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** Keeps the first row at the top while the others scroll. */
  isFirstRowSticky?: boolean;
  listRef?: Ref<LegendListRef>;
};

/** A virtualized list, for a `Screen` with `layout="list"`. */
export function List<Row>({
  rows,
  getKey,
  renderRow,
  estimatedRowHeight,
  header,
  estimatedHeaderHeight,
  footer,
  emptyState,
  isFirstRowSticky = false,
  listRef,
}: Props<Row>) {
  const { divider, onScroll } = useScrollDivider();
  return (
    <>
      {divider}
      <View style={styles.column}>
        <LegendList
          ref={listRef}
          data={rows}
          keyExtractor={getKey}
          renderItem={({ item, index }) => renderRow(item, index)}
          extraData={renderRow}
          estimatedItemSize={estimatedRowHeight}
          estimatedHeaderSize={estimatedHeaderHeight}
          stickyHeaderIndices={isFirstRowSticky ? FIRST_ROW_INDEXES : undefined}
          recycleItems={false}
          tabIndex={0}
          {...KEYBOARD_PROPS}
          onScroll={isFirstRowSticky ? undefined : onScroll}
          ListHeaderComponent={header && <View style={styles.section}>{header}</View>}
          ListFooterComponent={footer && <View style={styles.section}>{footer}</View>}
          ListEmptyComponent={emptyState}
          style={LIST_STYLE}
          contentContainerStyle={CONTENT_STYLE}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.readingWidth + 2 * SIZES.screenMargin,
    alignSelf: 'center',
  },
  section: { gap: SIZES.cardGap, paddingBottom: SIZES.cardGap },
});
