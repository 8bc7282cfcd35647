import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Delete from 'lucide-react-native/icons/delete';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import useLatestCallback from 'use-latest-callback';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { SIZES } from './theme/themes';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const SYMBOL_LABELS: Record<string, string> = { '.': 'Dot', '/': 'Slash', '–': 'Dash' };
const KEY_GAP = 6;
/** Spans two keys and the gap between them. */
const WIDE_KEY_FLEX = 2.07;
/** Approximately the width of one digit key. */
const ACTION_COLUMN_WIDTH = '23.7%';

type KeypadSymbol = '.' | '/' | '–';

type Props = {
  /** The keys to the left and right of 0. */
  symbols: readonly [KeypadSymbol] | readonly [KeypadSymbol, KeypadSymbol];
  /** Longer texts that one press inserts. */
  shortcuts?: readonly string[];
  onInsert: (text: string) => void;
  onDelete: () => void;
  onClear: () => void;
  onNextField?: () => void;
  submitLabel: string;
  onSubmit: () => void;
};

type IconKeyProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
};

function IconKey({ icon, label, ...handlers }: IconKeyProps) {
  return (
    <Touchable aria-label={label} isSelection style={styles.key(0, 'surfaceMuted')} {...handlers}>
      <Icon icon={icon} />
    </Touchable>
  );
}

type CharacterKeysProps = Pick<Props, 'onInsert'> & {
  leftSymbol: KeypadSymbol;
  rightSymbol?: KeypadSymbol;
};

const CharacterKeys = memo(function CharacterKeys({
  leftSymbol,
  rightSymbol,
  onInsert,
}: CharacterKeysProps) {
  const rows = [...DIGIT_ROWS, rightSymbol ? [leftSymbol, '0', rightSymbol] : [leftSymbol, '0']];
  return (
    <Stack gap={KEY_GAP} isFlexible>
      {rows.map((row) => (
        <Row key={row.join('')} gap={KEY_GAP}>
          {row.map((character) => (
            <Touchable
              key={character}
              aria-label={SYMBOL_LABELS[character] ?? character}
              isSelection
              onPress={() => onInsert(character)}
              style={styles.key(
                character === '0' && row.length === 2 ? WIDE_KEY_FLEX : 1,
                'surfaceMuted',
              )}
            >
              <Text variant="heading" weight="medium">
                {character}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
});

/** The in-app number pad: phone number pads lack `/` and `–`, and in some regions `.`. */
export function Keypad({
  symbols: [leftSymbol, rightSymbol],
  shortcuts = [],
  onInsert,
  onDelete,
  onClear,
  onNextField,
  submitLabel,
  onSubmit,
}: Props) {
  const { isFooterCompact } = useLayout();
  const insertText = useLatestCallback(onInsert);
  return (
    <Stack gap={KEY_GAP}>
      {shortcuts.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.shortcuts}
        >
          {shortcuts.map((shortcut, index) => (
            <Touchable
              key={index}
              aria-label={`Insert ${shortcut}`}
              isSelection
              onPress={() => onInsert(shortcut)}
              style={styles.shortcut}
            >
              <Text
                variant={isFooterCompact ? 'micro' : 'caption'}
                weight="semibold"
                color="primary"
                isMonospace
              >
                {shortcut}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      )}
      <Row gap={KEY_GAP} align="stretch">
        <CharacterKeys leftSymbol={leftSymbol} rightSymbol={rightSymbol} onInsert={insertText} />
        <Stack gap={KEY_GAP} box={{ width: ACTION_COLUMN_WIDTH }}>
          <IconKey icon={Delete} label="Delete" onPress={onDelete} onLongPress={onClear} />
          {onNextField && <IconKey icon={ArrowDown} label="Next field" onPress={onNextField} />}
          <Touchable onPress={onSubmit} style={styles.key(1, 'primary')}>
            <Text variant={isFooterCompact ? 'badge' : 'button'} color="onPrimary">
              {submitLabel}
            </Text>
          </Touchable>
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  key: (flex: number, background: ColorName) => ({
    flex: flex || undefined,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors[background],
  }),
  shortcuts: { flexGrow: 1, gap: KEY_GAP },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 2,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.primarySubtle,
  },
}));
