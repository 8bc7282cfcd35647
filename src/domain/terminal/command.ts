import type { Device } from '../network/network';
import type { DeviceState, NetworkState } from '../network/networkState';

export type Platform = 'windows' | 'linux' | 'switch' | 'router';

/** The device on which a terminal is open, and the network around it. */
export type TerminalContext = DeviceState & { state: NetworkState };

export type Invocation = TerminalContext & {
  /** Maps each element of the matched syntax (`ping`, `<target>`) to the token that was typed. */
  tokens: ReadonlyMap<string, string>;
};

export type Command = {
  platforms: readonly Platform[];
  /** Shown by `help`. */
  summary: string;
  /** Lowercase keywords and `<parameters>`. Suggestion chips build these forms. */
  syntaxes: readonly [string, ...string[]];
  /** Forms that are accepted when typed. */
  aliases?: readonly string[];
  run: (invocation: Invocation) => string[];
};

/** Returns null for a device without a terminal. */
export function getPlatform(device: Device): Platform | null {
  return device.kind === 'host' ? (device.os ?? null) : device.kind;
}

export function formatPrompt(device: Device): string {
  if (device.kind !== 'host') return `${device.id}#`;
  return device.os === 'windows' ? 'C:\\>' : `${device.id.toLowerCase()}:~$`;
}
