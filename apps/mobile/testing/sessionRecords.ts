import { randomUUID } from 'node:crypto';
import { saveSession } from '@/application/history/saveSession';
import type { Database } from '@/data/local/database';
import { getLocalDate } from '@/domain/history/localDate';
import type { Checkpoint } from '@/domain/history/session';

function createCheckpoint(startedAt: number, activeSec: number): Checkpoint {
  return {
    id: randomUUID(),
    kind: 'beginner',
    customWorkoutId: null,
    startedAt,
    endedAt: startedAt + activeSec * 1000,
    activeSec,
    exerciseCount: 2,
    patternCount: 2,
    seed: 1,
    localDate: getLocalDate(startedAt),
  };
}

/** Moves Jest's fake clock to `startTime` and saves a session that starts then. */
export function saveSessionAt(database: Database, startTime: string | number, activeSec = 60) {
  jest.setSystemTime(new Date(startTime));
  return saveSession(database, createCheckpoint(Date.now(), activeSec));
}
