import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import type { Question } from '../../../domain/content/question';
import { AnimatedView } from '../../../ui/AnimatedView';
import { Deferred } from '../../../ui/Deferred';
import { Stack } from '../../../ui/Stack';
import { DURATIONS_MS, SIZES } from '../../../ui/theme/themes';
import { useAnimatedNumber } from '../../../ui/useAnimatedNumber';
import { CardBack, CardFront } from './cardFaces';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 90;
const SWIPE_VELOCITY = 700;
const PERSPECTIVE = 1400;
const MAX_DECK_HEIGHT = 680;
const FILL_STYLE = { flex: 1 };
const FACE_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

type Props = { question: Question; isRevealed: boolean; onReveal: () => void; onSwipe: () => void };

export function Flashcard({ question, isRevealed, onReveal, onSwipe }: Props) {
  const windowWidth = useWindowDimensions().width;
  const offsetX = useSharedValue(0);
  const flipDegrees = useAnimatedNumber(isRevealed ? 180 : 0, DURATIONS_MS.chart);
  const timing = { duration: DURATIONS_MS.feedback };

  // A mostly vertical drag fails this gesture, and scrolls the card's text instead.
  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const isSwipe =
        Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_VELOCITY;
      if (isCompleted && isSwipe) {
        offsetX.set(
          withTiming(Math.sign(translationX) * windowWidth, timing, () => scheduleOnRN(onSwipe)),
        );
      } else {
        offsetX.set(withTiming(0, timing));
      }
    });

  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { rotate: `${offsetX.get() / 40}deg` }],
  }));
  const frontStyle = useAnimatedStyle(() => ({
    opacity: flipDegrees.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${flipDegrees.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: flipDegrees.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${flipDegrees.get() - 180}deg` }],
  }));

  function revealUnlessDragged() {
    if (offsetX.get() === 0) onReveal();
  }

  return (
    <Stack
      gap={0}
      isFlexible
      box={{ maxHeight: MAX_DECK_HEIGHT, paddingBottom: SIZES.screenMargin }}
    >
      <View style={styles.lowerCard(2)} />
      <View style={styles.lowerCard(1)} />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <AnimatedView style={[FILL_STYLE, swipeStyle]}>
          <AnimatedView aria-hidden={isRevealed} style={[FACE_STYLE, frontStyle]}>
            <CardFront question={question} isDisabled={isRevealed} onPress={revealUnlessDragged} />
          </AnimatedView>
          {isRevealed && (
            <AnimatedView style={[FACE_STYLE, backStyle]}>
              {/* The back is invisible for the first half of the flip. */}
              <Deferred>
                <CardBack question={question} />
              </Deferred>
            </AnimatedView>
          )}
        </AnimatedView>
      </GestureDetector>
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  lowerCard: (depth: number) => ({
    position: 'absolute',
    left: 12 * depth,
    right: 12 * depth,
    bottom: SIZES.screenMargin - 8 * depth,
    height: 60,
    borderRadius: theme.radii.hero,
    borderWidth: 1,
    borderColor: theme.colors.border,
    opacity: 1 / depth,
    backgroundColor: theme.colors.surface,
  }),
}));
