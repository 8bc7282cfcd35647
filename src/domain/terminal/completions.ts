import { sortBy } from '../collections/arrays';
import type { NetworkState } from '../network/networkState';
import { GATEWAY_LABEL, type Suggestion } from './parameters';
import { suggestNextTokens } from './suggestions';

type CompletionContext = {
  deviceId: string;
  state: NetworkState;
  documentedState: NetworkState;
  /** The host names or device ids that the ticket's reports name. */
  reportedTargets: readonly string[];
};

/** `input` is the command line after the suggestion is accepted. */
export type Completion = Suggestion & { input: string };

/** The gateway ranks first, then the reported targets. */
function getRank({ reportedTargets }: CompletionContext, { token, label }: Suggestion): number {
  if (label === GATEWAY_LABEL) return 0;
  return reportedTargets.includes(label ?? token) ? 1 : 2;
}

/**
 * Labels come from `documentedState`: a device's name beside its misconfigured address would
 * reveal the fault. Addresses that exist only in `state` follow, without labels.
 */
function listSuggestions(context: CompletionContext, input: string): Suggestion[] {
  const { deviceId, state, documentedState } = context;
  const documented = suggestNextTokens(documentedState, deviceId, input);
  const undocumented = suggestNextTokens(state, deviceId, input)
    .filter(({ token }) => !documented.some((other) => other.token === token))
    .map(({ token }) => ({ token }));
  return sortBy([...documented, ...undocumented], (suggestion) => getRank(context, suggestion));
}

function listNextTokens(context: CompletionContext, input: string): Completion[] {
  return listSuggestions(context, input).map((suggestion) => ({
    ...suggestion,
    input: `${input.trim()} ${suggestion.token} `.trimStart(),
  }));
}

export function removeLastToken(input: string): string {
  return input.slice(0, input.trimEnd().lastIndexOf(' ') + 1);
}

/** Completes a partly typed last token, or else lists the tokens that can follow `input`. */
export function listCompletions(context: CompletionContext, input: string): Completion[] {
  const lastTokenIndex = input.lastIndexOf(' ') + 1;
  const lastToken = input.slice(lastTokenIndex).toLowerCase();
  const matches = listNextTokens(context, input.slice(0, lastTokenIndex)).filter(({ token }) =>
    token.toLowerCase().startsWith(lastToken),
  );
  const isPartial = matches.some(({ token }) => token.length > lastToken.length);
  return isPartial ? matches : listNextTokens(context, input);
}
