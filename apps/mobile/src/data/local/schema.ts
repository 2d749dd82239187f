import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Level } from '@/domain/exercise';
import type { SyncState } from '@/domain/history/session';
import type { Preference } from '@/domain/preferences';
import type { Profile } from '@/domain/profile';
import type { WorkoutKind } from '@/domain/workout/types';
import type { Language } from '@/i18n/languages';

// Every column that ends in `At` holds milliseconds since the Unix epoch.

/** Holds one row once onboarding is complete. */
export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  firstName: text(),
  level: text().$type<Level>().notNull(),
  durationMinutes: integer().notNull(),
  preferences: text({ mode: 'json' }).$type<Preference[]>().notNull(),
  defaultWorkSec: integer(),
  defaultRestSec: integer(),
  voiceLanguage: text().$type<Language>().notNull(),
  voiceSource: text().$type<Profile['voiceSource']>().notNull(),
  voiceVolume: real().notNull(),
  duckingOn: integer({ mode: 'boolean' }).notNull(),
  shoutoutsOn: integer({ mode: 'boolean' }).notNull(),
  reminderTime: text(),
  isPro: integer({ mode: 'boolean' }).notNull(),
  remoteUserId: text(),
  displayName: text(),
  countryCode: text(),
});

const workoutRecordColumns = {
  id: text().primaryKey(),
  kind: text().$type<WorkoutKind>().notNull(),
  /** No foreign key: a session outlives its custom workout. */
  customWorkoutId: text(),
  startedAt: integer().notNull(),
  endedAt: integer().notNull(),
  activeSec: integer().notNull(),
  exerciseCount: integer().notNull(),
  seed: integer().notNull(),
  localDate: text().notNull(),
};

export const sessions = sqliteTable(
  'sessions',
  {
    ...workoutRecordColumns,
    countsForStreak: integer({ mode: 'boolean' }).notNull(),
    syncState: text().$type<SyncState>().notNull(),
  },
  table => [
    index('sessions_by_date').on(table.localDate, table.countsForStreak),
    index('sessions_by_start').on(table.startedAt),
    index('sessions_by_sync_state').on(table.syncState, table.endedAt),
  ],
);

/** The progress of workouts that have not been saved as sessions yet. */
export const checkpoints = sqliteTable('checkpoints', {
  ...workoutRecordColumns,
  patternCount: integer().notNull(),
});

/** Holds at most one row, derived from `sessions`. */
export const streaks = sqliteTable('streaks', {
  current: integer().notNull(),
  best: integer().notNull(),
  lastActiveDate: text(),
});

export const unlockedAchievements = sqliteTable('unlocked_achievements', {
  achievementId: text().primaryKey(),
  unlockedAt: integer().notNull(),
});

export const favourites = sqliteTable('favourites', {
  exerciseId: text().primaryKey(),
  createdAt: integer().notNull(),
});

export const excludedExercises = sqliteTable('excluded_exercises', {
  exerciseId: text().primaryKey(),
  createdAt: integer().notNull(),
});

export const customWorkouts = sqliteTable('custom_workouts', {
  id: text().primaryKey(),
  name: text().notNull(),
  rounds: integer().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const customSteps = sqliteTable(
  'custom_steps',
  {
    id: text().primaryKey(),
    workoutId: text()
      .notNull()
      .references(() => customWorkouts.id, { onDelete: 'cascade' }),
    exerciseId: text().notNull(),
    position: integer().notNull(),
    workSec: integer().notNull(),
    restSec: integer().notNull(),
  },
  table => [index('custom_steps_by_workout').on(table.workoutId, table.position)],
);

/** The server's last reply for each period, for offline display. */
export const leaderboardCache = sqliteTable('leaderboard_cache', {
  period: text().primaryKey(),
  response: text({ mode: 'json' }).notNull(),
  fetchedAt: integer().notNull(),
});
