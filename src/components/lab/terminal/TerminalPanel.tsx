import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { formatPrompt } from '../../../domain/terminal/command';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { useLayout } from '../../../ui/useLayout';
import { CompletionChips } from './CompletionChips';
import { TerminalWindow } from './TerminalWindow';
import { useCommandLine, type CommandLine } from './useCommandLine';
import type { DeviceTerminal } from './useTerminals';

function CommandButtons({ commandLine }: { commandLine: CommandLine }) {
  const { isTyping, isEmpty } = commandLine;
  return (
    <Row gap={8}>
      <IconButton
        icon={KeyboardIcon}
        label={isTyping ? 'Hide keyboard' : 'Show keyboard'}
        tone={isTyping ? 'primary' : undefined}
        isSelection
        onPress={() => commandLine.setIsTyping(!isTyping)}
      />
      <IconButton
        icon={ArrowUp}
        label="Previous command"
        disabled={!commandLine.hasHistory}
        isSelection
        onPress={commandLine.recallCommand}
      />
      <IconButton
        icon={Delete}
        label="Delete last word"
        disabled={isEmpty}
        isSelection
        onPress={commandLine.deleteToken}
      />
      <Button
        label="Run"
        icon={CornerDownLeft}
        isSmall
        isFlexible
        isDisabled={isEmpty}
        onPress={commandLine.submitCommand}
      />
    </Row>
  );
}

type Props = {
  header: ReactNode;
  /** Shown beside the terminal on a phone in landscape. */
  topology: ReactNode;
  terminal: DeviceTerminal;
};

export function TerminalPanel({ header, topology, terminal }: Props) {
  const { isLandscapePhone, isShort } = useLayout();
  const commandLine = useCommandLine(terminal);
  // On a short screen, the keyboard leaves no height for the header and the chips.
  const isOutputOnly = commandLine.isTyping && isShort;
  const chips = !isOutputOnly && (
    <CompletionChips
      key={commandLine.input}
      completions={terminal.listCompletions(commandLine.input)}
      isSingleRow={isShort || commandLine.isTyping}
      onSelect={commandLine.setInput}
    />
  );
  return (
    <Screen
      layout="fixed"
      avoidsKeyboard
      header={!isOutputOnly && header}
      hasTallFooter
      footer={
        <>
          {isLandscapePhone ? <ScrollView>{topology}</ScrollView> : chips}
          <CommandButtons commandLine={commandLine} />
        </>
      }
    >
      <TerminalWindow
        lines={terminal.lines}
        droppedLineCount={terminal.droppedLineCount}
        prompt={formatPrompt(terminal.device)}
        commandLine={commandLine}
      />
      {isLandscapePhone && chips}
    </Screen>
  );
}
