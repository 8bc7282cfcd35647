import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from './Stack';
import { SIZES } from './theme/themes';
import { ColumnWidthContext, useLayout } from './useLayout';

export const COLUMN_GAP = 20;

/** Two columns where they fit, and otherwise `first` above `second`. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isWide } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - left - right;
  const margins = 2 * SIZES.screenMargin;
  const columnWidth = (Math.min(safeWidth - margins, SIZES.wideWidth) - COLUMN_GAP) / 2;
  return (
    <ColumnWidthContext value={isWide ? columnWidth + margins : null}>
      <Stack isHorizontal={isWide} gap={isWide ? COLUMN_GAP : 12}>
        <Stack isFlexible={isWide}>{first}</Stack>
        <Stack isFlexible={isWide}>{second}</Stack>
      </Stack>
    </ColumnWidthContext>
  );
}
