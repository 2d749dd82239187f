import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { MergePlan } from '@/domain/backup/merge';
import type { Collections } from '@/domain/backup/schema';
import { replaceCustomSteps } from './customSteps';
import type { Database } from './database';
import {
  customSteps,
  customWorkouts,
  excludedExercises,
  favourites,
  sessions,
  unlockedAchievements,
} from './schema';

function listCustomWorkouts(database: Database): Collections['customWorkouts'] {
  const { workoutId, position, ...stepColumns } = getTableColumns(customSteps);
  const selectSteps = database
    .select(stepColumns)
    .from(customSteps)
    .where(eq(workoutId, sql.placeholder('id')))
    .orderBy(position)
    .prepare();
  return database
    .select()
    .from(customWorkouts)
    .orderBy(customWorkouts.id)
    .all()
    .map(workout => ({ ...workout, steps: selectSteps.all(workout) }));
}

/** Reads every record that a backup holds, in a stable order. */
export function readCollections(database: Database): Collections {
  const { countsForStreak, ...sessionColumns } = getTableColumns(sessions);
  return {
    excludedExercises: database
      .select()
      .from(excludedExercises)
      .orderBy(excludedExercises.exerciseId)
      .all(),
    favourites: database.select().from(favourites).orderBy(favourites.exerciseId).all(),
    customWorkouts: listCustomWorkouts(database),
    achievements: database
      .select()
      .from(unlockedAchievements)
      .orderBy(unlockedAchievements.achievementId)
      .all(),
    sessions: database
      .select(sessionColumns)
      .from(sessions)
      .orderBy(sessions.startedAt, sessions.id)
      .all(),
  };
}

/** A stored session takes only the backup's `syncState`. */
function upsertSessions(database: Database, rows: Collections['sessions']): void {
  // Building one Drizzle query per row takes several times as long as executing it.
  const upsertSession = database
    .insert(sessions)
    .values({
      id: sql.placeholder('id'),
      kind: sql.placeholder('kind'),
      customWorkoutId: sql.placeholder('customWorkoutId'),
      startedAt: sql.placeholder('startedAt'),
      endedAt: sql.placeholder('endedAt'),
      activeSec: sql.placeholder('activeSec'),
      exerciseCount: sql.placeholder('exerciseCount'),
      seed: sql.placeholder('seed'),
      localDate: sql.placeholder('localDate'),
      syncState: sql.placeholder('syncState'),
      countsForStreak: false,
    })
    .onConflictDoUpdate({
      target: sessions.id,
      set: { syncState: sql`${sql.placeholder('syncState')}` },
    })
    .prepare();
  for (const row of rows) upsertSession.run(row);
}

function upsertCustomWorkouts(database: Database, rows: Collections['customWorkouts']): void {
  for (const { steps, ...workout } of rows) {
    database
      .insert(customWorkouts)
      .values(workout)
      .onConflictDoUpdate({ target: customWorkouts.id, set: workout })
      .run();
    replaceCustomSteps(database, workout.id, steps);
  }
}

function upsertAchievements(database: Database, rows: Collections['achievements']): void {
  for (const row of rows) {
    database
      .insert(unlockedAchievements)
      .values(row)
      .onConflictDoUpdate({ target: unlockedAchievements.achievementId, set: row })
      .run();
  }
}

/** Call it in a transaction, then recompute `countsForStreak`, which is false in added sessions. */
export function applyMergePlan(database: Database, plan: MergePlan): void {
  upsertSessions(database, [...plan.sessions.added, ...plan.sessions.updated]);
  upsertAchievements(database, [...plan.achievements.added, ...plan.achievements.updated]);
  upsertCustomWorkouts(database, [...plan.customWorkouts.added, ...plan.customWorkouts.updated]);
  for (const row of plan.favourites.added) database.insert(favourites).values(row).run();
  for (const row of plan.excludedExercises.added) {
    database.insert(excludedExercises).values(row).run();
  }
}
