import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native-unistyles';
import type { Question, QuestionOption } from '../../domain/content/question';
import { shuffleOptions } from '../../domain/study/answers';
import { stripMarkup } from '../../domain/text/format';
import { Badge } from '../../ui/Badge';
import { Choice } from '../../ui/Choice';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Stack';
import { SIZES } from '../../ui/theme/themes';
import { Touchable } from '../../ui/Touchable';

type Props = {
  question: Question;
  itemSeed: number;
  selectedIds: readonly string[];
  onToggle: (optionId: string) => void;
  struckIds?: readonly string[];
  /** Gives each option a button that strikes it out. */
  onToggleStrike?: (optionId: string) => void;
};

type StrikeButtonProps = { option: QuestionOption; isStruck: boolean; onPress: () => void };

function StrikeButton({ option, isStruck, onPress }: StrikeButtonProps) {
  return (
    <Touchable
      aria-label={`${isStruck ? 'Restore' : 'Strike out'} ${stripMarkup(option.text)}`}
      isSelection
      onPress={onPress}
      style={styles.strikeButton}
    >
      <Icon
        icon={isStruck ? Undo2 : Strikethrough}
        color={isStruck ? 'primary' : 'controlBorder'}
        size={16}
      />
    </Touchable>
  );
}

export function OptionList({
  question,
  itemSeed,
  selectedIds,
  onToggle,
  struckIds = [],
  onToggleStrike,
}: Props) {
  const isMulti = question.type === 'multi';
  const limitHint = selectedIds.length === question.selectCount ? ' · clear one to change' : '';
  return (
    <Stack gap={8}>
      {isMulti && (
        <Row>
          <Badge tone="primary" label={`Choose ${question.selectCount}${limitHint}`} />
        </Row>
      )}
      <Stack gap={8} role={isMulti ? 'group' : 'radiogroup'} aria-label="Options">
        {shuffleOptions(question, itemSeed).map((option) => {
          const isStruck = struckIds.includes(option.id);
          return (
            <Choice
              key={option.id}
              shape={isMulti ? 'checkbox' : 'radio'}
              text={option.text}
              isSelected={selectedIds.includes(option.id)}
              isStruck={isStruck}
              onPress={() => onToggle(option.id)}
              accessory={
                onToggleStrike && (
                  <StrikeButton
                    option={option}
                    isStruck={isStruck}
                    onPress={() => onToggleStrike(option.id)}
                  />
                )
              }
            />
          );
        })}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strikeButton: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
});
