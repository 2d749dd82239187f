import { Text, useFitsWidth } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AchievementBadge } from '@/components/history/AchievementBadge';
import { getAchievementName } from '@/components/history/achievementName';
import { useLocale } from '@/hooks/app/useLocale';
import type { AchievementStatus } from '@/hooks/history/useAchievements';

/** Below this width, in text-sized points, names need two columns instead of four. */
const MIN_WIDTH_FOR_FOUR_COLUMNS = 350;

type AchievementGridProps = { achievements: AchievementStatus[] };

export function AchievementGrid({ achievements }: AchievementGridProps) {
  const fitsFourColumns = useFitsWidth(MIN_WIDTH_FOR_FOUR_COLUMNS);
  const cellClassName = fitsFourColumns ? 'w-1/4' : 'w-1/2';
  return (
    <View className="flex-row flex-wrap gap-y-4 px-1.5 py-4">
      {achievements.map(achievement => (
        <View key={achievement.id} className={cellClassName}>
          <AchievementCell achievement={achievement} />
        </View>
      ))}
    </View>
  );
}

type AchievementCellProps = { achievement: AchievementStatus };

function AchievementCell({ achievement }: AchievementCellProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useLocale();
  const { type, threshold, value, unlockedAt } = achievement;
  const name = getAchievementName(t, achievement);
  const isUnlocked = unlockedAt !== undefined;
  const label = isUnlocked
    ? t('achievements.unlockedLabel', { name, date: formatDate(unlockedAt) })
    : t('achievements.lockedLabel', { name, value, threshold });

  return (
    <View accessible role="img" aria-label={label} className="grow items-center gap-0.5 px-1">
      <AchievementBadge type={type} value={threshold} isUnlocked={isUnlocked} size={52} />
      <Text weight={600} className="mt-1 grow text-center text-[12px] leading-[15px]">
        {name}
      </Text>
      <Text tone="muted" className="text-center text-[12px] leading-[15px]">
        {isUnlocked ? formatDate(unlockedAt) : `${formatNumber(value)}/${formatNumber(threshold)}`}
      </Text>
    </View>
  );
}
