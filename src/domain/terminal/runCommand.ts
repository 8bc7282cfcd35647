import { getElement } from '../collections/arrays';
import { getDeviceState, type NetworkState } from '../network/networkState';
import { getPlatform, type Platform } from './command';
import { listCommands } from './commandTable';
import { wrapLine } from './layout';
import {
  filterSyntaxes,
  listElementsAt,
  listSyntaxes,
  parseTokens,
  preferPrimarySyntaxes,
  splitTokens,
  type Syntax,
} from './syntax';

export const MAX_INPUT_LENGTH = 200;
const CONFIGURATION_COMMAND_PATTERN = /^(conf\w*|en|enable|int|interface|no|netsh)$/;

const PLATFORM_DESCRIPTIONS: readonly { platform: Platform; description: string }[] = [
  { platform: 'windows', description: 'Windows' },
  { platform: 'linux', description: 'Linux' },
  { platform: 'switch', description: 'a switch' },
  { platform: 'router', description: 'a router' },
];

/** For each platform, its counterparts of another platform's commands. */
const EQUIVALENT_COMMANDS: Partial<Record<Platform, Record<string, string>>> = {
  linux: { ipconfig: 'ip addr, ip route', route: 'ip route', tracert: 'traceroute' },
  windows: { dig: 'nslookup', traceroute: 'tracert' },
};

function formatHelp(platform: Platform): string[] {
  return listCommands(platform).flatMap(({ syntaxes, summary }) => [syntaxes[0], `  ${summary}`]);
}

function formatOptions(syntaxes: Syntax[], tokenIndex: number): string {
  const elements = listElementsAt(preferPrimarySyntaxes(syntaxes), tokenIndex);
  return elements.length > 0 ? `Try: ${elements.join(', ')}` : 'This command takes nothing more.';
}

function findSupportingPlatform(tokens: string[]) {
  return PLATFORM_DESCRIPTIONS.find(
    ({ platform }) => filterSyntaxes(listSyntaxes(platform), tokens).length > 0,
  );
}

function explainInvalidToken(
  platform: Platform,
  tokens: string[],
  tokenIndex: number,
  options: string,
): string[] {
  const token = getElement(tokens, tokenIndex);
  if (token.endsWith('?')) return [options];
  if (tokenIndex === 0 && CONFIGURATION_COMMAND_PATTERN.test(token)) {
    return ['Change settings in the Configure tab.'];
  }
  const otherPlatform =
    findSupportingPlatform(tokens) ?? (tokenIndex === 0 && findSupportingPlatform([token]));
  if (otherPlatform) {
    const equivalent = EQUIVALENT_COMMANDS[platform]?.[token] ?? 'help';
    return [`That works on ${otherPlatform.description}, but not here.`, `Try: ${equivalent}`];
  }
  return [`This lab has no ${tokenIndex === 0 ? 'command' : 'option'} "${token}".`, options];
}

function executeTokens(state: NetworkState, deviceId: string, tokens: string[]): string[] {
  const deviceState = getDeviceState(state, deviceId);
  const platform = getPlatform(deviceState.device);
  if (!platform) return [`${deviceId} has no terminal.`];
  if (tokens[0] === 'help' || tokens[0] === '?') return formatHelp(platform);

  const result = parseTokens(listSyntaxes(platform), tokens);
  switch (result.kind) {
    case 'match': {
      const { command, elements } = result.syntax;
      const entries = elements.map((element, index) => [element, tokens[index] ?? ''] as const);
      return command.run({ ...deviceState, state, tokens: new Map(entries) });
    }
    case 'ambiguous':
      return [`Ambiguous command "${result.token}".`, `Try: ${result.keywords.join(', ')}`];
    case 'incomplete':
      return ['Incomplete command.', formatOptions(result.syntaxes, tokens.length)];
    case 'invalid': {
      const options = formatOptions(result.syntaxes, result.tokenIndex);
      return explainInvalidToken(platform, tokens, result.tokenIndex, options);
    }
  }
}

/** Returns the output lines, each at most `TERMINAL_COLUMN_COUNT` characters long. */
export function runCommand(state: NetworkState, deviceId: string, input: string): string[] {
  if (input.length > MAX_INPUT_LENGTH) return ['That command is too long.'];
  const tokens = splitTokens(input);
  if (tokens.length === 0) return [];
  return executeTokens(state, deviceId, tokens).flatMap((line) => wrapLine(line.trimEnd()));
}
