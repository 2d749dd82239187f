/** Control characters and the invisible marks that change the text direction. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;

/** Cleans one line of typed or pasted text without changing how it reads. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Counts code points, so that a character outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}
