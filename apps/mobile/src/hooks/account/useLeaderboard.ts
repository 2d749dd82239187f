import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { downloadLeaderboard } from '@/application/account/leaderboard';
import type { LeaderboardPeriod } from '@/data/api/generated';
import { findCachedLeaderboard, type CachedLeaderboard } from '@/data/local/leaderboardCache';
import { useAppContext } from '../app/useAppContext';
import { useForegroundEffect } from '../app/useForegroundEffect';
import { useLocalQuery } from '../app/useLocalQuery';

const DOWNLOAD_QUERY_KEY = 'leaderboardDownload';

type LeaderboardState = {
  /** `null` until the first download of the period. */
  leaderboard: CachedLeaderboard | null;
  /** The failure of the latest download. */
  error: Error | null;
  refresh: () => Promise<unknown>;
};

/**
 * Shows the cached list, and downloads it on focus, on foreground and on reconnect. The download
 * query holds no list, so clearing the SQLite cache is enough to hide it from the next user.
 */
export function useLeaderboard(period: LeaderboardPeriod): LeaderboardState {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const leaderboard = useLocalQuery(['leaderboard', period], database =>
    findCachedLeaderboard(database, period),
  );
  const { error, refetch } = useQuery({
    queryKey: [DOWNLOAD_QUERY_KEY, period],
    queryFn: ({ signal }) => downloadLeaderboard(context, period, signal).then(() => null),
    enabled: isFocused,
    networkMode: 'always',
    gcTime: 0,
    retry: false,
  });

  const refreshIfFocused = useCallback(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, refetch]);
  useForegroundEffect(refreshIfFocused);
  useEffect(
    () => context.connectivity.subscribeToReconnect(refreshIfFocused),
    [context, refreshIfFocused],
  );

  return { leaderboard, error, refresh: refetch };
}

/** Returns a function that restarts the download of the visible list after a change on the server. */
export function useInvalidateLeaderboard(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    const filter = { queryKey: [DOWNLOAD_QUERY_KEY] };
    // Invalidation alone would reuse a first download that started before the change.
    void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
  }, [queryClient]);
}
