/** The distance from "A" to REGIONAL INDICATOR SYMBOL LETTER A. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1a5;

/** Returns the flag emoji of an upper-case ISO 3166-1 alpha-2 `countryCode`. */
export function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map(letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}
