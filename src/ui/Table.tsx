import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { Stack } from './Stack';
import {
  CARD_PADDING,
  COLUMN_GAP,
  getColumnWidths,
  getTableInset,
  NARROW_FONT_SIZE,
  REGULAR_FONT_SIZE,
} from './tableLayout';
import { Text } from './Text';
import { useLayout } from './useLayout';
import { useMeasuredWidth } from './useMeasuredWidth';

type Props = {
  columns: readonly string[];
  rows: readonly (readonly string[])[];
  /** Emphasizes the first cell of each row. */
  hasRowHeaders?: boolean;
};

/** Cells wrap between words. If the words alone are too wide, the table scrolls sideways. */
export function Table({ columns, rows, hasRowHeaders = false }: Props) {
  const { totalTextScale, isNarrow } = useLayout();
  const { width, onLayout } = useMeasuredWidth();
  const cellVariant = isNarrow && columns.length > 2 ? 'badge' : 'caption';
  const availableWidth = width - getTableInset(columns.length);
  const fontSize =
    (cellVariant === 'badge' ? NARROW_FONT_SIZE : REGULAR_FONT_SIZE) * totalTextScale;
  const columnWidths = getColumnWidths([columns, ...rows], availableWidth, fontSize);

  return (
    <Card paddingVertical={4} paddingHorizontal={CARD_PADDING} onLayout={onLayout}>
      <ScrollView horizontal bounces={false} tabIndex={0} persistentScrollbar>
        <View role="table">
          {[columns, ...rows].map((cells, rowIndex) => (
            <View key={rowIndex} role="row" style={styles.row(rowIndex > 0)}>
              {cells.map((cell, columnIndex) => {
                const isColumnHeader = rowIndex === 0;
                const isRowHeader = hasRowHeaders && columnIndex === 0;
                return (
                  <Stack
                    key={columnIndex}
                    role={isColumnHeader ? 'columnheader' : 'cell'}
                    box={{ width: columnWidths[columnIndex] }}
                  >
                    {isColumnHeader ? (
                      <Text variant="badge" color="textSecondary">
                        {cell}
                      </Text>
                    ) : (
                      <Text
                        variant={cellVariant}
                        weight={isRowHeader ? 'semibold' : 'regular'}
                        color={isRowHeader ? 'primary' : 'text'}
                      >
                        {cell}
                      </Text>
                    )}
                  </Stack>
                );
              })}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (hasDivider: boolean) => ({
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingVertical: 7,
    borderTopWidth: hasDivider ? 1 : 0,
    borderColor: theme.colors.border,
  }),
}));
