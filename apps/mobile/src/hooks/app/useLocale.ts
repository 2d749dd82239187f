import { useCalendars, useLocales } from 'expo-localization';
import { createContext, use, useMemo } from 'react';
import { matchLanguage, type Language } from '@/i18n/languages';
import { createLocaleFormats, type LocaleFormats } from '@/i18n/localeFormats';

const MONDAY = 1;

export type Locale = LocaleFormats & {
  language: Language;
  regionCode: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
};

/** Follows the device's language, region, calendar and time zone. */
export function useDeviceLocale(): Locale {
  const locales = useLocales();
  const [{ firstWeekday, uses24hourClock, timeZone }] = useCalendars();
  const language = matchLanguage(locales.map(locale => locale.languageTag));
  const { regionCode } = locales[0];
  const languageTag =
    regionCode && !language.includes('-') ? `${language}-${regionCode}` : language;

  return useMemo(
    () => ({
      ...createLocaleFormats({ languageTag, uses24HourClock: uses24hourClock, timeZone }),
      language,
      regionCode,
      // expo-localization numbers the weekdays from 1, starting on Sunday.
      firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
    }),
    [language, languageTag, regionCode, firstWeekday, uses24hourClock, timeZone],
  );
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale requires a LocaleContext ancestor');
  return locale;
}
