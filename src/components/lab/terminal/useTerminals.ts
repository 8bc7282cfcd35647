import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getHealthyNetwork } from '../../../domain/lab/healthyNetwork';
import { getEditedNetwork } from '../../../domain/lab/labItem';
import type { Ticket } from '../../../domain/lab/ticket';
import { listReportedTargets } from '../../../domain/lab/ticketText';
import { getDevice } from '../../../domain/network/devices';
import type { Device } from '../../../domain/network/network';
import { simulateNetwork } from '../../../domain/network/simulateNetwork';
import { formatPrompt } from '../../../domain/terminal/command';
import { listCompletions, type Completion } from '../../../domain/terminal/completions';
import { wrapLine } from '../../../domain/terminal/layout';
import { runCommand } from '../../../domain/terminal/runCommand';
import type { TerminalLine } from '../../../ui/Terminal';

const MAX_SCROLLBACK_LINE_COUNT = 200;

type Transcript = {
  lines: TerminalLine[];
  /** The number of earlier lines that the scrollback no longer holds. */
  droppedLineCount: number;
  /** Most recent first, without duplicates. */
  commands: string[];
};

export type DeviceTerminal = Transcript & {
  device: Device;
  listCompletions: (input: string) => Completion[];
  runCommand: (command: string) => void;
};

function createLines(texts: string[], color: TerminalLine['color']): TerminalLine[] {
  return texts.map((text) => ({ text, color }));
}

/** Keeps a transcript for each device. Returns a function that gets one device's terminal. */
export function useTerminals(ticket: Ticket, editedDevices: readonly Device[]) {
  const [transcripts, setTranscripts] = useState<Partial<Record<string, Transcript>>>({});
  const documentedState = useMemo(() => simulateNetwork(getHealthyNetwork(ticket)), [ticket]);
  const state = useMemo(
    () => simulateNetwork(getEditedNetwork(ticket, editedDevices)),
    [ticket, editedDevices],
  );
  const reportedTargets = listReportedTargets(ticket);

  return (deviceId: string): DeviceTerminal => {
    const device = getDevice(state.network, deviceId);
    const { lines = [], droppedLineCount = 0, commands = [] } = transcripts[deviceId] ?? {};

    function appendCommand(command: string) {
      const output = runCommand(state, deviceId, command);
      const allLines = [
        ...lines,
        ...createLines(lines.length > 0 ? [''] : [], 'terminalText'),
        ...createLines(wrapLine(`${formatPrompt(device)} ${command}`), 'heroAccent'),
        ...createLines(output, 'terminalText'),
      ];
      const excessLineCount = Math.max(0, allLines.length - MAX_SCROLLBACK_LINE_COUNT);
      const transcript = {
        lines: allLines.slice(excessLineCount),
        droppedLineCount: droppedLineCount + excessLineCount,
        commands: [...new Set([command, ...commands])],
      };
      setTranscripts({ ...transcripts, [deviceId]: transcript });
      AccessibilityInfo.announceForAccessibility(output.join('\n'));
    }

    return {
      device,
      lines,
      droppedLineCount,
      commands,
      listCompletions: (input) =>
        listCompletions({ deviceId, state, documentedState, reportedTargets }, input),
      runCommand: appendCommand,
    };
  };
}
