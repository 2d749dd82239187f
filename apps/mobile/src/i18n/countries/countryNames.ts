import type { Language } from '../languages';

/** Names by ISO 3166-1 alpha-2 code. scripts/generate-country-names.ts writes the files. */
type CountryNames = Record<string, string>;

const LOADERS: Record<Language, () => CountryNames> = {
  en: () => require('./generated/en.json') as CountryNames,
  de: () => require('./generated/de.json') as CountryNames,
  ja: () => require('./generated/ja.json') as CountryNames,
  es: () => require('./generated/es.json') as CountryNames,
  'pt-PT': () => require('./generated/pt-PT.json') as CountryNames,
  fr: () => require('./generated/fr.json') as CountryNames,
  'pt-BR': () => require('./generated/pt-BR.json') as CountryNames,
  nl: () => require('./generated/nl.json') as CountryNames,
  ru: () => require('./generated/ru.json') as CountryNames,
};

/** The file of `language` is parsed on the first call. */
export function loadCountryNames(language: Language): CountryNames {
  return LOADERS[language]();
}
