import { updateProfile } from '@/data/local/profiles';
import { timingSchema } from '@/domain/timingInput';
import type { Timing } from '@/domain/workout/types';
import { writeLocalData, type AppContext } from '../context';
import { assertProActive } from './entitlement';

/** Sets the timing of generated workouts at every level. `null` restores each level's default. */
export function setDefaultTiming(context: AppContext, timing: Timing | null): void {
  assertProActive(context);
  const validTiming = timingSchema.nullable().parse(timing);
  writeLocalData(context, database =>
    updateProfile(database, {
      defaultWorkSec: validTiming?.workSec ?? null,
      defaultRestSec: validTiming?.restSec ?? null,
    }),
  );
}
