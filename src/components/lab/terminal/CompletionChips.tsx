import { ScrollView } from 'react-native';
import type { Completion } from '../../../domain/terminal/completions';
import { Chip } from '../../../ui/Chip';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme/themes';

const CHIP_GAP = 8;
/** Half of a fourth row shows that the chips scroll. A constant height prevents a layout shift. */
const WRAPPED_HEIGHT = 3.5 * SIZES.touchTarget + 3 * CHIP_GAP;

type Props = {
  completions: Completion[];
  isSingleRow: boolean;
  onSelect: (input: string) => void;
};

export function CompletionChips({ completions, isSingleRow, onSelect }: Props) {
  return (
    <Stack
      justify="center"
      box={isSingleRow ? { minHeight: SIZES.touchTarget } : { height: WRAPPED_HEIGHT }}
    >
      {completions.length === 0 ? (
        <Text variant="caption" color="textSecondary" align="center">
          No more suggestions. Tap Run.
        </Text>
      ) : (
        <ScrollView
          horizontal={isSingleRow}
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <Row gap={CHIP_GAP} align="stretch" isWrapping={!isSingleRow}>
            {completions.map(({ token, label, input }) => (
              <Chip
                key={token}
                aria-label={label ? `${token}, ${label}` : token}
                label={token}
                caption={label}
                isMonospace
                onPress={() => onSelect(input)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </Stack>
  );
}
