import type { Profile } from '@/domain/profile';
import type { Database } from './database';
import { profiles } from './schema';

/** Returns `null` until onboarding is complete. */
export function findProfile(database: Database): Profile | null {
  return database.select().from(profiles).get() ?? null;
}

export function getProfile(database: Database): Profile {
  const profile = findProfile(database);
  if (!profile) throw new Error('The profiles table is empty: onboarding is not complete');
  return profile;
}

export function insertProfile(database: Database, profile: Profile): void {
  database.insert(profiles).values(profile).run();
}

export function updateProfile(database: Database, changes: Partial<Profile>): void {
  database.update(profiles).set(changes).run();
}
