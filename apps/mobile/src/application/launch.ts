import { prepareDatabase } from '@/data/local/database';
import { findProfile } from '@/data/local/profiles';
import type { AppContext, Services } from './context';
import { recomputeStreak } from './history/progress';
import { recoverWorkouts } from './workout/finishWorkout';

/** Opens and migrates the database, and saves any workout that the last process left unfinished. */
export async function launchApp(
  services: Services,
  notifyDataChanged: () => void,
): Promise<AppContext> {
  const database = await prepareDatabase(await services.openDatabase());
  const context = { ...services, database, notifyDataChanged };
  // The iOS keychain outlives an uninstall, and a new install must start signed out.
  if (!findProfile(database)) await services.tokenStorage.deleteToken();
  recoverWorkouts(context);
  database.transaction(recomputeStreak);
  return context;
}
