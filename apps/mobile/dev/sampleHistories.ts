import { subDays } from 'date-fns/subDays';
import { saveSession } from '@/application/history/saveSession';
import type { Database } from '@/data/local/database';
import { deleteAllRows } from '@/data/local/erase';
import { insertProfile } from '@/data/local/profiles';
import { getLocalDate } from '@/domain/history/localDate';
import type { Checkpoint } from '@/domain/history/session';
import { DEFAULT_SETTINGS, type Profile } from '@/domain/profile';

const listRange = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Each history lists how many days ago its sessions took place. */
export const SAMPLE_HISTORIES = {
  noSessions: [],
  threeDayStreak: listRange(1, 3),
  sixDayStreak: listRange(1, 6),
  countedToday: [...listRange(0, 6), 8, 9, 12, 13, 14],
  brokenStreak: listRange(3, 7),
  oneYear: listRange(0, 380).filter(daysAgo => daysAgo < 40 || daysAgo % 9 !== 0),
} satisfies Record<string, number[]>;

export type SampleHistoryName = keyof typeof SAMPLE_HISTORIES;

const SAMPLE_WORKOUTS = [
  { kind: 'beginner', activeSec: 600, exerciseCount: 11, patternCount: 8 },
  { kind: 'quick', activeSec: 60, exerciseCount: 2, patternCount: 2 },
  { kind: 'advanced', activeSec: 900, exerciseCount: 13, patternCount: 8 },
  { kind: 'infinite', activeSec: 754, exerciseCount: 14, patternCount: 8 },
] as const;

export const SAMPLE_PROFILE: Profile = {
  ...DEFAULT_SETTINGS,
  id: '00000000-0000-4000-8000-000000000000',
  firstName: 'Lena',
  level: 'beginner',
  voiceLanguage: 'en',
};

export function createSampleCheckpoint(id: string, daysAgo: number): Checkpoint {
  const workout = SAMPLE_WORKOUTS[daysAgo % SAMPLE_WORKOUTS.length];
  const startedAt = subDays(Date.now(), daysAgo).setHours(7, 12, 0, 0);
  return {
    ...workout,
    id,
    customWorkoutId: null,
    startedAt,
    endedAt: startedAt + workout.activeSec * 1000,
    seed: daysAgo,
    localDate: getLocalDate(startedAt),
  };
}

/** Replaces all local data with a profile and the sessions of one sample history. */
export function loadSampleHistory(
  database: Database,
  name: SampleHistoryName,
  createId: () => string,
): void {
  database.transaction(transaction => {
    deleteAllRows(transaction);
    insertProfile(transaction, SAMPLE_PROFILE);
    for (const daysAgo of [...SAMPLE_HISTORIES[name]].reverse()) {
      saveSession(transaction, createSampleCheckpoint(createId(), daysAgo));
    }
  });
}
