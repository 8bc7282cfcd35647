import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getItemNoun } from '../../../components/itemAppearance';
import type { ExamItem } from '../../../domain/history/session';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme/themes';
import { Touchable } from '../../../ui/Touchable';
import { getAnswerState, type AnswerState } from './answerState';

const CELL_GAP = 8;
const MIN_CELL_WIDTH = 48;
const CELL_HEIGHT = SIZES.touchTarget + 2;
/** The distance that a flag extends past its cell's corner. */
export const FLAG_OVERHANG = 6;

const CELL_COLORS = {
  current: { background: 'primary', border: 'primary', text: 'onPrimary' },
  answered: { background: 'primarySubtle', border: 'primarySubtle', text: 'primary' },
  incomplete: { background: 'warningSubtle', border: 'warning', text: 'warning' },
  unanswered: { background: 'surface', border: 'controlBorder', text: 'textSecondary' },
} as const;

type CellState = keyof typeof CELL_COLORS;

type CellProps = {
  noun: string;
  itemIndex: number;
  width: number;
  isCurrent: boolean;
  answerState: AnswerState;
  isFlagged: boolean;
  onOpen: (itemIndex: number) => void;
};

const Cell = memo(function Cell({
  noun,
  itemIndex,
  width,
  isCurrent,
  answerState,
  isFlagged,
  onOpen,
}: CellProps) {
  const state = isCurrent ? 'current' : answerState;
  const labelParts = [
    `${noun} ${itemIndex + 1}`,
    answerState,
    isFlagged && 'flagged',
    isCurrent && 'current',
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      isSelection
      onPress={() => onOpen(itemIndex)}
      style={styles.cell(state, width)}
    >
      <Text variant="control" color={CELL_COLORS[state].text} isTabular>
        {itemIndex + 1}
      </Text>
      {noun !== 'Question' && (
        <Text variant="micro" color={CELL_COLORS[state].text}>
          {noun}
        </Text>
      )}
      {isFlagged && (
        <View style={styles.flag}>
          <Icon icon={Flag} color="heroStart" size={10} strokeWidth={3} />
        </View>
      )}
    </Touchable>
  );
});

function getColumnCount(width: number): number {
  return Math.floor((width + CELL_GAP) / (MIN_CELL_WIDTH + CELL_GAP));
}

/** The offset at which the row of `itemIndex` is the second visible one. */
export function getScrollOffset(itemIndex: number, width: number): number {
  const rowIndex = Math.floor(itemIndex / getColumnCount(width));
  return Math.max(0, rowIndex - 1) * (CELL_HEIGHT + CELL_GAP);
}

type Props = {
  items: readonly ExamItem[];
  currentIndex: number;
  width: number;
  onOpen: (itemIndex: number) => void;
};

export function NavigatorGrid({ items, currentIndex, width, onOpen }: Props) {
  const cellWidth = Math.floor((width + CELL_GAP) / getColumnCount(width)) - CELL_GAP;
  // The negative margin keeps a full row from wrapping on a rounding error.
  return (
    <Row
      gap={CELL_GAP}
      align="stretch"
      isWrapping
      box={{ marginRight: -2, paddingTop: FLAG_OVERHANG }}
    >
      {items.map((item, itemIndex) => (
        <Cell
          key={itemIndex}
          noun={getItemNoun(item)}
          itemIndex={itemIndex}
          width={cellWidth}
          isCurrent={itemIndex === currentIndex}
          answerState={getAnswerState(item)}
          isFlagged={item.isFlagged}
          onOpen={onOpen}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (state: CellState, width: number) => ({
    width,
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.field,
    borderWidth: 1,
    borderStyle: state === 'unanswered' ? 'dashed' : 'solid',
    borderColor: theme.colors[CELL_COLORS[state].border],
    backgroundColor: theme.colors[CELL_COLORS[state].background],
  }),
  flag: {
    position: 'absolute',
    top: -FLAG_OVERHANG,
    right: -FLAG_OVERHANG,
    padding: 3,
    borderRadius: theme.radii.pill,
    borderWidth: 2,
    borderColor: theme.colors.surface,
    backgroundColor: theme.colors.chartMedium,
  },
}));
