import { normalizeTypedText } from '../text/typedInput';
import type { Command, Platform } from './command';
import { listCommands } from './commandTable';
import { PARAMETERS } from './parameters';

export type Syntax = { command: Command; elements: string[]; isAlias: boolean };

type ParseResult =
  | { kind: 'match'; syntax: Syntax }
  | { kind: 'incomplete'; syntaxes: Syntax[] }
  | { kind: 'ambiguous'; token: string; keywords: string[] }
  | { kind: 'invalid'; tokenIndex: number; syntaxes: Syntax[] };

export function listSyntaxes(platform: Platform): Syntax[] {
  return listCommands(platform).flatMap((command) => [
    ...command.syntaxes.map((text) => ({ command, elements: text.split(' '), isAlias: false })),
    ...(command.aliases ?? []).map((text) => ({
      command,
      elements: text.split(' '),
      isAlias: true,
    })),
  ]);
}

/** Also reads `ipconfig/all` and `Gi 0/1`. */
export function splitTokens(input: string): string[] {
  return normalizeTypedText(input)
    .toLowerCase()
    .replace(/^([a-z]+)\//, '$1 /')
    .replace(/\b(g[a-z]*)\s+(\d+\/\d)/, '$1$2')
    .split(/\s+/)
    .filter((token) => token !== '');
}

/** An exact keyword takes precedence over an abbreviation, and that over a parameter. */
function filterByToken(syntaxes: readonly Syntax[], token: string, index: number): Syntax[] {
  const predicates = [
    (element: string) => !PARAMETERS.has(element) && element === token,
    (element: string) => !PARAMETERS.has(element) && element.startsWith(token),
    (element: string) => PARAMETERS.get(element)?.acceptsToken(token),
  ];
  const matchesByPrecedence = predicates.map((predicate) =>
    syntaxes.filter(({ elements }) => predicate(elements[index] ?? '')),
  );
  return matchesByPrecedence.find((matches) => matches.length > 0) ?? [];
}

/** Returns the syntaxes that start with `tokens`. */
export function filterSyntaxes(syntaxes: Syntax[], tokens: readonly string[]): Syntax[] {
  return tokens.reduce(filterByToken, syntaxes);
}

export function listElementsAt(syntaxes: readonly Syntax[], index: number): string[] {
  return [...new Set(syntaxes.flatMap(({ elements }) => elements[index] ?? []))];
}

/** Leaves aliases out, unless the tokens so far match nothing else. */
export function preferPrimarySyntaxes(syntaxes: Syntax[]): Syntax[] {
  const primarySyntaxes = syntaxes.filter(({ isAlias }) => !isAlias);
  return primarySyntaxes.length > 0 ? primarySyntaxes : syntaxes;
}

/** Counts `mac` and `mac-address-table` as one keyword, since one abbreviates the other. */
function listDistinctKeywords(syntaxes: readonly Syntax[], index: number): string[] {
  const keywords = listElementsAt(syntaxes, index).filter((element) => !PARAMETERS.has(element));
  return keywords.filter(
    (keyword) => !keywords.some((other) => other !== keyword && keyword.startsWith(other)),
  );
}

export function parseTokens(syntaxes: Syntax[], tokens: readonly string[]): ParseResult {
  let candidates = syntaxes;
  for (const [tokenIndex, token] of tokens.entries()) {
    const matches = filterByToken(candidates, token, tokenIndex);
    if (matches.length === 0) return { kind: 'invalid', tokenIndex, syntaxes: candidates };
    candidates = matches;
  }
  for (const [index, token] of tokens.entries()) {
    const keywords = listDistinctKeywords(candidates, index);
    if (keywords.length > 1) return { kind: 'ambiguous', token, keywords };
  }
  const syntax = candidates.find(({ elements }) => elements.length === tokens.length);
  return syntax ? { kind: 'match', syntax } : { kind: 'incomplete', syntaxes: candidates };
}
