import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { stripMarkup } from '../domain/text/format';
import { RichText } from './RichText';
import { SelectionMark } from './SelectionMark';
import { Row, Stack } from './Stack';
import { SIZES } from './theme/themes';
import { Touchable } from './Touchable';

type Props = {
  shape: 'radio' | 'checkbox';
  /** May hold `RichText` markup. */
  text: string;
  isSelected: boolean;
  isStruck?: boolean;
  onPress: () => void;
  /** A second control at the end of the row, as wide as a touch target. */
  accessory?: ReactNode;
};

/** One option of a multiple-choice question. */
export function Choice({ shape, text, isSelected, isStruck, onPress, accessory }: Props) {
  return (
    <Stack>
      <Touchable
        role={shape}
        aria-label={stripMarkup(text)}
        aria-checked={isSelected}
        isSelection
        onPress={onPress}
        style={styles.choice(isSelected, Boolean(accessory))}
      >
        <SelectionMark shape={shape} isChecked={isSelected} />
        <RichText
          text={text}
          color={isStruck ? 'textSecondary' : 'text'}
          isStruck={isStruck}
          isFlexible
        />
      </Touchable>
      {accessory && (
        <Row align="stretch" box={{ position: 'absolute', top: 0, right: 0, bottom: 0 }}>
          {accessory}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  choice: (isSelected: boolean, hasAccessory: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 14,
    paddingRight: hasAccessory ? SIZES.touchTarget : 14,
    borderRadius: theme.radii.button,
    borderWidth: 1,
    borderColor: isSelected ? theme.colors.primary : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.primarySubtle : theme.colors.surface,
  }),
}));
