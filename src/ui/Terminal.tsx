import { memo } from 'react';
import { Text as NativeText, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MONOSPACE_ADVANCE } from '../domain/text/textWidth';
import { Stack } from './Stack';
import type { ColorName } from './theme/colors';
import { useLayout } from './useLayout';
import { useMeasuredWidth } from './useMeasuredWidth';

const PADDING = 12;
const BASE_FONT_SIZE = 12.5;
const MIN_FONT_SIZE = 9.5;
/** In ems, with a margin for rounding. */
const GLYPH_WIDTH_RATIO = MONOSPACE_ADVANCE + 0.005;
const PROMPT_PATTERN = /^(PS )?([\w@.:~\\()/-]*[$#>]|[A-Z]:\\>)( |$)/;

export type TerminalLine = {
  text: string;
  color: ColorName;
  /** The part of `text` to emphasize, as `slice` arguments. */
  highlightRange?: [start: number, end: number];
};

/** Colors each line that starts with a shell or device prompt. */
export function parseTranscript(text: string): TerminalLine[] {
  return text.split('\n').map((line) => ({
    text: line,
    color: PROMPT_PATTERN.test(line) ? 'heroAccent' : 'terminalText',
  }));
}

function HighlightedText({ text, range: [start, end] }: { text: string; range: [number, number] }) {
  return (
    <>
      {text.slice(0, start)}
      <NativeText style={styles.highlight}>{text.slice(start, end)}</NativeText>
      {text.slice(end)}
    </>
  );
}

const OutputLine = memo(function OutputLine({
  text,
  color,
  highlightRange,
  fontSize,
}: TerminalLine & { fontSize: number }) {
  return (
    <NativeText allowFontScaling={false} style={styles.line(fontSize, color)}>
      {highlightRange ? <HighlightedText text={text} range={highlightRange} /> : text || ' '}
    </NativeText>
  );
});

/**
 * Command output never wraps, because its columns carry meaning. The font shrinks until the longest
 * line fits. With enlarged text it shrinks less, and the output scrolls sideways.
 */
export function Terminal({ lines }: { lines: readonly TerminalLine[] }) {
  const { totalTextScale } = useLayout();
  const { width, onLayout } = useMeasuredWidth();
  const columnCount = Math.max(1, ...lines.map(({ text }) => text.length));
  const fittingFontSize = (width - 2 * PADDING) / (columnCount * GLYPH_WIDTH_RATIO);
  const fontSize = Math.max(
    Math.min(BASE_FONT_SIZE * totalTextScale, fittingFontSize),
    MIN_FONT_SIZE * Math.max(1, totalTextScale / 1.3),
  );
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <ScrollView horizontal bounces={false}>
        <Stack gap={0} box={{ padding: PADDING }}>
          {lines.map((line, index) => (
            <OutputLine key={index} {...line} fontSize={fontSize} />
          ))}
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    borderRadius: theme.radii.button,
    overflow: 'hidden',
    backgroundColor: theme.colors.terminal,
  },
  highlight: { fontFamily: theme.fontFamilies.monospace.bold, color: theme.colors.heroWarning },
  line: (fontSize: number, color: ColorName) => ({
    fontFamily: theme.fontFamilies.monospace.regular,
    fontSize,
    lineHeight: fontSize * 1.55,
    color: theme.colors[color],
  }),
}));
