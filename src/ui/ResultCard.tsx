import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { RichText } from './RichText';
import { Stack } from './Stack';
import { Text } from './Text';
import type { Tone } from './theme/colors';
import { getVerdictAppearance } from './Verdict';

type Props = { isCorrect: boolean; caption: string; text: string; detail?: string };

/** Replaces a `Choice` once the answer is scored. */
export function ResultCard({ isCorrect, caption, text, detail }: Props) {
  const { icon, tone } = getVerdictAppearance(isCorrect);
  return (
    <View accessible style={styles.card(tone)}>
      <View style={styles.mark(tone)}>
        <Icon icon={icon} color="surface" size={14} strokeWidth={3} />
      </View>
      <Stack gap={2} isFlexible>
        <Text variant="caption" weight="semibold" color={tone}>
          {caption}
        </Text>
        <RichText text={text} weight="semibold" />
        {detail !== undefined && <RichText text={detail} variant="label" color="textSecondary" />}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (tone: Tone) => ({
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    borderRadius: theme.radii.button,
    borderWidth: 1,
    borderColor: theme.colors[tone],
    backgroundColor: theme.colors[`${tone}Subtle`],
  }),
  mark: (tone: Tone) => ({
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: theme.colors[tone],
  }),
}));
