import { TERMINAL_COLUMN_COUNT } from '../content/exhibit';
import { formatNumberedAclRule } from '../network/acl';
import type { Acl } from '../network/network';

const CONTINUATION_INDENT = '    ';

/** Breaks at the last space that fits, or inside a word that is longer than a line. */
export function wrapLine(line: string, indent = CONTINUATION_INDENT): string[] {
  if (line.length <= TERMINAL_COLUMN_COUNT) return [line];
  const spaceIndex = line.lastIndexOf(' ', TERMINAL_COLUMN_COUNT);
  const breakIndex = spaceIndex > indent.length ? spaceIndex : TERMINAL_COLUMN_COUNT;
  const remainder = indent + line.slice(breakIndex).trimStart();
  return [line.slice(0, breakIndex).trimEnd(), ...wrapLine(remainder, indent)];
}

/** Aligns columns to their widest cell. The last column wraps under itself. */
export function formatTable(
  header: readonly string[],
  rows: readonly (string | number)[][],
): string[] {
  const cellRows = [header, ...rows].map((row) => row.map(String));
  const widths = header
    .slice(0, -1)
    .map((_, index) => Math.max(...cellRows.map((row) => row[index]?.length ?? 0)) + 2);
  const formatRow = (row: string[]) => row.map((cell, index) => cell.padEnd(widths[index] ?? 0));
  const indent = formatRow(header.map(() => ''))
    .join('')
    .slice(0, TERMINAL_COLUMN_COUNT - 8);
  return cellRows.flatMap((row) => wrapLine(formatRow(row).join('').trimEnd(), indent));
}

const MAC_FORMATS = {
  windows: { groupPattern: /../g, separator: '-' },
  linux: { groupPattern: /../g, separator: ':' },
  dotted: { groupPattern: /..../g, separator: '.' },
};

export function formatMacAddress(macAddress: string, format: keyof typeof MAC_FORMATS): string {
  const { groupPattern, separator } = MAC_FORMATS[format];
  return (macAddress.match(groupPattern) ?? []).join(separator);
}

export function formatVlanList(vlans: readonly number[]): string {
  return vlans.join(',') || 'none';
}

export function formatAclRules({ rules }: Acl): string[] {
  return rules.map((rule, index) => ` ${formatNumberedAclRule(rule, index)}`);
}
