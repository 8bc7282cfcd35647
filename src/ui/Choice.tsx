import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { stripMarkup } from '../domain/text/format';
import { RichText } from './RichText';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

type Props = {
  shape: 'radio' | 'checkbox';
  /** May hold `RichText` markup. */
  text: string;
  isSelected: boolean;
  isStruck?: boolean;
  onPress: () => void;
  /** A second control at the end of the row. */
  accessory?: ReactNode;
};

/** One option of a multiple-choice question. */
export function Choice({ shape, text, isSelected, isStruck, onPress, accessory }: Props) {
  return (
    <View style={styles.frame(isSelected)}>
      <Touchable
        role={shape}
        aria-label={stripMarkup(text)}
        aria-checked={isSelected}
        isSelection
        onPress={onPress}
        style={styles.target(Boolean(accessory))}
      >
        <SelectionMark shape={shape} isChecked={isSelected} />
        <RichText
          text={text}
          color={isStruck ? 'textSecondary' : 'text'}
          isStruck={isStruck}
          isFlexible
        />
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (isSelected: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: theme.radii.button,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.primary : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.primarySubtle : theme.colors.surface,
  }),
  target: (hasAccessory: boolean) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 14,
    paddingRight: hasAccessory ? 0 : 14,
  }),
}));
