import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SIZES } from '../../ui/theme/themes';
import { Touchable } from '../../ui/Touchable';
import { useLayout } from '../../ui/useLayout';
import { formatPercent } from './formatPercent';
import { getScoreAppearance } from './scoreAppearance';

type Props = {
  title: string;
  percent: number | null;
  /** Replaces the formatted percentage. */
  valueLabel?: string;
  /** Draws a neutral bar, for a `percent` that is based on too few attempts. */
  isProvisional?: boolean;
  /** A row without it is drawn smaller, as the child of another. */
  leading?: ReactNode;
  /** Starts practice on the row's subject. */
  onPress: () => void;
};

export function ScoreBarRow({
  title,
  percent,
  valueLabel,
  isProvisional,
  leading,
  onPress,
}: Props) {
  const { isNarrowWithLargeText } = useLayout();
  const variant = leading ? 'control' : 'caption';
  const accessibleValue = valueLabel ?? (percent === null ? 'no answers' : formatPercent(percent));
  return (
    <Touchable
      aria-label={`Practice ${title}, ${accessibleValue}`}
      onPress={onPress}
      style={styles.row}
    >
      {!isNarrowWithLargeText && leading}
      <Stack gap={4} isFlexible>
        <Row gap={8} align="flex-end">
          <Text variant={variant} weight="medium" isFlexible>
            {title}
          </Text>
          <Text
            variant={variant}
            weight={percent === null ? 'regular' : 'semibold'}
            color={percent === null ? 'textSecondary' : 'text'}
            isTabular
          >
            {valueLabel ?? formatPercent(percent)}
          </Text>
        </Row>
        <ProgressBar
          percent={percent}
          color={isProvisional ? 'controlBorder' : getScoreAppearance(percent ?? 0).color}
        />
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.touchTarget,
    paddingVertical: 8,
  },
});
