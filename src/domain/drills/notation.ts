const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export const OCTET_NAMES = ['1st octet', '2nd octet', '3rd octet', '4th octet'];

export function formatPowerOfTwo(exponent: number): string {
  return `2${String(exponent).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))}`;
}

/** Adds the `RichText` markup for monospace. */
export function formatCode(text: string): string {
  return `\`${text}\``;
}
