import { ScrollView } from 'react-native';
import { Card } from './Card';
import { Stack } from './Stack';
import { Surface } from './Surface';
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

const ROW_BOX = { gap: COLUMN_GAP, paddingVertical: 7, borderWidth: 0 };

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
        <Stack role="table" gap={0}>
          {[columns, ...rows].map((cells, rowIndex) => (
            <Surface
              key={rowIndex}
              role="row"
              isHorizontal
              border="border"
              box={{ ...ROW_BOX, borderTopWidth: rowIndex > 0 ? 1 : 0 }}
            >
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
            </Surface>
          ))}
        </Stack>
      </ScrollView>
    </Card>
  );
}
