import { getDeviceState, type NetworkState } from '../network/networkState';
import { getPlatform } from './command';
import { PARAMETERS, type Suggestion } from './parameters';
import {
  filterSyntaxes,
  listElementsAt,
  listSyntaxes,
  preferPrimarySyntaxes,
  splitTokens,
} from './syntax';

function removeDuplicates(suggestions: Suggestion[]): Suggestion[] {
  return suggestions.filter(
    ({ token }, index) => suggestions.findIndex((other) => other.token === token) === index,
  );
}

/** Lists the chips that can follow `input`, whose tokens may be abbreviated. */
export function suggestNextTokens(
  state: NetworkState,
  deviceId: string,
  input: string,
): Suggestion[] {
  const context = { ...getDeviceState(state, deviceId), state };
  const platform = getPlatform(context.device);
  const syntaxes = platform ? listSyntaxes(platform) : [];
  const tokens = splitTokens(input);
  const candidates = preferPrimarySyntaxes(filterSyntaxes(syntaxes, tokens));
  const suggestions = listElementsAt(candidates, tokens.length).flatMap(
    (element) => PARAMETERS.get(element)?.listSuggestions(context) ?? { token: element },
  );
  return removeDuplicates(suggestions);
}
