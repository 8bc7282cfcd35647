import { StyleSheet } from 'react-native-unistyles';
import { Text } from './Text';
import { SIZES } from './theme/themes';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<TouchableProps, 'onPress' | 'role' | 'aria-label'> & {
  label: string;
  /** A second line. It makes the chip's text and padding smaller. */
  caption?: string;
  /** When given, the chip is a radio button. */
  isSelected?: boolean;
  isMonospace?: boolean;
  isFlexible?: boolean;
};

/** A small outlined control: a filter, a level or a suggestion. */
export function Chip({
  label,
  caption,
  isSelected,
  isMonospace,
  isFlexible,
  ...touchableProps
}: Props) {
  const hasCaption = caption !== undefined;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      isSelection
      style={styles.chip(isSelected, isFlexible, hasCaption)}
      {...touchableProps}
    >
      <Text
        variant={hasCaption ? 'badge' : 'control'}
        color={isSelected ? 'primary' : 'text'}
        isMonospace={isMonospace}
      >
        {label}
      </Text>
      {hasCaption && (
        <Text variant="micro" weight="medium" color="textSecondary">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (
    isSelected: boolean | undefined,
    isFlexible: boolean | undefined,
    hasCaption: boolean,
  ) => ({
    flex: isFlexible ? 1 : undefined,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: isFlexible ? 2 : hasCaption ? 8 : 14,
    borderRadius: theme.radii.field,
    borderWidth: 1,
    borderColor: theme.colors[isSelected ? 'primary' : isFlexible ? 'controlBorder' : 'border'],
    backgroundColor: isSelected ? theme.colors.primarySubtle : theme.colors.surface,
  }),
}));
