import { memo } from 'react';
import { ScrollView } from 'react-native';
import { MONOSPACE_ADVANCE } from '../domain/text/textWidth';
import { PlainText } from './plainElements';
import { Stack } from './Stack';
import { Surface } from './Surface';
import type { ColorName } from './theme/colors';
import { useTheme } from './UiProvider';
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
  const { colors, fontFamilies } = useTheme();
  return (
    <>
      {text.slice(0, start)}
      <PlainText style={{ fontFamily: fontFamilies.monospace.bold, color: colors.heroWarning }}>
        {text.slice(start, end)}
      </PlainText>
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
  const { colors, fontFamilies } = useTheme();
  const style = {
    fontFamily: fontFamilies.monospace.regular,
    fontSize,
    lineHeight: fontSize * 1.55,
    color: colors[color],
  };
  return (
    <PlainText allowFontScaling={false} style={style}>
      {highlightRange ? <HighlightedText text={text} range={highlightRange} /> : text || ' '}
    </PlainText>
  );
});

type Props = {
  lines: readonly TerminalLine[];
  /** The number of lines dropped before `lines`. With it, a line keeps its key as the output scrolls. */
  droppedLineCount?: number;
};

/**
 * Command output never wraps, because its columns carry meaning. The font shrinks until the longest
 * line fits. With enlarged text it shrinks less, and the output scrolls sideways.
 */
export function Terminal({ lines, droppedLineCount = 0 }: Props) {
  const { totalTextScale } = useLayout();
  const { width, onLayout } = useMeasuredWidth();
  const columnCount = Math.max(1, ...lines.map(({ text }) => text.length));
  const fittingFontSize = (width - 2 * PADDING) / (columnCount * GLYPH_WIDTH_RATIO);
  const fontSize = Math.max(
    Math.min(BASE_FONT_SIZE * totalTextScale, fittingFontSize),
    MIN_FONT_SIZE * Math.max(1, totalTextScale / 1.3),
  );
  return (
    <Surface background="terminal" radius="button" box={{ overflow: 'hidden' }} onLayout={onLayout}>
      <ScrollView horizontal bounces={false}>
        <Stack gap={0} box={{ padding: PADDING }}>
          {lines.map((line, index) => (
            <OutputLine key={droppedLineCount + index} {...line} fontSize={fontSize} />
          ))}
        </Stack>
      </ScrollView>
    </Surface>
  );
}
