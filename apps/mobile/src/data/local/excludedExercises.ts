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
