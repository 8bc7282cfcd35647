/** Keys whose values are identifiers, not prose. */
const IDENTIFIER_KEY_PATTERN = /^(?:id|kind|from|to)$|Ids?$/;

/** A word with at least two capital letters. */
const ACRONYM_PATTERN = /\b(?=(?:[a-z\d]*[A-Z]){2})[A-Za-z\d]+\b/g;

const IGNORED_PATTERNS = {
  code: /`[^`]*`/g,
  deviceName: /\b(?:AP|APP|DB|DC|DNS|FW|HOST|LT|MX|NAS|PC|SRV|SW|WEB|WLC)\d+\b/g,
  standardName: /\b(?:802\.\w+|\d+G?BASE|\d+GFC)\b/g,
};

const NON_ACRONYMS = {
  units: ['GB', 'GHz', 'KB', 'MB', 'MHz', 'TB'],
  properNames: [
    'DomainKeys',
    'IBM',
    'JavaScript',
    'macOS',
    'MySQL',
    'NetFlow',
    'PortFast',
    'SQLnet',
    'US',
    'WiFi',
  ],
  protocolKeywords: [
    'authNoPriv',
    'GET',
    'GetBulk',
    'GetNext',
    'noAuthNoPriv',
    'NOTIFY',
    'STARTTLS',
    'StartTLS',
  ],
  vlanNames: ['DESIGN', 'FINANCE', 'SALES', 'SUPPORT'],
};

type JsonString = { key: string; text: string };

/** Lists each string with the key of its nearest object. Terminal output is skipped. */
function listStrings(value: unknown, key = ''): JsonString[] {
  if (typeof value === 'string') return [{ key, text: value }];
  if (typeof value !== 'object' || value === null) return [];
  if (Array.isArray(value)) return value.flatMap((element) => listStrings(element, key));
  if ('kind' in value && value.kind === 'terminal') return [];
  return Object.entries(value).flatMap(([childKey, child]) => listStrings(child, childKey));
}

/**
 * Lists the distinct acronyms in the prose of `json` that `termPattern` does not match. A word that
 * `json` also uses as an identifier is a device name.
 */
export function findUndefinedAcronyms(json: unknown, termPattern: RegExp): string[] {
  const strings = listStrings(json);
  const identifiers = strings.flatMap(({ key, text }) =>
    IDENTIFIER_KEY_PATTERN.test(key) ? text : [],
  );
  const passages = strings.flatMap(({ key, text }) =>
    IDENTIFIER_KEY_PATTERN.test(key) ? [] : text,
  );
  const ignoredWords = new Set([...identifiers, ...Object.values(NON_ACRONYMS).flat()]);
  const remainingText = [...Object.values(IGNORED_PATTERNS), termPattern].reduce(
    (text, pattern) => text.replace(pattern, ' '),
    passages.join('\n'),
  );
  return [...new Set(remainingText.match(ACRONYM_PATTERN))].filter(
    (word) => !ignoredWords.has(word),
  );
}
