import { StyleSheet } from 'react-native-unistyles';
import type { DrillOption } from '../../domain/drills/choiceProblem';
import { stripMarkup } from '../../domain/text/format';
import { ResultCard } from '../../ui/ResultCard';
import { RichText } from '../../ui/RichText';
import { Text } from '../../ui/Text';
import { SIZES } from '../../ui/theme/themes';
import { Touchable } from '../../ui/Touchable';

export function OptionButton({
  option: { text, detail },
  onPress,
}: {
  option: DrillOption;
  onPress: () => void;
}) {
  const plainText = stripMarkup(text);
  return (
    <Touchable
      aria-label={detail ? `${plainText}, ${detail}` : plainText}
      onPress={onPress}
      style={styles.option}
    >
      <RichText text={text} weight="medium" />
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary" isTabular>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

export function OptionResult({ option, isSelected }: { option: DrillOption; isSelected: boolean }) {
  const { text, detail, rationale, isCorrect } = option;
  const selectedCaption = `Your answer · ${isCorrect ? 'correct' : 'incorrect'}`;
  return (
    <ResultCard
      isCorrect={isCorrect}
      caption={isSelected ? selectedCaption : 'Correct answer'}
      text={text}
      detail={[detail, rationale].filter(Boolean).join('\n') || undefined}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    justifyContent: 'center',
    minHeight: SIZES.button + 4,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: theme.radii.button,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
}));
