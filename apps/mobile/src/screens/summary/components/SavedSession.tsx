import { HeroCard, Notice, Text } from '@repless/ui';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AchievementBadge } from '@/components/history/AchievementBadge';
import { getAchievementName } from '@/components/history/achievementName';
import { StatTiles } from '@/components/history/StatTiles';
import { PATTERNS } from '@/domain/exercise';
import type { SessionSummary } from '@/domain/history/outcome';
import { useAppContext } from '@/hooks/app/useAppContext';
import { formatClock, formatSpokenDuration } from '@/i18n/format';
import { StreakHeadline } from './StreakHeadline';
import { WeekDays } from './WeekDays';

type SavedSessionProps = { summary: SessionSummary; wasRecovered: boolean };

export function SavedSession({ summary, wasRecovered }: SavedSessionProps) {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const { checkpoint, streakChange, newAchievements } = summary;
  const hasStreakGrown = streakChange.type === 'started' || streakChange.type === 'extended';

  useEffect(() => {
    if (hasStreakGrown) haptics.playSuccess();
  }, [hasStreakGrown, haptics]);

  return (
    <>
      {wasRecovered && <Notice icon={LifeBuoy} message={t('summary.recovered')} />}
      <StreakHeadline summary={summary} isAnimated={hasStreakGrown} />
      <WeekDays animatedDate={hasStreakGrown ? checkpoint.localDate : null} />
      <StatTiles
        stats={[
          {
            label: t('summary.duration'),
            value: formatClock(checkpoint.activeSec),
            spokenValue: formatSpokenDuration(checkpoint.activeSec),
          },
          { label: t('summary.exercises'), value: String(checkpoint.exerciseCount) },
          { label: t('summary.patterns'), value: `${checkpoint.patternCount}/${PATTERNS.length}` },
        ]}
      />
      {newAchievements.length > 0 && (
        <HeroCard className="gap-3 p-4">
          {newAchievements.map(achievement => (
            <View key={achievement.id} accessible className="flex-row items-center gap-3">
              <AchievementBadge type={achievement.type} value={achievement.threshold} isUnlocked />
              <View className="flex-1">
                <Text variant="overline" tone="muted">
                  {t('summary.achievementUnlocked')}
                </Text>
                <Text variant="heading">{getAchievementName(t, achievement)}</Text>
              </View>
            </View>
          ))}
        </HeroCard>
      )}
    </>
  );
}
