import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { MatchChoice } from '../../../domain/pbq/task';
import { stripMarkup } from '../../../domain/text/format';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Stack';
import { SIZES } from '../../../ui/theme/themes';
import { useLayout } from '../../../ui/useLayout';
import { DraggableChoice, type DragActivation } from './DraggableChoice';
import type { DragController } from './useChoiceDrag';

type Props = {
  choices: readonly MatchChoice[];
  selectedChoiceId: string | undefined;
  draggedChoiceId: string | undefined;
  controller: DragController;
  onPress: (choice: MatchChoice) => void;
};

/** The unassigned choices. They scroll where wrapping them would leave the slots too little height. */
export function ChoiceTray({
  choices,
  selectedChoiceId,
  draggedChoiceId,
  controller,
  onPress,
}: Props) {
  const { isLandscapePhone, isShort, isNarrow } = useLayout();

  const renderChoices = (activation: DragActivation) => (
    <Row role="radiogroup" aria-label="Choices" gap={8} isWrapping={activation !== 'verticalMove'}>
      {choices.map((choice) => (
        <DraggableChoice
          key={choice.id}
          choice={choice}
          activation={activation}
          controller={controller}
          isDragged={choice.id === draggedChoiceId}
        >
          <Chip
            label={stripMarkup(choice.text)}
            isMonospace={choice.text.startsWith('`')}
            isSelected={choice.id === selectedChoiceId}
            onPress={() => onPress(choice)}
          />
        </DraggableChoice>
      ))}
    </Row>
  );

  if (isLandscapePhone) return <ScrollView>{renderChoices('horizontalMove')}</ScrollView>;
  if (!isShort && !isNarrow) return renderChoices('anyMove');
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {renderChoices('verticalMove')}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SIZES.screenMargin },
  scrollContent: { paddingHorizontal: SIZES.screenMargin },
});
