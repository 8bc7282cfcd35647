import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { removeLastToken } from '../../../domain/terminal/completions';
import type { DeviceTerminal } from './useTerminals';

export type CommandLine = ReturnType<typeof useCommandLine>;

export function useCommandLine({ commands, runCommand }: DeviceTerminal) {
  const [input, setInput] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const command = input.trim();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsTyping(false));
    return () => subscription.remove();
  }, []);

  return {
    input,
    setInput,
    isTyping,
    setIsTyping,
    isEmpty: command === '',
    hasHistory: commands.length > 0,
    deleteToken: () => setInput(removeLastToken(input)),

    /** Steps back through the history. The step after the oldest command clears the line. */
    recallCommand() {
      const olderCommand = commands[commands.indexOf(command) + 1];
      setInput(olderCommand === undefined ? '' : `${olderCommand} `);
    },

    submitCommand() {
      if (command !== '') runCommand(command);
      setInput('');
    },
  };
}
