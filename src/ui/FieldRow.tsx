import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Stack } from './Stack';
import { Text } from './Text';
import { SIZES } from './theme/themes';
import { useLayout } from './useLayout';

const LABEL_WIDTH = 76;

type Props = Pick<ViewProps, 'onLayout'> & { label: string; children: ReactNode };

/** A label beside its control, or above it on a narrow screen. */
export function FieldRow({ label, onLayout, children }: Props) {
  const { isNarrow, totalTextScale } = useLayout();
  return (
    <Stack gap={isNarrow ? 2 : 8} isHorizontal={!isNarrow} onLayout={onLayout}>
      <View style={!isNarrow && styles.sideLabel(totalTextScale)}>
        <Text variant="caption" weight="semibold" color="textSecondary">
          {label}
        </Text>
      </View>
      <Stack isFlexible={!isNarrow}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideLabel: (textScale: number) => ({
    alignSelf: 'flex-start',
    justifyContent: 'center',
    width: LABEL_WIDTH * textScale,
    minHeight: SIZES.touchTarget,
  }),
});
