import { ListItemFrame, Screen, useColor, useFitsWidth } from '@repless/ui';
import { useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import type { LeaderboardPeriod } from '@/data/api/generated';
import { useLeaderboard } from '@/hooks/account/useLeaderboard';
import { EntryRow } from './EntryRow';
import { EmptyList, FailedList, LoadingList } from './listStates';
import { OutdatedNotice } from './OutdatedNotice';
import { OwnRow } from './OwnRow';
import { PODIUM_SIZE, Podium } from './Podium';
import { RankingsHeader } from './RankingsHeader';

/** Below this width, in points at 100% text size, the podium would cut most names short. */
const MIN_PODIUM_WIDTH = 340;

export function Rankings() {
  const [period, setPeriod] = useState<LeaderboardPeriod>('weekly');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { leaderboard, error, refresh } = useLeaderboard(period);
  const fitsPodium = useFitsWidth(MIN_PODIUM_WIDTH);
  const accentColor = useColor('accent');

  const entries = leaderboard?.entries ?? [];
  const hasPodium = entries.length >= PODIUM_SIZE && fitsPodium;
  const rows = hasPodium ? entries.slice(PODIUM_SIZE) : entries;

  function pullToRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  function renderListState(): ReactElement | undefined {
    if (leaderboard) return entries.length === 0 ? <EmptyList /> : undefined;
    return error ? <FailedList error={error} onRetry={() => void refresh()} /> : <LoadingList />;
  }

  return (
    <Screen hasTabBar isScrollable={false}>
      <FlatList
        testID="leaderboard-list"
        data={rows}
        keyExtractor={entry => entry.displayName}
        contentContainerClassName="grow px-5 pb-10"
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={pullToRefresh}
            tintColor={accentColor}
            colors={[accentColor]}
          />
        }
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <RankingsHeader
              period={period}
              weeklyResetAt={leaderboard?.weeklyResetAt}
              onPeriodChange={setPeriod}
            />
            {leaderboard && error && (
              <OutdatedNotice error={error} fetchedAt={leaderboard.fetchedAt} />
            )}
            {hasPodium && <Podium entries={entries} period={period} />}
          </View>
        }
        ListEmptyComponent={renderListState()}
        renderItem={({ item, index }) => (
          <ListItemFrame index={index} itemCount={rows.length}>
            <EntryRow entry={item} period={period} />
          </ListItemFrame>
        )}
      />
      {leaderboard && <OwnRow leaderboard={leaderboard} />}
    </Screen>
  );
}
