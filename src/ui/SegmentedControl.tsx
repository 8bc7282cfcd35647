import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import useLatestCallback from 'use-latest-callback';
import { getElement } from '../domain/collections/arrays';
import { Text } from './Text';
import { SIZES, type TextVariant } from './theme/themes';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

export type Segment<Value> = { value: Value; label: string };

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Set in a `Row`: Yoga expands an auto-width view whose children have `flexGrow` to fill it. */
  isContentSized?: boolean;
};

type SegmentProps = {
  index: number;
  label: string;
  isSelected: boolean;
  isContentSized: boolean;
  textVariant: TextVariant;
  onSelect: (index: number) => void;
};

const SegmentButton = memo(function SegmentButton({
  index,
  label,
  isSelected,
  isContentSized,
  textVariant,
  onSelect,
}: SegmentProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isSelection
      onPress={() => onSelect(index)}
      style={styles.target(isContentSized)}
    >
      <View style={styles.segment(isSelected)}>
        <Text variant={textVariant} color={isSelected ? 'primary' : 'textSecondary'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

/** On a narrow screen, three or more labels are smaller. Segments that still do not fit wrap. */
export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  isContentSized = false,
}: Props<Value>) {
  const textVariant = useLayout().isNarrow && segments.length > 2 ? 'badge' : 'control';
  const selectSegment = useLatestCallback((index: number) =>
    onChange(getElement(segments, index).value),
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment, index) => (
        <SegmentButton
          key={index}
          index={index}
          label={segment.label}
          isSelected={segment.value === value}
          isContentSized={isContentSized}
          textVariant={textVariant}
          onSelect={selectSegment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 14,
    backgroundColor: theme.colors.surfaceMuted,
  },
  target: (isContentSized: boolean) => ({
    flexGrow: isContentSized ? 0 : 1,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    padding: 3,
  }),
  segment: (isSelected: boolean) => ({
    justifyContent: 'center',
    minHeight: SIZES.touchTarget - 6,
    paddingHorizontal: 4,
    borderRadius: 11,
    backgroundColor: isSelected ? theme.colors.surfaceRaised : theme.colors.transparent,
    boxShadow: isSelected ? theme.shadows.control : undefined,
  }),
}));
