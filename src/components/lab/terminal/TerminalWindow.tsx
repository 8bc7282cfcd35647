import { memo, useEffect, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_INPUT_LENGTH } from '../../../domain/terminal/runCommand';
import { Row } from '../../../ui/Stack';
import { Surface } from '../../../ui/Surface';
import { Terminal, type TerminalLine } from '../../../ui/Terminal';
import { Text } from '../../../ui/Text';
import { UNFRAMED_INPUT_STYLE } from '../../../ui/TextField';
import { SIZES } from '../../../ui/theme/themes';
import { getFontStyle } from '../../../ui/theme/typography';
import { Touchable } from '../../../ui/Touchable';
import { useTextScale, useTheme } from '../../../ui/UiProvider';
import type { CommandLine } from './useCommandLine';

const TYPOGRAPHY = { variant: 'caption', isMonospace: true } as const;

/** The scrollback does not render again on each keystroke. */
const Scrollback = memo(Terminal);

type PromptProps = { prompt: string; commandLine: CommandLine };

function EditablePrompt({ prompt, commandLine }: PromptProps) {
  const { colors } = useTheme();
  const textScale = useTextScale();
  return (
    <Row gap={8} box={{ paddingHorizontal: 12 }}>
      <Text {...TYPOGRAPHY} color="heroAccent">
        {prompt}
      </Text>
      <TextInput
        aria-label="Command"
        value={commandLine.input}
        onChangeText={commandLine.setInput}
        onSubmitEditing={commandLine.submitCommand}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        blurOnSubmit={false}
        disableFullscreenUI
        enterKeyHint="go"
        maxLength={MAX_INPUT_LENGTH}
        allowFontScaling={false}
        selectionColor={colors.heroAccent}
        style={styles.input(textScale)}
      />
    </Row>
  );
}

/** Fills the rest of the window, so that a tap below the output opens the keyboard. */
function StaticPrompt({
  prompt,
  commandLine: { input, setIsTyping },
  hasOutput,
}: PromptProps & { hasOutput: boolean }) {
  return (
    <Touchable
      aria-label={`Type a command: ${prompt} ${input}`}
      isSelection
      onPress={() => setIsTyping(true)}
      style={styles.staticPrompt}
    >
      <Text {...TYPOGRAPHY} color="heroAccent">
        {prompt}{' '}
        <Text {...TYPOGRAPHY} color="terminalText">
          {input}
        </Text>
        █
      </Text>
      {!hasOutput && input === '' && (
        <Text variant="caption" color="heroTextSecondary">
          Build a command from the suggestions, or tap here to type one.
        </Text>
      )}
    </Touchable>
  );
}

type Props = PromptProps & { lines: TerminalLine[]; droppedLineCount: number };

export function TerminalWindow({ lines, droppedLineCount, ...promptProps }: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToPrompt = () => scrollRef.current?.scrollToEnd({ animated: false });
  const { input, isTyping } = promptProps.commandLine;
  useEffect(() => {
    scrollRef.current?.scrollToEnd({ animated: false });
  }, [input, lines]);
  return (
    <Surface isFlexible background="terminal" radius="card" box={{ overflow: 'hidden' }}>
      <ScrollView
        ref={scrollRef}
        indicatorStyle="white"
        keyboardShouldPersistTaps="always"
        onLayout={scrollToPrompt}
        onContentSizeChange={scrollToPrompt}
        contentContainerStyle={styles.content}
      >
        {lines.length > 0 && <Scrollback lines={lines} droppedLineCount={droppedLineCount} />}
        {isTyping ? (
          <EditablePrompt {...promptProps} />
        ) : (
          <StaticPrompt {...promptProps} hasOutput={lines.length > 0} />
        )}
      </ScrollView>
    </Surface>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flexGrow: 1 },
  staticPrompt: {
    flexGrow: 1,
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 13,
  },
  input: (textScale: number) => ({
    ...getFontStyle(theme, TYPOGRAPHY, textScale),
    ...UNFRAMED_INPUT_STYLE,
    paddingVertical: 0,
    color: theme.colors.terminalText,
  }),
}));
