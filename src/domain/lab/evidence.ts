import { getElement } from '../collections/arrays';
import { getDeviceState, type NetworkState } from '../network/networkState';
import { formatPrompt } from '../terminal/command';
import { runCommand } from '../terminal/runCommand';
import type { Evidence } from './ticket';

export type EvidenceOutput = {
  deviceId: string;
  prompt: string;
  command: string;
  lines: string[];
  highlightLineIndex: number;
  /** The part of that line to emphasize, as `slice` arguments. */
  highlightRange: [start: number, end: number];
};

/**
 * Matches whole words only, so that `10` is not found in `100`. A comma before a space, and the `#`
 * before a port number, also end a word. Returns -1 when `phrase` is absent.
 */
function findPhraseIndex(line: string, phrase: string): number {
  return ` ${line} `.replace(/,(?= )|#/g, ' ').indexOf(` ${phrase} `);
}

/** Runs the command. Returns null when its output does not show the fault. */
export function runEvidence(state: NetworkState, evidence: Evidence): EvidenceOutput | null {
  const { deviceId, command, phrases } = evidence;
  const lines = runCommand(state, deviceId, command);
  const highlightLineIndex = lines.findIndex((line) =>
    phrases.every((phrase) => findPhraseIndex(line, phrase) !== -1),
  );
  if (highlightLineIndex === -1) return null;
  const phrase = getElement(phrases, phrases.length - 1);
  const start = findPhraseIndex(getElement(lines, highlightLineIndex), phrase);
  return {
    deviceId,
    prompt: formatPrompt(getDeviceState(state, deviceId).device),
    command,
    lines,
    highlightLineIndex,
    highlightRange: [start, start + phrase.length],
  };
}
