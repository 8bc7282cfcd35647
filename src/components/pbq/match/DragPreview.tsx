import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import type { Point } from '../../../domain/topology/geometry';
import { AnimatedView } from '../../../ui/AnimatedView';
import { RichText } from '../../../ui/RichText';
import { measureView, type Bounds } from '../measureView';

const FRAME_WIDTH = 260;
/** Raises the label above the finger. */
const LIFT_HEIGHT = 48;

type Props = { text: string; pointer: SharedValue<Point> };

/** Covers its parent, so that no scroll view clips the dragged choice. */
export function DragPreview({ text, pointer }: Props) {
  const layerRef = useRef<View>(null);
  const [layer, setLayer] = useState<Bounds | null>(null);
  useLayoutEffect(() => {
    void measureView(layerRef.current).then(setLayer);
  }, []);
  const followStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - FRAME_WIDTH / 2 },
      { translateY: pointer.get().y - LIFT_HEIGHT },
      { rotate: '-3deg' },
    ],
  }));
  return (
    <View ref={layerRef} aria-hidden collapsable={false} style={styles.layer}>
      {layer && (
        <AnimatedView
          style={[{ width: FRAME_WIDTH, left: -layer.left, top: -layer.top }, followStyle]}
        >
          <View style={styles.chip}>
            <RichText text={text} variant="control" weight="semibold" color="onPrimary" />
          </View>
        </AnimatedView>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  layer: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  chip: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.primary,
    boxShadow: theme.shadows.floating,
  },
}));
