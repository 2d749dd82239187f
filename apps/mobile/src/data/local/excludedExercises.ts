import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { excludedExercises } from './schema';

export function getExcludedIds(database: Database): Set<string> {
  return new Set(
    database
      .select()
      .from(excludedExercises)
      .all()
      .map(row => row.exerciseId),
  );
}

/** An exercise that is already excluded keeps its `createdAt`. */
export function insertExclusion(database: Database, exerciseId: string, createdAt: number): void {
  database.insert(excludedExercises).values({ exerciseId, createdAt }).onConflictDoNothing().run();
}

export function deleteExclusion(database: Database, exerciseId: string): void {
  database.delete(excludedExercises).where(eq(excludedExercises.exerciseId, exerciseId)).run();
}
