import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { useLayout } from './useLayout';

/** Two columns where they fit, and otherwise `first` above `second`. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <Stack isHorizontal={isWide} gap={isWide ? 20 : 12}>
      <Stack isFlexible={isWide}>{first}</Stack>
      <Stack isFlexible={isWide}>{second}</Stack>
    </Stack>
  );
}
