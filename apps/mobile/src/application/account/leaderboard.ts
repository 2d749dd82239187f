import { getLeaderboard } from '@/data/api/endpoints';
import type { LeaderboardPeriod } from '@/data/api/generated';
import { replaceCachedLeaderboard } from '@/data/local/leaderboardCache';
import type { AppContext } from '../context';
import { storePublicProfile } from './account';
import { sendAndStore } from './authorization';

/** Downloads the list of `period` into the cache, with any name change from another device. */
export async function downloadLeaderboard(
  context: AppContext,
  period: LeaderboardPeriod,
  signal?: AbortSignal,
): Promise<void> {
  await sendAndStore(
    context,
    client => getLeaderboard(client, period, signal),
    (database, leaderboard) => {
      replaceCachedLeaderboard(database, leaderboard, Date.now());
      storePublicProfile(database, leaderboard.currentUser);
    },
  );
}
