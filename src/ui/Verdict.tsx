import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useAnimatedStyle } from 'react-native-reanimated';
import { AnimatedView } from './AnimatedView';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { DURATIONS_MS } from './theme/themes';
import { useAnimatedNumber } from './useAnimatedNumber';
import { useResultAnnouncement } from './useResultAnnouncement';

export function getVerdictAppearance(isCorrect: boolean) {
  return isCorrect
    ? ({ icon: Check, tone: 'success', label: 'Correct' } as const)
    : ({ icon: X, tone: 'danger', label: 'Incorrect' } as const);
}

/** The result of an answer just given: an icon, a word, a color, a haptic and an announcement. */
export function Verdict({ isCorrect, detail }: { isCorrect: boolean; detail: string }) {
  const { icon, tone, label } = getVerdictAppearance(isCorrect);
  const opacity = useAnimatedNumber(1, DURATIONS_MS.feedback, 0.2);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useResultAnnouncement(isCorrect, `${label}. ${detail}`);
  return (
    <AnimatedView style={fadeStyle}>
      <Row>
        <IconTile icon={icon} tone={tone} size="large" />
        <Stack gap={0} isFlexible>
          <Text variant="subheading" color={tone}>
            {label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Stack>
      </Row>
    </AnimatedView>
  );
}
