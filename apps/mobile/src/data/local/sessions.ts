import { and, between, count, desc, eq, sql } from 'drizzle-orm';
import type { SessionTotals } from '@/domain/history/achievements';
import type { Session } from '@/domain/history/session';
import { DAILY_MINIMUM_SEC } from '@/domain/history/streak';
import type { Database } from './database';
import { customWorkouts, sessions } from './schema';

const SECONDS_PER_DAY = 24 * 60 * 60;

const totalActiveSec = sql<number>`coalesce(sum(${sessions.activeSec}), 0)`;

export function insertSession(database: Database, session: Session): void {
  database.insert(sessions).values(session).run();
}

export function deleteSession(database: Database, sessionId: string): void {
  database.delete(sessions).where(eq(sessions.id, sessionId)).run();
}

export type SessionListItem = { session: Session; customWorkoutName: string | null };

/** Returns the `limit` most recent sessions, newest first. */
export function listRecentSessions(database: Database, limit: number): SessionListItem[] {
  return database
    .select({ session: sessions, customWorkoutName: customWorkouts.name })
    .from(sessions)
    .leftJoin(customWorkouts, eq(customWorkouts.id, sessions.customWorkoutId))
    .orderBy(desc(sessions.startedAt))
    .limit(limit)
    .all();
}

export function getSessionTotals(database: Database): SessionTotals {
  const [totals] = database
    .select({
      sessionCount: count(),
      activeSec: totalActiveSec,
      longestInfiniteSec: sql<number>`coalesce(max(${sessions.activeSec}) filter (where ${eq(sessions.kind, 'infinite')}), 0)`,
    })
    .from(sessions)
    .all();
  return totals;
}

export function getDayActiveSec(database: Database, localDate: string): number {
  const [day] = database
    .select({ totalActiveSec })
    .from(sessions)
    .where(eq(sessions.localDate, localDate))
    .all();
  return day.totalActiveSec;
}

/** Recomputes `countsForStreak` for the sessions of `localDate`, or for all sessions without it. */
export function updateCountsForStreak(database: Database, localDate?: string): void {
  const dateFilter = localDate === undefined ? undefined : eq(sessions.localDate, localDate);
  const countedDates = database
    .select({ localDate: sessions.localDate })
    .from(sessions)
    .where(dateFilter)
    .groupBy(sessions.localDate)
    .having(sql`${totalActiveSec} >= ${DAILY_MINIMUM_SEC}`);
  database
    .update(sessions)
    .set({ countsForStreak: sql`${sessions.localDate} in ${countedDates}` })
    .where(dateFilter)
    .run();
}

/** Returns the counted dates from `firstDate` to `lastDate`, both included. */
export function listCountedDates(
  database: Database,
  firstDate: string,
  lastDate: string,
): string[] {
  return database
    .selectDistinct({ localDate: sessions.localDate })
    .from(sessions)
    .where(
      and(eq(sessions.countsForStreak, true), between(sessions.localDate, firstDate, lastDate)),
    )
    .all()
    .map(row => row.localDate);
}

/** Returns the day number of every counted date, in ascending order. */
export function listCountedDayNumbers(database: Database): number[] {
  const countedDates = database
    .selectDistinct({ localDate: sessions.localDate })
    .from(sessions)
    .where(eq(sessions.countsForStreak, true))
    .orderBy(sessions.localDate)
    .as('counted_dates');
  // One JSON array is much faster to read than one row object per day.
  const [{ json }] = database
    .select({
      json: sql<string>`json_group_array(unixepoch(${countedDates.localDate}) / cast(${SECONDS_PER_DAY} as integer))`,
    })
    .from(countedDates)
    .all();
  return JSON.parse(json) as number[];
}
