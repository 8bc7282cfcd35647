import type { ReactNode } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { AnimatedView } from './AnimatedView';
import { Stack } from './Stack';
import { getSquareBox, Surface } from './Surface';
import { Text } from './Text';
import { DURATIONS_MS, SIZES } from './theme/themes';
import { Touchable } from './Touchable';
import { useAnimatedNumber } from './useAnimatedNumber';

const THUMB_TRAVEL = 20;

const PALETTES = {
  surface: { label: 'text', caption: 'textSecondary', track: 'primary', thumb: 'onPrimary' },
  hero: {
    label: 'heroText',
    caption: 'heroTextSecondary',
    track: 'heroAccent',
    thumb: 'heroStart',
  },
} as const;

type Props = {
  label: string;
  caption?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  background?: keyof typeof PALETTES;
};

/** A labelled switch. The whole row is its touch target. */
export function Switch({
  label,
  caption,
  leading,
  value,
  onChange,
  background = 'surface',
}: Props) {
  const palette = PALETTES[background];
  const offset = useAnimatedNumber(value ? THUMB_TRAVEL : 0, DURATIONS_MS.feedback);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      isSelection
      onPress={() => onChange(!value)}
      style={styles.row(leading !== undefined)}
    >
      {leading}
      <Stack gap={0} isFlexible>
        <Text
          variant="label"
          weight={leading || caption ? 'semibold' : 'medium'}
          color={palette.label}
        >
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color={palette.caption}>
            {caption}
          </Text>
        )}
      </Stack>
      <Surface
        align="flex-start"
        background={value ? palette.track : 'controlBorder'}
        radius="pill"
        box={{ width: 50, padding: 3 }}
      >
        <AnimatedView style={offsetStyle}>
          <Surface
            background={value ? palette.thumb : 'heroText'}
            radius="pill"
            box={getSquareBox(24)}
          />
        </AnimatedView>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: (isListRow: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: isListRow ? 12 : 8,
    minHeight: SIZES.touchTarget,
    paddingVertical: isListRow ? 11 : 0,
  }),
});
