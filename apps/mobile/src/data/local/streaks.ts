import { EMPTY_STREAK, type Streak } from '@/domain/history/streak';
import type { Database } from './database';
import { streaks } from './schema';

export function getStreak(database: Database): Streak {
  return database.select().from(streaks).get() ?? EMPTY_STREAK;
}

export function replaceStreak(database: Database, streak: Streak): void {
  database.delete(streaks).run();
  database.insert(streaks).values(streak).run();
}
