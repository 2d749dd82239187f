import { useTranslation } from 'react-i18next';
import type { LeaderboardEntry, LeaderboardPeriod } from '@/data/api/generated';
import { useLocale } from '@/hooks/app/useLocale';
import { loadCountryNames } from '@/i18n/countries/countryNames';

type EntryText = { rank: string; score: string; accessibilityLabel: string };

export function useEntryText(entry: LeaderboardEntry, period: LeaderboardPeriod): EntryText {
  const { t } = useTranslation();
  const { formatNumber, language } = useLocale();
  const isWeekly = period === 'weekly';
  const rank = formatNumber(entry.rank);
  const fullScore = t(isWeekly ? 'units.minutes' : 'units.days', { count: entry.score });
  const country = entry.countryCode && loadCountryNames(language)[entry.countryCode];
  const labelValues = { rank, name: entry.displayName, score: fullScore };
  return {
    rank,
    score: isWeekly ? t('units.minutesShort', { value: formatNumber(entry.score) }) : fullScore,
    accessibilityLabel: country
      ? t('leaderboard.rowLabelWithCountry', { ...labelValues, country })
      : t('leaderboard.rowLabel', labelValues),
  };
}
