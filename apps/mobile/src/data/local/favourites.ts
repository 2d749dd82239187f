import type { Database } from './database';
import { favourites } from './schema';

export function getFavouriteIds(database: Database): Set<string> {
  return new Set(
    database
      .select()
      .from(favourites)
      .all()
      .map(row => row.exerciseId),
  );
}
