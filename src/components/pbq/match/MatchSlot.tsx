import type { Ref } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { MatchChoice } from '../../../domain/pbq/task';
import { stripMarkup } from '../../../domain/text/format';
import { RichText } from '../../../ui/RichText';
import { Stack } from '../../../ui/Stack';
import { SIZES } from '../../../ui/theme/themes';
import { Touchable } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';
import { DraggableChoice } from './DraggableChoice';
import type { DragController } from './useChoiceDrag';

const TARGET_WIDTHS = { phone: 132, tablet: 200 };

type Props = {
  text: string;
  choice: MatchChoice | undefined;
  /** Selected by a tap, or under a dragged choice. */
  isActive: boolean;
  draggedChoiceId: string | undefined;
  controller: DragController;
  onPress: () => void;
  ref: Ref<View>;
};

export function MatchSlot({
  text,
  choice,
  isActive,
  draggedChoiceId,
  controller,
  onPress,
  ref,
}: Props) {
  const { isNarrow, isTablet, totalTextScale } = useLayout();
  const width = TARGET_WIDTHS[isTablet ? 'tablet' : 'phone'] * totalTextScale;
  return (
    <Stack ref={ref} collapsable={false}>
      <Touchable
        aria-label={stripMarkup(
          `${text}: ${choice?.text ?? 'empty'}${isActive ? ', selected' : ''}`,
        )}
        accessibilityHint={
          choice ? 'Changes this answer' : 'Pairs this with a choice from the list below'
        }
        isSelection
        onPress={onPress}
        style={styles.card(isActive, isNarrow)}
      >
        <RichText text={text} variant="label" isFlexible={!isNarrow} />
        <Stack box={isNarrow ? undefined : { width }}>
          {choice ? (
            <DraggableChoice
              choice={choice}
              activation="longPress"
              controller={controller}
              isDragged={choice.id === draggedChoiceId}
            >
              <View style={styles.filledTarget}>
                <RichText
                  text={choice.text}
                  variant="control"
                  weight="semibold"
                  color="primary"
                  align="center"
                />
              </View>
            </DraggableChoice>
          ) : (
            <View style={styles.emptyTarget(isActive)} />
          )}
        </Stack>
      </Touchable>
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (isActive: boolean, isStacked: boolean) => ({
    flexDirection: isStacked ? 'column' : 'row',
    alignItems: isStacked ? 'stretch' : 'center',
    gap: 8,
    paddingVertical: isStacked ? 12 : 8,
    paddingLeft: 14,
    paddingRight: isStacked ? 14 : 8,
    borderRadius: theme.radii.button,
    borderWidth: 1,
    borderColor: isActive ? theme.colors.primary : theme.colors.border,
    backgroundColor: theme.colors.surface,
  }),
  filledTarget: {
    justifyContent: 'center',
    minHeight: SIZES.button,
    padding: 6,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.primarySubtle,
  },
  emptyTarget: (isActive: boolean) => ({
    minHeight: SIZES.button,
    borderRadius: theme.radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: isActive ? theme.colors.primary : theme.colors.controlBorder,
    backgroundColor: isActive ? theme.colors.primarySubtle : theme.colors.surface,
  }),
}));
