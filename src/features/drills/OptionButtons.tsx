import { StyleSheet } from 'react-native-unistyles';
import type { DrillOption } from '../../domain/drills/choiceProblem';
import { stripMarkup } from '../../domain/text/format';
import { RichText } from '../../ui/RichText';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useLayout } from '../../ui/useLayout';

/** Options of at most this many characters are drawn as tiles. */
const MAX_TILE_TEXT_LENGTH = 10;
const ROW_HEIGHT = 56;
const TILE_HEIGHT = 96;

type Props = { options: readonly DrillOption[]; onSelect: (option: DrillOption) => void };

export function OptionButtons({ options, onSelect }: Props) {
  const { isNarrow, isShort, isWide, isLandscapePhone } = useLayout();
  const hasTiles =
    !isNarrow &&
    options.every(
      ({ text, detail }) => !detail && stripMarkup(text).length <= MAX_TILE_TEXT_LENGTH,
    );
  const isGrid = hasTiles || (isLandscapePhone && isWide);
  return (
    <Stack gap={8} isHorizontal={isGrid} isWrapping={isGrid} role="group" aria-label="Options">
      {options.map((option, index) => (
        <Touchable
          key={index}
          aria-label={[stripMarkup(option.text), option.detail].filter(Boolean).join(', ')}
          onPress={() => onSelect(option)}
          style={styles.option(isGrid, hasTiles && !isShort ? TILE_HEIGHT : ROW_HEIGHT)}
        >
          <RichText
            text={option.text}
            variant={hasTiles ? 'heading' : 'body'}
            weight={hasTiles || option.detail ? 'semibold' : 'regular'}
            align={hasTiles ? 'center' : 'left'}
          />
          {option.detail !== undefined && (
            <Text variant="caption" color="textSecondary" isTabular>
              {option.detail}
            </Text>
          )}
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: (isGridCell: boolean, minHeight: number) => ({
    flexBasis: isGridCell ? '40%' : 'auto',
    flexGrow: isGridCell ? 1 : 0,
    justifyContent: 'center',
    minHeight,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: theme.radii.button,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  }),
}));
