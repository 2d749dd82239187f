/** Writes the country names of every language from Node's Intl.DisplayNames, which Hermes lacks. */
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { LANGUAGES, type Language } from '@/i18n/languages';

const OUTPUT_DIRECTORY = resolve(__dirname, '../src/i18n/countries/generated');
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** CLDR regions that the server refuses: it takes the assigned ISO 3166-1 codes and XK. */
const UNASSIGNED_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

function isCurrentCode(code: string): boolean {
  const isAlias = new Intl.Locale(`und-${code}`).region !== code;
  return !isAlias && !UNASSIGNED_CODES.includes(code);
}

const candidateCodes = LETTERS.flatMap(first => LETTERS.map(second => first + second)).filter(
  isCurrentCode,
);

function writeCountryNames(language: Language): void {
  const displayNames = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
  // JSON.stringify omits the codes without a name.
  const names = Object.fromEntries(candidateCodes.map(code => [code, displayNames.of(code)]));
  writeFileSync(resolve(OUTPUT_DIRECTORY, `${language}.json`), `${JSON.stringify(names)}\n`);
}

LANGUAGES.forEach(writeCountryNames);
