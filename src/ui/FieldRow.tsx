import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';
import { SIZES } from './theme/themes';
import { useLayout } from './useLayout';

const LABEL_WIDTH = 76;
const SIDE_LABEL_BOX = {
  alignSelf: 'flex-start',
  justifyContent: 'center',
  minHeight: SIZES.touchTarget,
} as const;

type Props = Pick<ViewProps, 'onLayout'> & { label: string; children: ReactNode };

/** A label beside its control, or above it on a narrow screen. */
export function FieldRow({ label, onLayout, children }: Props) {
  const { isNarrow, totalTextScale } = useLayout();
  return (
    <Stack gap={isNarrow ? 2 : 8} isHorizontal={!isNarrow} onLayout={onLayout}>
      <Stack
        box={isNarrow ? undefined : { ...SIDE_LABEL_BOX, width: LABEL_WIDTH * totalTextScale }}
      >
        <Text variant="caption" weight="semibold" color="textSecondary">
          {label}
        </Text>
      </Stack>
      <Stack isFlexible={!isNarrow}>{children}</Stack>
    </Stack>
  );
}
