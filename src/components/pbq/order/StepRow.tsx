import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { stripMarkup } from '../../../domain/text/format';
import { AnimatedView } from '../../../ui/AnimatedView';
import { Icon } from '../../../ui/Icon';
import { RichText } from '../../../ui/RichText';
import { Stack } from '../../../ui/Stack';
import { StepNumber } from '../../../ui/StepNumber';
import { DURATIONS_MS, SIZES } from '../../../ui/theme/themes';
import { Touchable } from '../../../ui/Touchable';
import { useHaptics } from '../../../ui/UiProvider';
import { DRAG_HOLD_DURATION_MS, DRAG_OFFSETS } from '../dragActivation';
import type { AutoScroller } from '../useAutoScroll';
import { getDropIndex, getRowShift } from './dragGeometry';

/** `startY` is `absoluteY` at touch-down, plus the scroll offset at the start of the drag. */
export type StepDrag = { fromIndex: number; startY: number } | null;

type Props = {
  text: string;
  index: number;
  rowHeights: readonly number[];
  drag: SharedValue<StepDrag>;
  scroller: AutoScroller;
  isSelected: boolean;
  onPress: () => void;
  onDrop: (toIndex: number) => void;
  onMeasure: (height: number) => void;
};

/** The dragged row's distance from its origin, by pointer movement and by scrolling. */
function getDragOffset(drag: StepDrag, pointerY: number, scrollOffset: number): number {
  'worklet';
  return drag ? pointerY + scrollOffset - drag.startY : 0;
}

/** The handle drags at once. The rest of the row drags after a long press, so that it can scroll. */
export function StepRow({
  text,
  index,
  rowHeights,
  drag,
  scroller: { pointer, scrollOffset, startAutoScroll, stopAutoScroll },
  isSelected,
  onPress,
  onDrop,
  onMeasure,
}: Props) {
  const playHaptic = useHaptics();
  const [isDragged, setIsDragged] = useState(false);
  const touchDownY = useSharedValue(0);

  function startDrag() {
    playHaptic('selection');
    setIsDragged(true);
    void startAutoScroll();
  }

  function endDrag(toIndex: number) {
    stopAutoScroll();
    onDrop(toIndex);
  }

  const addDragHandlers = (pan: PanGesture) =>
    pan
      .onBegin(({ absoluteY }) => {
        'worklet';
        touchDownY.set(absoluteY);
      })
      .onStart(({ absoluteX, absoluteY }) => {
        'worklet';
        pointer.set({ x: absoluteX, y: absoluteY });
        drag.set({ fromIndex: index, startY: touchDownY.get() + scrollOffset.get() });
        scheduleOnRN(startDrag);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        'worklet';
        pointer.set({ x: absoluteX, y: absoluteY });
      })
      .onEnd(({ absoluteY }, isCompleted) => {
        'worklet';
        const offset = getDragOffset(drag.get(), absoluteY, scrollOffset.get());
        scheduleOnRN(endDrag, isCompleted ? getDropIndex(rowHeights, index, offset) : index);
      });

  const dragOffset = useDerivedValue(() =>
    getDragOffset(drag.get(), pointer.get().y, scrollOffset.get()),
  );
  const shift = useDerivedValue(() => {
    const fromIndex = drag.get()?.fromIndex;
    if (fromIndex === undefined) return 0;
    const toIndex = getDropIndex(rowHeights, fromIndex, dragOffset.get());
    return getRowShift(rowHeights, index, fromIndex, toIndex);
  });
  const animatedShift = useDerivedValue(() =>
    withTiming(shift.get(), { duration: DURATIONS_MS.feedback }),
  );
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: drag.get()?.fromIndex === index ? dragOffset.get() : animatedShift.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={addDragHandlers(Gesture.Pan().activateAfterLongPress(DRAG_HOLD_DURATION_MS))}
      touchAction="pan-y"
    >
      <AnimatedView
        onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
        style={[{ zIndex: isDragged ? 1 : 0 }, dragStyle]}
      >
        <Touchable
          aria-label={`${index + 1} of ${rowHeights.length}: ${stripMarkup(text)}${isSelected ? ', selected' : ''}`}
          accessibilityHint="Select two steps to swap them"
          isSelection
          onPress={onPress}
          style={styles.row(isSelected, isDragged)}
        >
          <StepNumber number={index + 1} variant={isSelected ? 'selected' : 'neutral'} />
          <Stack gap={0} isFlexible box={{ paddingLeft: 12, paddingVertical: 8 }}>
            <RichText text={text} variant="label" />
          </Stack>
          <GestureDetector gesture={addDragHandlers(Gesture.Pan().activeOffsetY(DRAG_OFFSETS))}>
            <View collapsable={false} style={styles.dragHandle}>
              <Icon icon={GripVertical} color="textSecondary" />
            </View>
          </GestureDetector>
        </Touchable>
      </AnimatedView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isSelected: boolean, isDragged: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.button,
    paddingLeft: 14,
    borderRadius: theme.radii.button,
    borderWidth: 1,
    borderColor: isSelected || isDragged ? theme.colors.primary : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.primarySubtle : theme.colors.surface,
    boxShadow: isDragged ? theme.shadows.floating : undefined,
  }),
  dragHandle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
}));
