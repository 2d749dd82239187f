import { useCalendars, useLocales } from 'expo-localization';

export const SUNDAY = 1;
const MONDAY = 2;

/** Sets what the mocked expo-localization reports. Call it before rendering. */
export function setDeviceLocale(languageTag: string, firstWeekday = MONDAY) {
  const regionCode = languageTag.split('-')[1] ?? null;
  (useLocales as jest.Mock).mockReturnValue([{ languageTag, regionCode }]);
  (useCalendars as jest.Mock).mockReturnValue([
    { firstWeekday, uses24hourClock: true, timeZone: null },
  ]);
}
