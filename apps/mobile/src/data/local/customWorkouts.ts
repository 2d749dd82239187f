import { count, desc, eq } from 'drizzle-orm';
import type { CustomWorkout } from '@/domain/customWorkout';
import { getCustomSteps } from './customSteps';
import type { Database } from './database';
import { customWorkouts } from './schema';

const WORKOUT_COLUMNS = {
  id: customWorkouts.id,
  name: customWorkouts.name,
  rounds: customWorkouts.rounds,
};

/** Returns at most `limit` workouts, the most recently saved first. */
export function listCustomWorkouts(database: Database, limit: number): CustomWorkout[] {
  return database
    .select(WORKOUT_COLUMNS)
    .from(customWorkouts)
    .orderBy(desc(customWorkouts.updatedAt))
    .limit(limit)
    .all()
    .map(workout => ({ ...workout, steps: getCustomSteps(database, workout.id) }));
}

export function countCustomWorkouts(database: Database): number {
  return database.select({ rowCount: count() }).from(customWorkouts).get()?.rowCount ?? 0;
}

export function findCustomWorkout(database: Database, workoutId: string): CustomWorkout | null {
  const workout = database
    .select(WORKOUT_COLUMNS)
    .from(customWorkouts)
    .where(eq(customWorkouts.id, workoutId))
    .get();
  return workout ? { ...workout, steps: getCustomSteps(database, workoutId) } : null;
}

export function upsertCustomWorkout(
  database: Database,
  { id, name, rounds }: Omit<CustomWorkout, 'steps'>,
  updatedAt: number,
): void {
  database
    .insert(customWorkouts)
    .values({ id, name, rounds, createdAt: updatedAt, updatedAt })
    .onConflictDoUpdate({ target: customWorkouts.id, set: { name, rounds, updatedAt } })
    .run();
}

/** The foreign key deletes the workout's steps. */
export function deleteCustomWorkout(database: Database, workoutId: string): void {
  database.delete(customWorkouts).where(eq(customWorkouts.id, workoutId)).run();
}
