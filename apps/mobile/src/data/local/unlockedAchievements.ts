import type { Database } from './database';
import { unlockedAchievements } from './schema';

export type UnlockedAchievement = typeof unlockedAchievements.$inferSelect;

export function listUnlockedAchievements(database: Database): UnlockedAchievement[] {
  return database.select().from(unlockedAchievements).all();
}

/** An achievement that is already unlocked keeps its date. */
export function insertUnlockedAchievements(database: Database, rows: UnlockedAchievement[]): void {
  if (rows.length === 0) return;
  database.insert(unlockedAchievements).values(rows).onConflictDoNothing().run();
}
