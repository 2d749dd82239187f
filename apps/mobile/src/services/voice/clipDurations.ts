import type { Language } from '@/i18n/languages';

type ClipDurations = Record<string, number | undefined>;

const DURATION_LOADERS: Record<Language, () => ClipDurations> = {
  en: () => require('./generated/en/durations.json') as ClipDurations,
  de: () => require('./generated/de/durations.json') as ClipDurations,
  ja: () => require('./generated/ja/durations.json') as ClipDurations,
  es: () => require('./generated/es/durations.json') as ClipDurations,
  'pt-PT': () => require('./generated/pt-PT/durations.json') as ClipDurations,
  fr: () => require('./generated/fr/durations.json') as ClipDurations,
  'pt-BR': () => require('./generated/pt-BR/durations.json') as ClipDurations,
  nl: () => require('./generated/nl/durations.json') as ClipDurations,
  ru: () => require('./generated/ru/durations.json') as ClipDurations,
};

/** Returns `undefined` when no clip is bundled. A language is parsed on its first call. */
export function getClipDurationMs(language: Language, key: string): number | undefined {
  return DURATION_LOADERS[language]()[key];
}
