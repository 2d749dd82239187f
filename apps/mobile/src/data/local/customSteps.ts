import { eq } from 'drizzle-orm';
import type { CustomStep } from '@/domain/customWorkout';
import type { Database } from './database';
import { customSteps } from './schema';

const STEP_COLUMNS = {
  exerciseId: customSteps.exerciseId,
  workSec: customSteps.workSec,
  restSec: customSteps.restSec,
};

export function getCustomSteps(database: Database, workoutId: string): CustomStep[] {
  return database
    .select(STEP_COLUMNS)
    .from(customSteps)
    .where(eq(customSteps.workoutId, workoutId))
    .orderBy(customSteps.position)
    .all();
}

/** `steps` must not be empty. Its order becomes the playing order. */
export function replaceCustomSteps(
  database: Database,
  workoutId: string,
  steps: readonly (CustomStep & { id: string })[],
): void {
  database.delete(customSteps).where(eq(customSteps.workoutId, workoutId)).run();
  database
    .insert(customSteps)
    .values(steps.map((step, position) => ({ ...step, workoutId, position })))
    .run();
}
