import { and, count, eq, inArray, lt, min } from 'drizzle-orm';
import type { Session, SyncState } from '@/domain/history/session';
import type { Database } from './database';
import { sessions } from './schema';

export type PendingSession = Pick<Session, 'id' | 'endedAt' | 'activeSec' | 'localDate'>;

const isPending = eq(sessions.syncState, 'pending');

export function countPendingSessions(database: Database): number {
  const [{ rowCount }] = database
    .select({ rowCount: count() })
    .from(sessions)
    .where(isPending)
    .all();
  return rowCount;
}

/** Returns the earliest `endedAt` of the pending sessions. */
export function findFirstPendingEnd(database: Database): number | null {
  const [{ endedAt }] = database
    .select({ endedAt: min(sessions.endedAt) })
    .from(sessions)
    .where(isPending)
    .all();
  return endedAt;
}

/** Returns up to `limit` pending sessions that ended before `endedBefore`, oldest first. */
export function listPendingSessions(
  database: Database,
  endedBefore: number,
  limit: number,
): PendingSession[] {
  const { id, endedAt, activeSec, localDate } = sessions;
  return database
    .select({ id, endedAt, activeSec, localDate })
    .from(sessions)
    .where(and(isPending, lt(endedAt, endedBefore)))
    .orderBy(endedAt)
    .limit(limit)
    .all();
}

/** Skips the sessions of `sessionIds` that stopped being pending during the request. */
export function dequeueSessions(
  database: Database,
  sessionIds: string[],
  syncState: Exclude<SyncState, 'pending'>,
): void {
  database
    .update(sessions)
    .set({ syncState })
    .where(and(inArray(sessions.id, sessionIds), isPending))
    .run();
}

export function markAllSessionsLocal(database: Database): void {
  database.update(sessions).set({ syncState: 'local' }).run();
}
