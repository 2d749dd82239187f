import { Card, NavigationHeader, Screen, SectionHeader } from '@repless/ui';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ACHIEVEMENT_TYPES } from '@/domain/history/achievements';
import { useAchievements } from '@/hooks/history/useAchievements';
import type { RootScreenProps } from '@/types/navigation';
import { AchievementGrid } from './components/AchievementGrid';

export function AchievementsScreen({ navigation }: RootScreenProps<'Achievements'>) {
  const { t } = useTranslation();
  const allAchievements = useAchievements();
  return (
    <Screen
      header={
        <NavigationHeader title={t('achievements.title')} onBack={() => navigation.goBack()} />
      }
    >
      {ACHIEVEMENT_TYPES.map(type => {
        const achievements = allAchievements.filter(achievement => achievement.type === type);
        const unlockedCount = achievements.filter(
          ({ unlockedAt }) => unlockedAt !== undefined,
        ).length;
        return (
          <Fragment key={type}>
            <SectionHeader
              title={t(`achievements.types.${type}`)}
              detail={t('achievements.count', {
                unlocked: unlockedCount,
                total: achievements.length,
              })}
            />
            <Card className="p-0">
              <AchievementGrid achievements={achievements} />
            </Card>
          </Fragment>
        );
      })}
    </Screen>
  );
}
