import { eq } from 'drizzle-orm';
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

export function insertFavourite(database: Database, exerciseId: string, createdAt: number): void {
  database.insert(favourites).values({ exerciseId, createdAt }).onConflictDoNothing().run();
}

export function deleteFavourite(database: Database, exerciseId: string): void {
  database.delete(favourites).where(eq(favourites.exerciseId, exerciseId)).run();
}
