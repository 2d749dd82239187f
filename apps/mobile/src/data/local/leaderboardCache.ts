import { eq } from 'drizzle-orm';
import type { Leaderboard, LeaderboardPeriod } from '../api/generated';
import { zLeaderboard } from '../api/generated/zod.gen';
import type { Database } from './database';
import { leaderboardCache } from './schema';

export type CachedLeaderboard = Leaderboard & { fetchedAt: number };

/** A row that another version of the app stored in another shape counts as missing. */
export function findCachedLeaderboard(
  database: Database,
  period: LeaderboardPeriod,
): CachedLeaderboard | null {
  const row = database
    .select()
    .from(leaderboardCache)
    .where(eq(leaderboardCache.period, period))
    .get();
  if (!row) return null;
  const { data } = zLeaderboard.safeParse(row.response);
  return data ? { ...data, fetchedAt: row.fetchedAt } : null;
}

export function replaceCachedLeaderboard(
  database: Database,
  response: Leaderboard,
  fetchedAt: number,
): void {
  database
    .insert(leaderboardCache)
    .values({ period: response.period, response, fetchedAt })
    .onConflictDoUpdate({ target: leaderboardCache.period, set: { response, fetchedAt } })
    .run();
}

export function deleteCachedLeaderboards(database: Database): void {
  database.delete(leaderboardCache).run();
}
