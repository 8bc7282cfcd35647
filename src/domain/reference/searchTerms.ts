/** Dots and trailing plus signs are part of a word: `802.1x`, `poe+`. */
const WORD_PATTERN = /[a-z\d]+(?:\.[a-z\d]+)*\+*/g;

/** Compounds that are also typed as one word: `Wi-Fi`, `Cat 6A`. */
const COMPOUND_PATTERNS = [/\b\w+(?:-\w+)+/g, /\b[A-Z][\w-]* \d\w?\b/g];

const STOP_WORDS = new Set(
  'a an and are as at be by do does for how in is it of on or that the to vs what which why with'.split(
    ' ',
  ),
);

function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Removes stop words unless no other word remains, as in the acronyms AS and IS-IS. */
export function tokenizeQuery(text: string): string[] {
  const words = splitWords(text);
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

export function tokenizeContent(text: string): string[] {
  const compounds = COMPOUND_PATTERNS.flatMap((pattern) => text.match(pattern) ?? []);
  return [...tokenizeQuery(text), ...compounds.map((compound) => splitWords(compound).join(''))];
}

/** Lists `term` with each pair of adjacent characters swapped. */
export function listTranspositions(term: string): string[] {
  return Array.from(
    term.slice(1),
    (nextCharacter, index) =>
      term.slice(0, index) + nextCharacter + term.charAt(index) + term.slice(index + 2),
  );
}
