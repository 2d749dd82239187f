export const LANGUAGES = ['en', 'de', 'ja', 'es', 'pt-PT', 'fr', 'pt-BR', 'nl', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  ja: '日本語',
  es: 'Español',
  'pt-PT': 'Português (Portugal)',
  fr: 'Français',
  'pt-BR': 'Português (Brasil)',
  nl: 'Nederlands',
  ru: 'Русский',
};

/** Returns the first supported language of `languageTags` (BCP 47, in order of preference). */
export function matchLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const [languageCode, ...subtags] = languageTag.split('-');
    if (languageCode === 'pt') {
      return subtags.length === 0 || subtags.includes('BR') ? 'pt-BR' : 'pt-PT';
    }
    const language = LANGUAGES.find(candidate => candidate === languageCode);
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}
