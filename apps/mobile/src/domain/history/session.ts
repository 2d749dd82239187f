import type { WorkoutKind } from '../workout/types';

export const SYNC_STATES = ['pending', 'synced', 'local'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** The leaderboard accepts no longer session. */
const MAX_UPLOAD_ACTIVE_SEC = 4 * 60 * 60;

/** What a session and the checkpoint of a running workout have in common. */
type WorkoutRecord = {
  id: string;
  kind: WorkoutKind;
  customWorkoutId: string | null;
  /** Milliseconds since the Unix epoch. */
  startedAt: number;
  endedAt: number;
  activeSec: number;
  exerciseCount: number;
  seed: number;
  /** The device's date at the start, as "YYYY-MM-DD". */
  localDate: string;
};

export type Checkpoint = WorkoutRecord & { patternCount: number };

export type Session = WorkoutRecord & {
  /** Whether the sessions of `localDate` together reach the daily minimum. */
  countsForStreak: boolean;
  syncState: SyncState;
};

export function getInitialSyncState(activeSec: number): SyncState {
  return activeSec > MAX_UPLOAD_ACTIVE_SEC ? 'local' : 'pending';
}
