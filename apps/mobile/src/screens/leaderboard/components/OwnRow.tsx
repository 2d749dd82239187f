import { useNavigation } from '@react-navigation/native';
import { Button, HeroCard, Text } from '@repless/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Leaderboard } from '@/data/api/generated';
import { EntryRow } from './EntryRow';

type OwnRowProps = { leaderboard: Leaderboard };

/** Stays above the tab bar and overlaps the end of the list. */
export function OwnRow({ leaderboard: { currentUser, entries, period } }: OwnRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rank, displayName } = currentUser;

  if (displayName === null)
    return (
      <Button
        label={t('leaderboard.chooseName')}
        className="mx-3 -mt-7 mb-2.5"
        onPress={() => navigation.navigate('LeaderboardProfile')}
      />
    );
  if (entries.length === 0) return null;
  return (
    <HeroCard className="mx-3 -mt-7 mb-2.5 rounded-card px-2 py-0.5">
      {rank === null ? (
        <View accessible className="px-4 py-2.5">
          <Text weight={700}>{t('leaderboard.unrankedTitle')}</Text>
          <Text variant="caption" tone="muted">
            {t('leaderboard.unrankedMessage')}
          </Text>
        </View>
      ) : (
        <EntryRow
          entry={{ ...currentUser, rank, displayName: t('leaderboard.you'), isCurrentUser: false }}
          period={period}
        />
      )}
    </HeroCard>
  );
}
