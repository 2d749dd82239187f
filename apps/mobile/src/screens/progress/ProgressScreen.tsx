import { useNavigation } from '@react-navigation/native';
import { Button, Card, EmptyState, Screen, ScreenTitle } from '@repless/ui';
import FlameIcon from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '@/components/history/StatTiles';
import { useLocale } from '@/hooks/app/useLocale';
import { useSessionTotals } from '@/hooks/history/useHistory';
import { AchievementsPreview } from './components/AchievementsPreview';
import { ActivityCalendar } from './components/ActivityCalendar';
import { RecentSessions } from './components/RecentSessions';
import { StreakCard } from './components/StreakCard';

export function ProgressScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useLocale();
  const { sessionCount, activeSec } = useSessionTotals();

  return (
    <Screen hasTabBar>
      <ScreenTitle title={t('progress.title')} />
      {sessionCount === 0 ? (
        <>
          <Card className="rounded-hero">
            <EmptyState
              icon={FlameIcon}
              title={t('progress.emptyTitle')}
              message={t('progress.emptyMessage')}
            >
              <Button
                label={t('progress.emptyAction')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Train' })}
              />
            </EmptyState>
          </Card>
          <AchievementsPreview />
        </>
      ) : (
        <>
          <StreakCard />
          <StatTiles
            stats={[
              { label: t('progress.sessions'), value: formatNumber(sessionCount) },
              { label: t('progress.minutes'), value: formatNumber(Math.floor(activeSec / 60)) },
            ]}
          />
          <ActivityCalendar />
          <AchievementsPreview />
          <RecentSessions sessionCount={sessionCount} />
        </>
      )}
    </Screen>
  );
}
