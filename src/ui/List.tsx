import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
import { Stack } from './Stack';
import { SIZES } from './theme/themes';
import { useScrollDivider } from './useScrollDivider';

const COLUMN_BOX = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: SIZES.readingWidth + 2 * SIZES.screenMargin,
} as const;
const SECTION_BOX = { paddingBottom: SIZES.cardGap };
// LegendList takes plain style objects only.
const LIST_STYLE = { flex: 1 };
const CONTENT_STYLE = {
  paddingLeft: SIZES.screenMargin,
  paddingRight: SIZES.screenMargin,
  paddingTop: 4,
};
const FIRST_ROW_INDEXES = [0];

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
  isFirstRowSticky = false,
  listRef,
}: Props<Row>) {
  const { divider, onScroll } = useScrollDivider();
  return (
    <>
      {divider}
      <Stack isFlexible box={COLUMN_BOX}>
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
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onScroll={isFirstRowSticky ? undefined : onScroll}
          ListHeaderComponent={header && <Stack box={SECTION_BOX}>{header}</Stack>}
          ListFooterComponent={footer && <Stack box={SECTION_BOX}>{footer}</Stack>}
          style={LIST_STYLE}
          contentContainerStyle={CONTENT_STYLE}
        />
      </Stack>
    </>
  );
}
