import { listCheckpoints } from '@/data/local/checkpoints';
import type { WorkoutOutcome } from '@/domain/history/outcome';
import type { Checkpoint } from '@/domain/history/session';
import { showOutcome } from '@/stores/workoutStore';
import { writeLocalData, type AppContext } from '../context';
import { saveSession } from '../history/saveSession';

type FinishOptions = { wasRecovered: boolean };

function resolveOutcome(
  context: AppContext,
  checkpoint: Checkpoint,
  { wasRecovered }: FinishOptions,
): WorkoutOutcome {
  if (checkpoint.exerciseCount === 0) return { type: 'discarded' };
  try {
    const summary = writeLocalData(context, database => saveSession(database, checkpoint));
    return { type: 'saved', summary, wasRecovered };
  } catch (error) {
    console.warn(`Failed to save session ${checkpoint.id}`, error);
    return { type: 'saveFailed', checkpoint, wasRecovered };
  }
}

/** Saves the workout and opens the summary. After a failed save the stored checkpoint remains. */
export function finishWorkout(
  context: AppContext,
  checkpoint: Checkpoint,
  options: FinishOptions,
): void {
  showOutcome(resolveOutcome(context, checkpoint, options));
}

/** Finishes the workouts that an earlier process left unsaved. The summary shows the latest. */
export function recoverWorkouts(context: AppContext): void {
  for (const checkpoint of listCheckpoints(context.database)) {
    finishWorkout(context, checkpoint, { wasRecovered: true });
  }
}
