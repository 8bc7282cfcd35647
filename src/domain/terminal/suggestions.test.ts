import { buildNetwork } from '../../../testing/builders/network';
import { TERMINAL_COLUMN_COUNT } from '../content/exhibit';
import { simulateNetwork } from '../network/simulateNetwork';
import type { Platform } from './command';
import { listCommands } from './commandTable';
import { runCommand } from './runCommand';
import { suggestNextTokens } from './suggestions';
import { listSyntaxes, parseTokens, splitTokens } from './syntax';

const STATE = simulateNetwork(buildNetwork());

/** Follows every chip, and lists the inputs that are complete or have no further chip. */
function listChipInputs(deviceId: string, platform: Platform, input = ''): string[] {
  const suggestions = suggestNextTokens(STATE, deviceId, input);
  const longerInputs = suggestions.flatMap(({ token }) =>
    listChipInputs(deviceId, platform, `${input} ${token}`),
  );
  const isComplete = parseTokens(listSyntaxes(platform), splitTokens(input)).kind === 'match';
  return isComplete || suggestions.length === 0 ? [input, ...longerInputs] : longerInputs;
}

describe.each([
  ['PC1', 'windows'],
  ['PC2', 'linux'],
  ['SW1', 'switch'],
  ['R1', 'router'],
] as const)('on %s', (deviceId, platform) => {
  const inputs = listChipInputs(deviceId, platform);

  test('chips build every command and nothing else', () => {
    const results = inputs.map((input) => parseTokens(listSyntaxes(platform), splitTokens(input)));
    const builtCommands = results.map((result) => result.kind === 'match' && result.syntax.command);
    expect(new Set(builtCommands)).toEqual(new Set(listCommands(platform)));
  });

  test('every output line fits the column count', () => {
    const lines = ['help', ...inputs].flatMap((input) => runCommand(STATE, deviceId, input));
    expect(lines.filter((line) => line.length > TERMINAL_COLUMN_COUNT)).toEqual([]);
  });
});

test('a target is suggested by name, then by gateway and DNS server', () => {
  expect(suggestNextTokens(STATE, 'PC1', 'ping').slice(0, 3)).toEqual([
    { token: 'intranet.corp.example' },
    { token: '10.0.10.1', label: 'gateway' },
    { token: '10.0.20.5', label: 'DNS' },
  ]);
});

test('chips continue an abbreviated command', () => {
  const suggestions = suggestNextTokens(STATE, 'R2', 'SH INT');
  expect(suggestions.map(({ token }) => token)).toEqual(['status', 'counters', 'Gi0/0', 'Gi0/1']);
});
