import { ScreenTitle, SegmentedControl } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import type { LeaderboardPeriod } from '@/data/api/generated';
import { zLeaderboardPeriod } from '@/data/api/generated/zod.gen';
import { useLocale } from '@/hooks/app/useLocale';

type RankingsHeaderProps = {
  period: LeaderboardPeriod;
  weeklyResetAt: string | undefined;
  onPeriodChange: (period: LeaderboardPeriod) => void;
};

export function RankingsHeader({ period, weeklyResetAt, onPeriodChange }: RankingsHeaderProps) {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useLocale();

  function getSubtitle(): string {
    if (period !== 'weekly' || weeklyResetAt === undefined)
      return t(`leaderboard.scoreDescriptions.${period}`);
    const resetAt = Date.parse(weeklyResetAt);
    return t('leaderboard.weeklyReset', {
      weekday: formatWeekday(resetAt),
      time: formatTime(resetAt),
    });
  }

  return (
    <>
      <ScreenTitle title={t('tabs.leaderboard')} subtitle={getSubtitle()} />
      <SegmentedControl
        label={t('leaderboard.period')}
        options={zLeaderboardPeriod.options.map(value => ({
          value,
          label: t(`leaderboard.periods.${value}`),
        }))}
        value={period}
        onChange={onPeriodChange}
      />
    </>
  );
}
